const ALPHABET = ' abcçdeəfgğhxıijkqlmnoöprsştuüvwyzабвгдеёжзийклмнопрстуфхцчшщъыьэюя';
const ORDER = ` 0123456789${ALPHABET.slice(1)}`;

/** Digits that sort as the Azerbaijani alphabet does, under any database collation. */
export function sortKeyOf(name: string): string {
  const letters = name.normalize('NFC').trim().replace(/I/g, 'ı').replace(/İ/g, 'i').toLowerCase();
  return Array.from(letters, (letter) => {
    const place = ORDER.indexOf(letter);
    return place < 0 ? '99' : String(place + 10);
  }).join('');
}

export function compareNames(a: string, b: string): number {
  const [left, right] = [sortKeyOf(a), sortKeyOf(b)];
  return left < right ? -1 : Number(left > right);
}

export const fullName = (child: { firstName: string; lastName: string }) =>
  `${child.firstName} ${child.lastName}`;
