import type { ChargeFilter } from '@kp/contract/api/payments';
import { STATUS_NAMES } from '@kp/contract/rules/billingWords';
import { formatMonth } from '@kp/contract/rules/dateWords';
import { pickText, type Language } from '@kp/contract/rules/language';
import type { Actor } from '../../access/actor';
import type { Db } from '../../db/tables/index';
import { readCharges } from './monthList';

const BYTE_ORDER_MARK = '\ufeff';
const ROWS_AT_A_TIME = 500;

/** Excel splits columns and reads decimals by the computer's region, so the file follows the language. */
const DIALECTS = {
  az: {
    separator: ';',
    decimal: ',',
    headings: ['Uşaq', 'Filial', 'Ay', 'Hesablanıb', 'Ödənilib', 'Qalıq', 'Status', 'Doğum tarixi'],
  },
  en: {
    separator: ',',
    decimal: '.',
    headings: [
      'Child',
      'Branch',
      'Month',
      'Charged',
      'Paid',
      'Left to pay',
      'Status',
      'Date of birth',
    ],
  },
  ru: {
    separator: ';',
    decimal: ',',
    headings: [
      'Ребёнок',
      'Филиал',
      'Месяц',
      'Начислено',
      'Оплачено',
      'Остаток',
      'Статус',
      'Дата рождения',
    ],
  },
};

/** An apostrophe keeps text from running as a formula, also where another separator splits the cell. */
export const textCell = (text: string) =>
  `"${text.replace(/(?<=^|[,;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])/g, "'").replace(/"/g, '""')}"`;

export async function exportCharges(
  db: Db,
  actor: Actor,
  filter: ChargeFilter,
  language: Language,
) {
  const { separator, decimal, headings } = DIALECTS[language];
  const branches = await db.selectFrom('branches').select(['id', 'name']).execute();
  const branchNames = new Map(branches.map(({ id, name }) => [id, name]));
  const lines = [headings];
  let cursor: string | undefined;
  do {
    const page = await readCharges(db, actor, filter, { cursor, size: ROWS_AT_A_TIME });
    for (const { name, birthDate, branchId, month, due, paid, remainder, status } of page.items) {
      lines.push([
        ...[name, pickText(branchNames.get(branchId), language), formatMonth(month, language)].map(
          textCell,
        ),
        ...[due, paid, remainder].map((money) => money.replace('.', decimal)),
        STATUS_NAMES[status][language],
        birthDate,
      ]);
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return BYTE_ORDER_MARK + lines.map((cells) => `${cells.join(separator)}\r\n`).join('');
}
