import { ROSTER_MAX_ROWS } from '@kp/contract/rules/rosterColumns';
import { CsvError, parse } from 'csv-parse/sync';
import type { CellValue } from 'exceljs';
import { isUtf8 } from 'node:buffer';
import { Problem } from '../../platform/errors';
import { findHeader, HEADER_SEARCH_ROWS, type SheetRow } from './header';

const MAX_UNPACKED_BYTES = 40 * 1024 * 1024;
const MAX_COLUMNS = 200;
const ZIP = '504b0304';
/** An old .xls, or a workbook with a password. */
const OFFICE_BINARY = 'd0cf11e0';

/** Drops what pasting and exporting leave around a value: odd spaces, hidden marks, `'` and `="…"`. */
const tidy = (cell: string) =>
  cell
    .normalize('NFC')
    .replace(/[！-～]/g, (wide) => wide.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .replace(/\p{C}/gu, '')
    .trim()
    .replace(/^="(.*)"$|^'(?=[\d+])/, '$1');

function keep(rows: SheetRow[], row: number, raw: string[]) {
  const cells = raw.slice(0, MAX_COLUMNS).map(tidy);
  if (cells.some(Boolean)) rows.push({ row, cells });
  if (rows.length > ROSTER_MAX_ROWS + HEADER_SEARCH_ROWS) throw new Problem('roster_too_many_rows');
}

function parseCsv(text: string, delimiter: string, to?: number) {
  const rows: SheetRow[] = [];
  let row = 0;
  try {
    parse(text, {
      delimiter,
      to,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      trim: true,
      on_record: (cells: string[]) => (keep(rows, ++row, cells), []),
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    if (!to) throw new Problem('roster_open_quote', { values: { row: row + 1 } });
  }
  return rows;
}

function readCsv(bytes: Uint8Array) {
  const text = new TextDecoder().decode(bytes);
  if (!isUtf8(bytes) || text.includes('\0')) throw new Problem('roster_encoding');
  // The delimiter is the one under which most of the template's titles appear.
  const titlesUnder = (delimiter: string) =>
    findHeader(parseCsv(text, delimiter, HEADER_SEARCH_ROWS))?.known ?? 0;
  const [delimiter = ','] = [',', ';', '\t'].sort((a, b) => titlesUnder(b) - titlesUnder(a));
  return parseCsv(text, delimiter);
}

function textOf(value: CellValue): string {
  if (value === null || value === undefined) return '';
  // Two decimals at most, so that a computed 187.125 is not taken for 187,125.
  if (typeof value === 'number') return String(Math.round(value * 100) / 100);
  if (typeof value !== 'object') return String(value);
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#VALUE!';
  if ('error' in value) return value.error;
  if ('richText' in value) return value.richText.map(({ text }) => text).join('');
  return textOf('hyperlink' in value ? value.text : value.result);
}

/** Counts the bytes as they unpack, since the sizes that an archive declares can be false. */
async function requireModestArchive(bytes: Uint8Array) {
  const { default: JSZip } = await import('jszip');
  let total = 0;
  for (const entry of Object.values((await JSZip.loadAsync(bytes)).files)) {
    await new Promise((resolve, reject) => {
      const stream = entry.nodeStream().on('error', reject).on('end', resolve);
      stream.on('data', (chunk: Buffer) => {
        total += chunk.length;
        if (total <= MAX_UNPACKED_BYTES) return;
        stream.pause();
        reject(new Problem('roster_too_large'));
      });
    });
  }
}

async function readWorkbook(bytes: Uint8Array) {
  const { default: excel } = await import('exceljs');
  const workbook = new excel.Workbook();
  try {
    await requireModestArchive(bytes);
    // A drop-down list on a whole column would be expanded into a million cells.
    await workbook.xlsx.load(bytes.slice().buffer, { ignoreNodes: ['dataValidations'] });
  } catch (error) {
    throw error instanceof Problem ? error : new Problem('roster_unreadable');
  }
  if (workbook.worksheets.length === 0) throw new Problem('roster_unreadable');
  return workbook.worksheets
    .filter((sheet) => sheet.state !== 'hidden' && sheet.state !== 'veryHidden')
    .map((sheet) => {
      const rows: SheetRow[] = [];
      sheet.eachRow((cells, row) => {
        const length = Math.min(cells.cellCount, MAX_COLUMNS);
        keep(
          rows,
          row,
          Array.from({ length }, (_, index) => textOf(cells.getCell(index + 1).value)),
        );
      });
      return rows;
    });
}

/** The file's sheets as text. Its content tells the format, whatever its name. */
export async function readSheets(bytes: Uint8Array): Promise<SheetRow[][]> {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === OFFICE_BINARY) throw new Problem('roster_unreadable');
  return signature === ZIP ? readWorkbook(bytes) : [readCsv(bytes)];
}
