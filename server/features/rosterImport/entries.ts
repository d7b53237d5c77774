import type { ProblemCode } from '@kp/contract/problems/index';
import { formatDayWithYear } from '@kp/contract/rules/dateWords';
import { isPlausibleBirthDate } from '@kp/contract/rules/enrolments';
import type { Language, TemplateValues } from '@kp/contract/rules/language';
import { readTypedPhone } from '@kp/contract/rules/login';
import { readTypedMoney, type Money } from '@kp/contract/rules/money';
import { LIMITS } from '@kp/contract/rules/peopleLimits';
import { readRelation } from '@kp/contract/rules/relations';
import {
  ROSTER_MAX_ROWS,
  ROSTER_TITLES,
  type RosterColumn,
} from '@kp/contract/rules/rosterColumns';
import type { CalendarDate } from '@kp/contract/rules/time';
import { Problem } from '../../platform/errors';
import type { Findings } from './findings';
import { columnTitled, findHeader, REQUIRED_COLUMNS, type Header, type SheetRow } from './header';
import { couldBeMonthFirst, readSheetDate } from './sheetDates';

export type ParentEntry = {
  row: number;
  column: RosterColumn;
  name: string;
  login: string;
  relation: string;
};

export type Entry = {
  row: number;
  firstName: string;
  lastName: string;
  birthDate: CalendarDate;
  branch: string;
  group: string;
  startDate: CalendarDate | null;
  monthlyFee: Money | null;
  allergies: string;
  parents: ParentEntry[];
};

export type Roster = Findings & { entries: Entry[] };
export type Reading = { language: Language; today: CalendarDate };

const PARENT_COLUMNS = [
  ['parentName', 'parentPhone', 'relation'],
  ['secondName', 'secondPhone', 'secondRelation'],
] as const;

/** What people put in a cell that has nothing to say. */
const BLANK = /^([-–—]+|n\/a|null|none|no|yox|yoxdur|нет)$/i;
const QUOTED_LENGTH = 60;

