import { LANGUAGES, type TemplateValues } from '@kp/contract/rules/language';
import { i18n, useLanguage } from './language';

type CountedKey<Key> = Key extends `${infer Base}_other` ? Base : never;
type PlainKey<Key> = Exclude<Key, `${string}_${'one' | 'other'}`>;
type Sentences<Key, Form extends string> = Record<
  (PlainKey<Key> & string) | `${CountedKey<Key>}_${Form}`,
  string
>;

/** Azerbaijani nouns do not change after a number, so `_one` is optional there. */
type Words<Key extends string> = {
  en: Record<Key, string> & NoInfer<Sentences<Key, 'one' | 'other'>>;
  az: NoInfer<Sentences<Key, 'other'> & Partial<Record<`${CountedKey<Key>}_one`, string>>>;
  ru: NoInfer<
    Sentences<Key, 'one' | 'few' | 'many'> & Partial<Record<`${CountedKey<Key>}_other`, string>>
  >;
};

export type Translate<Key extends string> = {
  (key: CountedKey<Key>, values: TemplateValues & { count: number }): string;
  (key: PlainKey<Key>, values?: TemplateValues): string;
};

export type WordsHook<Key extends string> = {
  (): Translate<Key>;
  /** For code outside a component. It reads the language at the time of the call. */
  t: Translate<Key>;
};

/** The keys that need no count: `WordKey<typeof useKitWords>`. */
export type WordKey<Hook> = Hook extends WordsHook<infer Key> ? PlainKey<Key> : never;

function translator<Key extends string>(namespace: string, language?: string) {
  // Rows repeat the same few sentences, and i18next searches for each one anew.
  const plain = new Map<string, string>();
  return ((key: string, values?: TemplateValues) => {
    const lng = language ?? i18n.language;
    const count = values?.count as number | undefined;
    if (values) return i18n.t(key, { ns: namespace, lng, count, replace: values });
    const id = `${lng} ${key}`;
    if (!plain.has(id)) plain.set(id, i18n.t(key, { ns: namespace, lng }));
    return plain.get(id);
  }) as Translate<Key>;
}

/**
 * Registers an area's words and returns their hook. Slots are `{{name}}`. A counted sentence has
 * the keys `x_one` and `x_other` in English, `x_other` in Azerbaijani, and `x_one`, `x_few` and
 * `x_many` in Russian, and is read as `t('x', { count })`.
 */
export function defineWords<Key extends string>(
  namespace: string,
  words: Words<Key>,
): WordsHook<Key> {
  const translators = new Map<string, Translate<Key>>();
  for (const language of LANGUAGES) {
    i18n.addResourceBundle(language, namespace, withEveryForm(words[language]));
    translators.set(language, translator(namespace, language));
  }
  const t = translator<Key>(namespace);
  function useWords() {
    return translators.get(useLanguage()) ?? t;
  }
  return Object.assign(useWords, { t });
}

/** Fills the optional forms: Azerbaijani `_one`, and Russian `_other`, which fractions take. */
function withEveryForm(sentences: Record<string, string | undefined>) {
  const filled = { ...sentences };
  for (const [key, sentence] of Object.entries(sentences)) {
    if (key.endsWith('_few')) filled[key.replace(/few$/, 'other')] ??= sentence;
    if (key.endsWith('_other')) filled[key.replace(/other$/, 'one')] ??= sentence;
  }
  return filled;
}
