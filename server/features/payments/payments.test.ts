import { fromQepik } from '@kp/contract/rules/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { paymentFor } from '../../testing/payments';
import { startServer } from '../../testing/server';

async function start(options?) {
  const server = await startServer(options);
  const { as, ids } = server;
  const statement = async (caller = as.parent) =>
    (await caller.get(`/children/${ids.child}/payments`)).body;
  return {
    ...server,
    statement,
    months: async () => (await statement()).months,
    charge: (month, amount) => as.admin.put(`/children/${ids.child}/charges/${month}`, { amount }),
    pay: (more?) => as.admin.post('/payments', paymentFor(ids.child, more)),
    undo: (id, reason = 'Wrong child') => as.admin.post(`/payments/${id}/void`, { reason }),
  };
}

test('150 of 300 stays partial after the 10th, with the remainder and a late mark', async () => {
  const { charge, pay, months, setNow } = await start({ now: '2025-03-06T08:00:00Z' });
  await charge('2025-03', '300');
  expect((await pay()).body).toMatchObject({ amount: '150.00', currency: 'AZN' });
  const march = {
    month: '2025-03',
    due: '300.00',
    paid: '150.00',
    remainder: '150.00',
    status: 'partial',
  };
  expect(await months()).toMatchObject([
    { ...march, late: false, payments: [{ method: 'cash', paidAt: '2025-03-05' }] },
  ]);
  setNow('2025-03-20T08:00:00Z');
  expect(await months()).toMatchObject([{ ...march, late: true }]);
});

test('nothing paid turns overdue on the 11th at 00:00 in Baku', async () => {
  const { charge, months, setNow } = await start({ now: '2025-03-10T19:59:59Z' });
  await charge('2025-03', '300');
  expect(await months()).toMatchObject([{ status: 'due' }]);
  setNow('2025-03-10T20:00:00Z');
  expect(await months()).toMatchObject([{ status: 'overdue' }]);
});

test('a payment sent twice is recorded once, also at the same moment and after a void', async () => {
  const { as, ids, months, undo } = await start();
  const payment = paymentFor(ids.child, { due: '300' });
  const send = () => as.admin.post('/payments', payment);
  const [first, second] = await Promise.all([send(), send()]);
  expect(second.body).toEqual(first.body);
  expect(await months()).toMatchObject([{ paid: '150.00', payments: [{ id: first.body.id }] }]);
  await undo(first.body.id);
  expect((await send()).body).toEqual(first.body);
  expect(await months()).toMatchObject([{ paid: '0.00' }]);
});

test('payments made at the same moment all count', async () => {
  const { pay, months } = await start();
  await Promise.all(Array.from({ length: 10 }, () => pay({ amount: '0.10', due: '1' })));
  expect(await months()).toMatchObject([{ paid: '1.00', status: 'paid' }]);
});

test('what was due fills a month with no charge, past or future, and never replaces one', async () => {
  const { pay, statement } = await start();
  await pay({ periodMonth: '2024-12', due: '280' });
  await pay({ periodMonth: '2024-12', due: '999', amount: '30' });
  await pay({ periodMonth: '2025-06', due: '300', amount: '100' });
  await pay({ periodMonth: '2025-01', amount: '20' });
  expect(await statement()).toMatchObject({
    months: [
      { month: '2025-06', due: '300.00', status: 'partial', late: false },
      { month: '2025-01', due: '0.00', status: 'paid', charged: false },
      { month: '2024-12', due: '280.00', paid: '180.00' },
    ],
    years: [
      { year: '2025', due: '300.00', paid: '120.00', remainder: '200.00' },
      { year: '2024', due: '280.00', paid: '180.00', remainder: '100.00' },
    ],
    owed: '100.00',
  });
});

test('a voided payment stops counting, keeps its first reason and is for administrators only', async () => {
  const { as, db, pay, undo, statement } = await start();
  const { id } = (await pay({ due: '300' })).body;
  expect((await undo(id, ' ')).body.fields).toEqual({ reason: 'Fill this in.' });
  await Promise.all([undo(id), undo(id)]);
  await undo(id, 'Another reason');
  expect((await statement()).months).toMatchObject([
    { paid: '0.00', status: 'overdue', payments: [] },
  ]);
  expect((await statement(as.admin)).months).toMatchObject([
    { payments: [{ id, voidReason: 'Wrong child' }] },
  ]);
  const trail = await db.selectFrom('audit').select('action').where('targetId', '=', id).execute();
  expect(trail).toContainEqual({ action: 'POST /payments/:id/void' });
});

