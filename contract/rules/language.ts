export const LANGUAGES = ['az', 'en', 'ru'] as const;
export type Language = (typeof LANGUAGES)[number];
export type Translated = Partial<Record<Language, string>>;

export const isLanguage = (value: unknown): value is Language =>
  LANGUAGES.includes(value as Language);

/** The chosen language, then az, en and whatever exists. Blank counts as missing. */
export function pickText(text: Translated | null | undefined, language: Language): string {
  return text?.[language]?.trim() || text?.az?.trim() || text?.en?.trim() || text?.ru?.trim() || '';
}

/** Builds one text in every language. */
export const inEveryLanguage = (write: (language: Language) => string) => ({
  az: write('az'),
  en: write('en'),
  ru: write('ru'),
});

/** Azerbaijani keeps the dot of "i" in capitals. */
export const toCapitals = (text: string, language: Language) =>
  (language === 'az' ? text.replace(/i/g, 'İ') : text).toUpperCase();

export type TemplateValues = Record<string, string | number>;

/** Fills the `{name}` slots of a whole sentence. */
export const fillTemplate = (template: string, values: TemplateValues = {}) =>
  template.replace(/\{(\w+)\}/g, (slot, name: string) => String(values[name] ?? slot));
