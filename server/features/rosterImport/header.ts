import { nameKey } from '@kp/contract/rules/nameKey';
import { ROSTER_COLUMNS, ROSTER_TITLES, type RosterColumn } from '@kp/contract/rules/rosterColumns';

/** A row that holds something, under the number that a spreadsheet shows for it. */
export type SheetRow = { row: number; cells: string[] };

export const HEADER_SEARCH_ROWS = 50;
export const REQUIRED_COLUMNS: RosterColumn[] = ['firstName', 'lastName', 'birthDate'];

const OTHER_TITLES: Partial<Record<RosterColumn, string[]>> = {
  firstName: ['Adı', 'Uşağın adı', 'Имя ребёнка'],
  lastName: ['Soyadı', 'Uşağın soyadı', 'Surname', 'Фамилия ребёнка'],
  birthDate: ['Təvəllüd', 'Birthday', 'DOB'],
  allergies: ['Allergy', 'Аллергии'],
  parentName: ['Valideyn', 'Parent', 'Родитель', 'ФИО родителя'],
  parentPhone: ['Telefon', 'Phone', 'Телефон'],
};

const BY_TITLE = new Map(
  ROSTER_COLUMNS.flatMap((column) =>
    [column, ...Object.values(ROSTER_TITLES[column]), ...(OTHER_TITLES[column] ?? [])].map(
      (title) => [nameKey(title), column] as const,
    ),
  ),
);

const LONGEST_TITLE = 100;

/** A note in brackets, as in `Monthly fee (AZN)`, is no part of the title. */
export const columnTitled = (title: string) =>
  BY_TITLE.get(nameKey(title.slice(0, LONGEST_TITLE).replace(/\(.*\)/, '')));

/** The row near the top with the most known titles. */
export function findHeader(rows: SheetRow[]) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map((line) => {
    const columns = line.cells.map(columnTitled);
    return { ...line, columns, known: new Set(columns.filter(Boolean)).size };
  });
  return candidates.sort((a, b) => b.known - a.known)[0];
}

export type Header = NonNullable<ReturnType<typeof findHeader>>;