test('amounts and dates are taken as typed, and a refusal names its field and saves nothing', async () => {
  const { ids, pay, months } = await start();
  for (const [field, value, message] of [
    ['amount', '1.250', /two ways/],
    ['amount', '0', /more than zero/],
    ['amount', '-5', /such as 150/],
    ['paidAt', '2025-03-13', /future/],
    ['periodMonth', '2025-13', /such as 2025-03/],
    ['enrolmentId', ids.classmateEnrolment, /not this child/],
  ]) {
    const refusal = await pay({ [field]: value, due: '300' });
    expect(refusal).toMatchObject({
      status: 400,
      body: { fields: { [field]: expect.stringMatching(message) } },
    });
  }
  expect(await months()).toEqual([]);
  const typed = await pay({ amount: '150,5', paidAt: '3.3.25', enrolmentId: ids.childEnrolment });
  expect(typed.body).toMatchObject({
    amount: '150.50',
    paidAt: '2025-03-03',
    enrolmentId: ids.childEnrolment,
  });
});

test('a month’s sum is refused before it can overflow', async () => {
  const { pay } = await start();
  for (let count = 0; count < 10; count++) await pay({ amount: '999999.99' });
  expect((await pay({ amount: '1' })).body.code).toBe('payment_month_full');
});

test('the family hears of a payment, and teachers and other families do not', async () => {
  const { as, ids, db, connect, pay, undo } = await start();
  const [parent, ...others] = await Promise.all(
    [as.parent, as.teacher, as.classmateParent, as.otherAdmin].map(connect),
  );
  const inbox = () =>
    db.selectFrom('notifications').selectAll().where('userId', '=', ids.parent).execute();
  const { id } = (await pay()).body;
  expect(await parent.settled()).toContainEqual({ type: 'payments.changed', childId: ids.child });
  for (const other of others) expect(await other.settled()).toEqual([]);
  expect(await inbox()).toMatchObject([
    { kind: 'payment', body: { en: '₼150.00 for March 2025' } },
  ]);
  await undo(id);
  expect(await inbox()).toMatchObject([{ title: { en: 'Aylin Əliyeva: payment voided' } }]);
});

test('after any run of charges, payments and voids the sums are those of the payments that stand', async () => {
  const { db, charge, pay, undo, statement, as } = await start();
  const step = fc.record({
    kind: fc.constantFrom('charge', 'pay', 'pay', 'void'),
    month: fc.constantFrom('2024-12', '2025-03', '2025-04'),
    amount: fc.integer({ min: 1, max: 60_000 }),
  });
  const agrees = fc.asyncProperty(
    fc.array(step, { maxLength: 12, minLength: 4 }),
    async (steps) => {
      for (const table of ['payments', 'charges']) await db.deleteFrom(table).execute();
      const dues = {};
      const payments = [];
      for (const { kind, month, amount } of steps) {
        if (kind === 'charge') {
          await charge(month, fromQepik(amount));
          dues[month] = amount;
        } else if (kind === 'pay') {
          const { id } = (await pay({ periodMonth: month, amount: fromQepik(amount) })).body;
          payments.push({ id, month, amount });
        } else if (payments.length > 0) {
          const payment = payments[amount % payments.length];
          await undo(payment.id);
          payment.amount = 0;
        }
      }
      const paidIn = (wanted) =>
        payments.reduce((sum, one) => sum + (one.month === wanted ? one.amount : 0), 0);
      const expected = [...new Set([...Object.keys(dues), ...payments.map(({ month }) => month)])]
        .sort()
        .reverse()
        .map((month) => ({
          month,
          due: fromQepik(dues[month] ?? 0),
          paid: fromQepik(paidIn(month)),
        }));
      expect((await statement(as.admin)).months).toMatchObject(expected);
    },
  );
  await fc.assert(agrees, { seed: 7, numRuns: 25 });
});