function readEntry(
  { row, cells }: SheetRow,
  header: Header,
  today: CalendarDate,
  findings: Findings,
): Entry | null {
  const problemsBefore = findings.problems.length;
  const raw = (column: RosterColumn) => {
    const cell = cells[header.columns.indexOf(column)] ?? '';
    return BLANK.test(cell) ? '' : cell;
  };
  const refuse = (column: RosterColumn, code: ProblemCode, values?: TemplateValues) => {
    findings.problems.push({
      row,
      column,
      code,
      values: { value: raw(column).slice(0, QUOTED_LENGTH), ...values },
    });
    return null;
  };
  const text = (column: RosterColumn, limit: number) => {
    const value = raw(column);
    if (value.length > limit) refuse(column, 'text_too_long', { limit });
    else if (/^#[A-Z/0]+[!?]?$/.test(value)) refuse(column, 'roster_cell_error');
    // Excel's plain CSV writes "?" for each letter that its code page lacks.
    else if (/\ufffd|\?\p{L}/u.test(value) || (column !== 'allergies' && value.includes('?')))
      refuse(column, 'roster_letters_lost');
    return value;
  };
  const date = (column: RosterColumn) =>
    raw(column)
      ? (readSheetDate(raw(column).slice(0, QUOTED_LENGTH)) ??
        refuse(column, 'roster_date_invalid'))
      : null;
  const money = (column: RosterColumn) => {
    if (!raw(column)) return null;
    const result = readTypedMoney(raw(column).slice(0, QUOTED_LENGTH));
    return 'money' in result ? result.money : refuse(column, result.problem);
  };
  const parent = ([nameColumn, column, relationColumn]: (typeof PARENT_COLUMNS)[number]) => {
    const name = text(nameColumn, LIMITS.displayName);
    const relation = readRelation(text(relationColumn, LIMITS.relation));
    if (!raw(column)) {
      if (name) findings.warnings.push({ row, column, code: 'roster_no_phone' });
      return [];
    }
    if (!name) refuse(nameColumn, 'required');
    // A phone that passed through a number column may end in ".0".
    const login =
      readTypedPhone(raw(column).replace(/^(\d+)\.0$/, '$1')) ??
      refuse(column, 'roster_phone_invalid');
    return login ? [{ row, column, name, login, relation }] : [];
  };

  const stray = cells.find(
    (cell, index) => cell && index >= header.cells.findLastIndex(Boolean) + 1,
  );
  if (stray)
    findings.problems.push({
      row,
      column: null,
      code: 'roster_stray_cell',
      values: { value: stray.slice(0, QUOTED_LENGTH) },
    });
  for (const column of REQUIRED_COLUMNS) if (!raw(column)) refuse(column, 'required');
  const birthDate = date('birthDate');
  if (birthDate && !isPlausibleBirthDate(birthDate, today))
    refuse('birthDate', 'birth_date_invalid');
  const entry = {
    row,
    firstName: text('firstName', LIMITS.name),
    lastName: text('lastName', LIMITS.name),
    branch: text('branch', LIMITS.displayName),
    group: text('group', LIMITS.name),
    startDate: date('startDate'),
    monthlyFee: money('monthlyFee'),
    allergies: text('allergies', LIMITS.allergies),
    parents: PARENT_COLUMNS.flatMap(parent),
  };
  if (birthDate && entry.startDate && entry.startDate < birthDate)
    refuse('startDate', 'roster_start_before_birth');
  return birthDate && findings.problems.length === problemsBefore ? { ...entry, birthDate } : null;
}

/** A sum under the table. The surname Cəmi comes with a date of birth. */
const isTotal = ({ cells }: SheetRow, header: Header) =>
  /^(total|cəmi|yekun|итого|всего)(?!\p{L})/iu.test(cells.find(Boolean) ?? '') &&
  !cells[header.columns.indexOf('birthDate')] &&
  !(cells[header.columns.indexOf('firstName')] && cells[header.columns.indexOf('lastName')]);

function chooseSheet(sheets: SheetRow[][], language: Language) {
  const headed = sheets
    .map((rows) => {
      const header = findHeader(rows);
      const missing = REQUIRED_COLUMNS.filter((column) => !header?.columns.includes(column));
      const isHeaderAgain = ({ cells }: SheetRow) =>
        REQUIRED_COLUMNS.every((column) => cells.some((cell) => columnTitled(cell) === column));
      return {
        header,
        missing,
        body: rows.filter(
          (line) =>
            header && line.row > header.row && !isHeaderAgain(line) && !isTotal(line, header),
        ),
      };
    })
    .sort((a, b) => a.missing.length - b.missing.length || b.body.length - a.body.length);
  const [{ header, missing = REQUIRED_COLUMNS, body = [] } = {}, second] = headed;
  if (!header || missing.length > 0) {
    const columns = missing.map((column) => ROSTER_TITLES[column][language]).join(', ');
    throw new Problem('roster_no_header', { values: { columns } });
  }
  if (second?.missing.length === 0 && second.body.length > 0)
    throw new Problem('roster_many_sheets');
  if (body.length === 0) throw new Problem('roster_empty');
  if (body.length > ROSTER_MAX_ROWS) throw new Problem('roster_too_many_rows');
  return { header, body };
}

function checkHeader({ row, cells, columns }: Header, body: SheetRow[], findings: Findings) {
  columns.forEach((column, index) => {
    if (column && columns.indexOf(column) < index)
      findings.problems.push({ row, column, code: 'roster_column_twice' });
    if (!column && body.some((line) => line.cells[index])) {
      findings.warnings.push({
        row,
        column: { title: cells[index]?.slice(0, QUOTED_LENGTH) || `#${index + 1}` },
        code: 'roster_column_ignored',
      });
    }
  });
}

/** Says how `03/04/2022` was read, unless another date of the file shows that the day comes first. */
function checkDateOrder(header: Header, body: SheetRow[], language: Language, findings: Findings) {
  const dates = (['birthDate', 'startDate'] as const).flatMap((column) =>
    body.map(({ row, cells }) => ({
      row,
      column,
      value: cells[header.columns.indexOf(column)] ?? '',
    })),
  );
  if (dates.some(({ value }) => couldBeMonthFirst(value) === false)) return;
  const doubtful = dates.find(({ value }) => couldBeMonthFirst(value) && readSheetDate(value));
  const date = doubtful && readSheetDate(doubtful.value);
  if (!date) return;
  const { row, column, value } = doubtful;
  findings.warnings.push({
    row,
    column,
    code: 'roster_day_first',
    values: { value, date: formatDayWithYear(date, language) },
  });
}

/** What the file says, with all that can be found wrong without looking at the records. */
export function readRoster(sheets: SheetRow[][], { language, today }: Reading): Roster {
  const { header, body } = chooseSheet(sheets, language);
  const findings: Findings = { problems: [], warnings: [] };
  checkHeader(header, body, findings);
  checkDateOrder(header, body, language, findings);
  const entries = body.flatMap((line) => readEntry(line, header, today, findings) ?? []);
  return { ...findings, entries };
}
