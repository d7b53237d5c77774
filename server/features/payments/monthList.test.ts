import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { insertMany } from '../../db/helpers';
import { nameColumns, newId } from '../../db/values';
import { monthlyChargesJob } from '../../jobs/monthlyCharges';
import { paymentFor } from '../../testing/payments';
import { startServer } from '../../testing/server';
import { textCell } from './export';

/** Aylin has paid half, Cavid too much and Murad, in the other branch, nothing. */
async function start() {
  const server = await startServer();
  const { as, ids, context } = server;
  await monthlyChargesJob.run(context);
  await as.admin.post('/payments', paymentFor(ids.child, { amount: '150.50' }));
  await as.admin.post('/payments', paymentFor(ids.classmate, { amount: '400' }));
  return server;
}

test('the list and its totals keep to the caller’s branches, the filter and the search', async () => {
  const { as, ids } = await start();
  const names = async (caller, query = '') =>
    (await caller.get(`/charges?month=2025-03${query}`)).body.items.map(
      ({ name }) => name.split(' ')[0],
    );
  expect(await names(as.admin)).toEqual(['Aylin', 'Cavid', 'Murad']);
  expect(await names(as.otherAdmin)).toEqual(['Murad']);
  expect(await names(as.admin, `&show=unpaid&branchId=${ids.branch}`)).toEqual(['Aylin']);
  expect(await names(as.admin, '&show=paid')).toEqual(['Cavid']);
  expect(await names(as.admin, '&search=hasanov')).toEqual(['Murad']);

  const totals = async (caller, month = '2025-03') =>
    (await caller.get(`/charges/totals?month=${month}`)).body;
  expect(await totals(as.admin)).toEqual({
    due: '900.00',
    paid: '550.50',
    remainder: '449.50',
    unpaidCount: 2,
  });
  expect(await totals(as.branchAdmin)).toMatchObject({ remainder: '149.50', unpaidCount: 1 });
  expect(await totals(as.admin, '2020-01')).toEqual({
    due: '0.00',
    paid: '0.00',
    remainder: '0.00',
    unpaidCount: 0,
  });
});

test('the export has a byte order mark and each language’s separators', async () => {
  const { as } = await start();
  const exported = async (language) =>
    (
      await as.branchAdmin.get(`/charges/export?month=2025-03&show=unpaid&language=${language}`)
    ).bytes.toString();
  expect(await exported('en')).toBe(
    '\ufeffChild,Branch,Month,Charged,Paid,Left to pay,Status,Date of birth\r\n"Aylin Əliyeva","branch","March 2025",300.00,150.50,149.50,Partial,2021-06-15\r\n',
  );
  expect(await exported('ru')).toContain(
    '\r\n"Aylin Əliyeva";"branch";"март 2025";300,00;150,50;149,50;Частично;2021-06-15\r\n',
  );
});

test('the export holds every row past a page, and a name never becomes a formula', async () => {
  const { as, ids, db } = await start();
  const children = Array.from({ length: 520 }, (_, index) => ({
    id: newId(),
    firstName: '=1+1',
    lastName: `"${index}"`,
    birthDate: '2021-06-15',
    branchId: ids.otherBranch,
    allergies: '',
    active: true,
    createdAt: '',
    ...nameColumns('same name'),
  }));
  await insertMany(db, 'children', children);
  await insertMany(
    db,
    'charges',
    children.map(({ id }) => ({
      childId: id,
      month: '2025-01',
      amount: 100,
      paid: 0,
      edited: true,
    })),
  );
  const { bytes } = await as.admin.get('/charges/export?month=2025-01');
  const names = parse(bytes, { bom: true, columns: true }).map((row) => row.Child);
  expect(names.sort()).toEqual(children.map(({ lastName }) => `'=1+1 ${lastName}`).sort());
});

test('no piece of a text cell starts a formula, whichever separator splits it', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@,;"\t\r\n aƏ1') });
  const staysText = fc.property(text, (value) => {
    expect(parse(`${textCell(value)}\n`)[0][0].replaceAll("'", '')).toBe(value);
    for (const piece of textCell(value).split(/[,;\t\r\n]/))
      expect(piece).not.toMatch(/^[\s"]*[=+\-@]/);
  });
  fc.assert(staysText, { seed: 7, numRuns: 500 });
});
