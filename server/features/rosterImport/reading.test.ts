import { ROSTER_TITLES } from '@kp/contract/rules/rosterColumns';
import excel from 'exceljs';
import JSZip from 'jszip';
import { expect, test } from 'vitest';
import { HEADER, rosterCsv } from '../../testing/roster';
import { readRoster } from './entries';
import { findHeader } from './header';
import { readSheetDate } from './sheetDates';
import { readSheets } from './sheets';
import { writeTemplate } from './template';

const ROW = 'Şəms,Əliyeva,03.04.2022,Günəş,300.50,Leyla Əliyeva,050 123 45 67';
const SHAMS = {
  firstName: 'Şəms',
  lastName: 'Əliyeva',
  birthDate: '2022-04-03',
  group: 'Günəş',
  monthlyFee: '300.50',
  parents: [{ name: 'Leyla Əliyeva', login: '+994501234567' }],
};

const read = async (file) =>
  readRoster(await readSheets(new Uint8Array(Buffer.from(file))), {
    language: 'en',
    today: '2025-03-12',
  });
const placesOf = (findings) =>
  findings.map(({ row, column, code }) => [row, column?.title ?? column, code]);

function workbookOf(...sheets) {
  const workbook = new excel.Workbook();
  sheets.forEach((rows, index) => workbook.addWorksheet(`${index}`).addRows(rows));
  return workbook.xlsx.writeBuffer();
}

test.each(
  Object.entries({
    plain: rosterCsv(ROW),
    'as Excel saves it': `\ufeffsep=;\r\n${HEADER.replaceAll(',', ';')}\r\nŞəms;Əliyeva;3.4.22;Günəş;300,50 ₼;Leyla Əliyeva;501234567\r\n;;;;;;\r\n`,
    'with a title, gaps, the header again and a total': `Siyahı, 2025\n\n${HEADER}\n\n${ROW}\n${HEADER}\nCəmi:,,,,300.50`,
    'in another order, case and language':
      'TELEFON\tQRUP\tФАМИЛИЯ\tad\tDOĞUM TARİXİ\tMonthly fee (AZN)\tValideynin adı\n(050) 123-45-67\tGünəş\tƏliyeva\tŞəms\t3 aprel 2022\t300.5\tLeyla Əliyeva',
    'with odd spaces and decomposed letters': rosterCsv(
      ' Şəms\u00a0, "Əliyeva" ,2022-04-03 00:00:00,Günəş\u200b,300.50,Leyla  Əliyeva,\'+994501234567',
    ).normalize('NFD'),
  }),
)('a file reads the same: %s', async (_name, file) => {
  expect(await read(file)).toMatchObject({ entries: [SHAMS], problems: [], warnings: [] });
});

test('a workbook’s dates, numbers, formulas and rich text are read, from whichever sheet has the roster', async () => {
  const row = [
    { richText: [{ text: 'Şə' }, { text: 'ms' }] },
    'Əliyeva',
    new Date('2022-04-03'),
    'Günəş',
    { formula: '601/2', result: 300.5 },
    'Leyla Əliyeva',
    994501234567,
  ];
  const roster = [['Siyahı'], [], HEADER.split(','), row];
  expect(await read(await workbookOf([['Notes']], roster))).toMatchObject({
    entries: [{ ...SHAMS, row: 4 }],
    problems: [],
  });
  await expect(read(await workbookOf(roster, roster))).rejects.toThrow('roster_many_sheets');
});

test.each(['az', 'en', 'ru'])('the %s template has every column', async (language) => {
  const [[header]] = await readSheets(await writeTemplate(language));
  expect(header.cells).toEqual(Object.values(ROSTER_TITLES).map((title) => title[language]));
  expect(findHeader([header]).known).toBe(header.cells.length);
});

test('dates are read as people write them', () => {
  for (const typed of [
    '3/5/22',
    '2022-05-03T00:00:00',
    '3 мая 2022 г.',
    'May 3, 2022',
    '03-May-22',
    '3 may 2022-ci il',
    '44684',
    '20220503',
  ]) {
    expect(readSheetDate(typed), typed).toBe('2022-05-03');
  }
  for (const [typed, month] of [
    ['1 марта 2022', '03'],
    ['1 İyun 2022', '06'],
    ['1 июля 2022', '07'],
    ['1 Sept 2022', '09'],
  ]) {
    expect(readSheetDate(typed), typed).toBe(`2022-${month}-01`);
  }
  for (const typed of ['4/23/2022', '31.02.2022', '2022', 'may 2022', '3 iyu 2022'])
    expect(readSheetDate(typed), typed).toBeNull();
});

test('each problem is placed by row and column', async () => {
  const { problems, warnings } = await read(
    rosterCsv(
      ',Əliyeva,31.02.2022,A,1.250,Leyla,050 123',
      '',
      '??ms,Əliyeva,03.04.1992,A,300,,9.94501E+11',
      'Nur,Əliyeva,03/04/2022,A,300,50,Leyla,0501234567',
      'Nur,Əliyeva,03.04.2022,A,300,Leyla,-',
    ),
  );
  expect(placesOf(problems)).toEqual([
    [2, 'firstName', 'required'],
    [2, 'birthDate', 'roster_date_invalid'],
    [2, 'monthlyFee', 'money_ambiguous'],
    [2, 'parentPhone', 'roster_phone_invalid'],
    [4, 'birthDate', 'birth_date_invalid'],
    [4, 'firstName', 'roster_letters_lost'],
    [4, 'parentName', 'required'],
    [4, 'parentPhone', 'roster_phone_invalid'],
    [5, null, 'roster_stray_cell'],
    [5, 'parentPhone', 'roster_phone_invalid'],
  ]);
  expect(placesOf(warnings)).toEqual([
    [5, 'birthDate', 'roster_day_first'],
    [6, 'parentPhone', 'roster_no_phone'],
  ]);
});

test('a file that cannot be read says why', async () => {
  const bomb = await new JSZip()
    .file('xl/sharedStrings.xml', Buffer.alloc(41 * 1024 * 1024))
    .generateAsync({
      type: 'nodebuffer',
      compression: 'DEFLATE',
      compressionOptions: { level: 1 },
    });
  for (const [file, code] of [
    [Buffer.from(rosterCsv('Çinar,Öz,03.04.2022'), 'latin1'), 'roster_encoding'],
    [Buffer.from(HEADER, 'utf16le'), 'roster_encoding'],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'roster_unreadable'],
    [(await workbookOf([['x']])).subarray(0, 500), 'roster_unreadable'],
    [bomb, 'roster_too_large'],
    ['', 'roster_no_header'],
    [ROW, 'roster_no_header'],
    [HEADER, 'roster_empty'],
    [rosterCsv('"Şəms,Əliyeva', ROW), 'roster_open_quote'],
    [rosterCsv(...Array(5001).fill(ROW)), 'roster_too_many_rows'],
  ]) {
    await expect(read(file), code).rejects.toThrow(code);
  }
  expect((await read(rosterCsv(...Array(5000).fill(ROW)))).entries).toHaveLength(5000);
});
