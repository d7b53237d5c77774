import type { Language } from '@kp/contract/rules/language';
import { ROSTER_COLUMNS, ROSTER_TITLES, type RosterColumn } from '@kp/contract/rules/rosterColumns';

// Text columns keep a phone's leading 0 and plus.
const FORMATS: Partial<Record<RosterColumn, string>> = {
  birthDate: 'dd.mm.yyyy',
  startDate: 'dd.mm.yyyy',
  monthlyFee: '0.00',
};

export async function writeTemplate(language: Language) {
  const { default: excel } = await import('exceljs');
  const workbook = new excel.Workbook();
  const sheet = workbook.addWorksheet('1', { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = ROSTER_COLUMNS.map((column) => {
    const header = ROSTER_TITLES[column][language];
    return {
      header,
      width: Math.max(16, header.length + 3),
      style: { numFmt: FORMATS[column] ?? '@' },
    };
  });
  sheet.getRow(1).font = { bold: true };
  return new Uint8Array(await workbook.xlsx.writeBuffer());
}
