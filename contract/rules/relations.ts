import type { Language } from './language';
import { foldForSearch } from './search';

/** The usual relations are stored by key, so that they read in every language. */
export const RELATIONS = {
  mother: { az: 'Ana', en: 'Mother', ru: 'Мама' },
  father: { az: 'Ata', en: 'Father', ru: 'Папа' },
  grandmother: { az: 'Nənə', en: 'Grandmother', ru: 'Бабушка' },
  grandfather: { az: 'Baba', en: 'Grandfather', ru: 'Дедушка' },
  guardian: { az: 'Qəyyum', en: 'Guardian', ru: 'Опекун' },
  parent: { az: 'Valideyn', en: 'Parent', ru: 'Родитель' },
};
type Relation = keyof typeof RELATIONS;

const OTHER_WORDS: Partial<Record<Relation, string[]>> = {
  mother: ['anası', 'мать', 'mum', 'mom'],
  father: ['atası', 'отец', 'dad'],
};

const BY_WORD = new Map(
  (Object.keys(RELATIONS) as Relation[]).flatMap((key) =>
    [...Object.values(RELATIONS[key]), ...(OTHER_WORDS[key] ?? [])].map(
      (word) => [foldForSearch(word), key] as const,
    ),
  ),
);

/** The key of a usual relation in any language. Any other is kept as typed. */
export const readRelation = (typed: string) =>
  typed ? (BY_WORD.get(foldForSearch(typed)) ?? typed) : 'parent';

export const formatRelation = (relation: string, language: Language) =>
  Object.hasOwn(RELATIONS, relation) ? RELATIONS[relation as Relation][language] : relation;
