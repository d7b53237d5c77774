// Each group of letters that people swap for one another folds to a single letter.
const CYRILLIC = 'абвгдеёжзийклмнопрстуфхцчшщыэ';
const LATIN = 'abvgdeejziyklmnoprstufxscssie';
const LETTERS: Record<string, string> = {
  ...Object.fromEntries(Array.from(CYRILLIC, (letter, index) => [letter, LATIN.charAt(index)])),
  ъ: '',
  ь: '',
  ю: 'yu',
  я: 'ya',
  ə: 'a',
  ı: 'i',
};
const SWAPS: [RegExp, string][] = [
  [/dz?h?j|dzh|zh|j|ch/g, 'c'],
  [/sh/g, 's'],
  [/gh|q/g, 'g'],
  [/kh|x/g, 'h'],
  [/w/g, 'v'],
  [/e/g, 'a'],
  [/y/g, 'i'],
  [/([a-z])\1+/g, '$1'],
];

/** Folds case, accents, script and keyboard spellings, so `Нариманов` meets `Nərimanov`. */
export function foldForSearch(text: string): string {
  const plain = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^a-z0-9]/g, (letter) => LETTERS[letter] ?? ' ');
  return SWAPS.reduce((folded, [from, to]) => folded.replace(from, to), plain)
    .replace(/ +/g, ' ')
    .trim();
}

/** The folded words of a query. A text matches when its folded form holds them all. */
export const searchWords = (query: string) => foldForSearch(query).split(' ').filter(Boolean);
