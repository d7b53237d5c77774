import { formatMonthName } from '@kp/contract/rules/dateWords';
import { LANGUAGES } from '@kp/contract/rules/language';
import { nameKey } from '@kp/contract/rules/nameKey';
import { readTypedDate, shiftDate, shiftMonth, type CalendarDate } from '@kp/contract/rules/time';

const SPREADSHEET_EPOCH = '1899-12-30';
const MONTH_NAMES = Array.from({ length: 12 }, (_, index) =>
  LANGUAGES.map((language) => nameKey(formatMonthName(shiftMonth('2000-01', index), language))),
);

/** By its first letters, which also finds `Sept` and `апреля`. */
function monthNamed(word: string) {
  const stem = nameKey(word)
    .replace(/^мая$/, 'маи')
    .replace(/(?<=...)[ая]$/, '');
  const months = MONTH_NAMES.flatMap((names, index) =>
    names.some((name) => name.startsWith(stem)) ? [index + 1] : [],
  );
  return stem.length >= 3 && months.length === 1 ? months[0] : undefined;
}

function readSpelledDate(text: string) {
  const words = text.match(/\p{L}+/gu) ?? [];
  const month = words.map(monthNamed).find(Boolean);
  const [day, year, ...more] = text.match(/\d+/g) ?? [];
  return month && year && more.length === 0 ? readTypedDate(`${day}.${month}.${year}`) : null;
}

/** Also takes month names, a time after the date, `20220403` and a spreadsheet's day number. */
export function readSheetDate(cell: string): CalendarDate | null {
  if (/^[345]\d{4}$/.test(cell)) return shiftDate(SPREADSHEET_EPOCH, Number(cell));
  const text = cell
    .replace(/[ T]\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[AP]M|Z)?$/i, '')
    .replace(/ ?(г\.?|года|-?c[iıuü] il)$/i, '')
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3');
  return readTypedDate(text) ?? readSpelledDate(text);
}

/** Whether `03/04/2022` could be an American 4 March. Undefined when it has no such form. */
export function couldBeMonthFirst(cell: string) {
  const [, first, second] = /^(\d{1,2})[/-](\d{1,2})[/-]/.exec(cell) ?? [];
  return first && Number(first) !== Number(second) ? Number(first) <= 12 : undefined;
}
