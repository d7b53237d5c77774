import { expect, test } from 'vitest';
import { monthlyChargesJob } from '../../jobs/monthlyCharges';
import { paymentFor } from '../../testing/payments';
import { startServer } from '../../testing/server';

/** The school's children pay 300 a month from March 2025. */
async function start(options?) {
  const server = await startServer(options);
  const { as, ids, context, setNow } = server;
  const runJob = (now?) => {
    if (now) setNow(now);
    return monthlyChargesJob.run(context);
  };
  await runJob();
  return {
    ...server,
    runJob,
    march: `/children/${ids.child}/charges/2025-03`,
    async dues(childId = ids.child) {
      const { months } = (await as.admin.get(`/children/${childId}/payments`)).body;
      return Object.fromEntries(months.map(({ month, due }) => [month, due]));
    },
    async changeEnrolment(body) {
      expect((await as.admin.patch(`/enrolments/${ids.childEnrolment}`, body)).status).toBe(200);
    },
  };
}

test('a month is charged from its first minute in Baku, once, and downtime is caught up', async () => {
  const { runJob, dues } = await start();
  await runJob('2025-03-31T19:59:00Z');
  expect(await dues()).toEqual({ '2025-03': '300.00' });
  await runJob('2025-03-31T20:00:00Z');
  await runJob();
  expect(await dues()).toEqual({ '2025-03': '300.00', '2025-04': '300.00' });
  await runJob('2025-07-02T08:00:00Z');
  expect(Object.keys(await dues())).toEqual([
    '2025-07',
    '2025-06',
    '2025-05',
    '2025-04',
    '2025-03',
  ]);
});

test('a month paid ahead keeps its payment, and a charge set ahead keeps its amount', async () => {
  const { as, ids, runJob } = await start();
  await as.admin.post('/payments', paymentFor(ids.child, { periodMonth: '2025-04' }));
  await as.admin.put(`/children/${ids.child}/charges/2025-05`, { amount: '0' });
  await runJob('2025-05-20T08:00:00Z');
  expect((await as.parent.get(`/children/${ids.child}/payments`)).body.months).toMatchObject([
    { month: '2025-05', due: '0.00', status: 'paid' },
    { month: '2025-04', due: '300.00', paid: '150.00' },
    { month: '2025-03', status: 'overdue' },
  ]);
});

test('the current month follows the enrolments until it is edited, and again once that is dropped', async () => {
  const { as, march, dues, changeEnrolment } = await start();
  await changeEnrolment({ monthlyFee: '350' });
  expect(await dues()).toEqual({ '2025-03': '350.00' });
  await as.admin.put(march, { amount: '200' });
  await changeEnrolment({ monthlyFee: '400' });
  expect(await dues()).toEqual({ '2025-03': '200.00' });
  await as.admin.delete(march);
  expect(await dues()).toEqual({ '2025-03': '400.00' });
});

test('past months never change by themselves', async () => {
  const { runJob, dues, changeEnrolment } = await start();
  await runJob('2025-04-02T08:00:00Z');
  await changeEnrolment({ monthlyFee: '500' });
  await runJob('2025-05-02T08:00:00Z');
  expect(await dues()).toEqual({ '2025-03': '300.00', '2025-04': '500.00', '2025-05': '500.00' });
});

test.each([{ status: 'paused' }, { status: 'ended', endDate: '2025-03-12' }])(
  'an enrolment $status mid-month is billed for that month and no later one',
  async (change) => {
    const { runJob, dues, changeEnrolment } = await start();
    await changeEnrolment(change);
    await runJob('2025-04-02T08:00:00Z');
    expect(await dues()).toEqual({ '2025-03': '300.00' });
  },
);

test('a move is billed once, at the new group’s fee', async () => {
  const { as, ids, dues } = await start();
  const group = (
    await as.admin.post('/groups', { branchId: ids.branch, name: 'Arılar', teacherIds: [] })
  ).body;
  const move = { groupId: group.id, startDate: '2025-03-12', monthlyFee: '450' };
  expect((await as.admin.post(`/enrolments/${ids.childEnrolment}/move`, move)).status).toBe(200);
  expect(await dues()).toEqual({ '2025-03': '450.00' });
});

test('billing starts next month for an enrolment that began earlier, unless a month is chosen', async () => {
  const { as, ids, dues, runJob } = await start({ now: '2025-03-15T08:00:00Z' });
  const enrol = async (firstName, more?) => {
    const child = { firstName, lastName: 'Rzayeva', birthDate: '2021-04-03', branchId: ids.branch };
    const childId = (await as.admin.post('/children', child)).body.id;
    await as.admin.post('/enrolments', {
      childId,
      groupId: ids.group,
      startDate: '2024-09-02',
      monthlyFee: '320',
      ...more,
    });
    return childId;
  };
  const byDefault = await enrol('Nur');
  expect(await dues(byDefault)).toEqual({});
  expect(await dues(await enrol('Ayla', { billingFrom: '2025-02' }))).toEqual({
    '2025-02': '320.00',
    '2025-03': '320.00',
  });
  await runJob('2025-04-01T08:00:00Z');
  expect(await dues(byDefault)).toEqual({ '2025-04': '320.00' });
});

test('billing one enrolment from a past month does not charge another that was paused then', async () => {
  const { as, ids, dues, runJob, changeEnrolment } = await start();
  await changeEnrolment({ status: 'paused' });
  await runJob('2025-05-02T08:00:00Z');
  await changeEnrolment({ status: 'active' });
  const group = (
    await as.admin.post('/groups', { branchId: ids.branch, name: 'Axşam', teacherIds: [] })
  ).body;
  await as.admin.post('/enrolments', {
    childId: ids.child,
    groupId: group.id,
    startDate: '2025-04-01',
    billingFrom: '2025-04',
    monthlyFee: '70',
  });
  expect(await dues()).toEqual({ '2025-03': '300.00', '2025-04': '70.00', '2025-05': '370.00' });
});
