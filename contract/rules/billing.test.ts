import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  defaultBillingMonth,
  feesFor,
  isLate,
  lastLateMonth,
  paymentStatusOf,
  remainderOf,
  totalOf,
} from './billing';
import { LANGUAGES } from './language';
import { formatMoney, fromQepik, readTypedMoney, toQepik } from './money';
import { dayOfMonth, monthOf, shiftDate, shiftMonth } from './time';

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 7, numRuns: 500 });
const qepik = fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 99_999_999 }));
const date = fc.integer({ min: 0, max: 800 }).map((days) => shiftDate('2024-01-01', days));
const charge = fc.record({ month: date.map(monthOf), amount: qepik, paid: qepik });

describe('status', () => {
  test.each([
    [30_000, '2025-03-05', 'paid', false],
    [30_001, '2025-04-05', 'paid', false],
    [29_999, '2025-03-10', 'partial', false],
    [15_000, '2025-03-11', 'partial', true],
    [0, '2025-02-20', 'due', false],
    [0, '2025-03-10', 'due', false],
    [0, '2025-03-11', 'overdue', true],
    [0, '2026-01-02', 'overdue', true],
  ])('%i of 30000 for March 2025 on %s is %s', (paid, today, status, late) => {
    const march = { month: '2025-03', amount: 30_000, paid };
    expect([paymentStatusOf(march, today), isLate(march, today)]).toEqual([status, late]);
  });

  test('a month is paid exactly when nothing remains', () =>
    holds(
      charge,
      date,
      (one, today) => (paymentStatusOf(one, today) === 'paid') === (remainderOf(one) === 0),
    ));

  test('paying more never makes it worse, and waiting never makes it better', () => {
    const rank = (one, today) =>
      ['overdue', 'due', 'partial', 'paid'].indexOf(paymentStatusOf(one, today));
    holds(charge, date, qepik, fc.nat(400), (one, today, more, days) => {
      expect(rank({ ...one, paid: one.paid + more }, today)).toBeGreaterThanOrEqual(
        rank(one, today),
      );
      expect(rank(one, shiftDate(today, days))).toBeLessThanOrEqual(rank(one, today));
    });
  });

  test('the bound used in queries agrees with the rule', () =>
    holds(
      charge,
      date,
      (one, today) =>
        isLate(one, today) === (one.paid < one.amount && one.month <= lastLateMonth(today)),
    ));
});

describe('amounts', () => {
  test('keep every qəpik through two decimals', () =>
    holds(
      qepik,
      (amount) => /^\d+\.\d\d$/.test(fromQepik(amount)) && toQepik(fromQepik(amount)) === amount,
    ));

  test('read back as they are shown in each language', () =>
    holds(qepik, fc.constantFrom(...LANGUAGES), (amount, language) => {
      expect(readTypedMoney(formatMoney(fromQepik(amount), language))).toEqual({
        money: fromQepik(amount),
      });
    }));

  test('one month’s extra never hides another’s debt', () =>
    holds(fc.array(charge), (charges) => {
      const { amount, paid, remainder } = totalOf(charges);
      expect(remainder).toBeGreaterThanOrEqual(amount - paid);
      expect(remainder > 0).toBe(charges.some((one) => one.paid < one.amount));
    }));
});

describe('a month’s fees', () => {
  const enrolment = (more = {}) => ({
    courseId: null,
    startDate: '2024-09-02',
    endDate: null,
    status: 'active',
    pausedOn: null,
    monthlyFee: 30_000,
    billingFrom: '2024-09',
    ...more,
  });
  const ended = (endDate, more = {}) => enrolment({ status: 'ended', endDate, ...more });
  const paused = (pausedOn, more = {}) => enrolment({ status: 'paused', pausedOn, ...more });
  const chess = { courseId: 'chess', monthlyFee: 7_000 };

  test.each([
    ['a group and a course add up', [enrolment(), enrolment(chess)], 37_000],
    ['a start on the last day counts', [enrolment({ startDate: '2025-03-31' })], 30_000],
    ['a start next month does not', [enrolment({ startDate: '2025-04-01' })], 0],
    ['billing that starts later does not', [enrolment({ billingFrom: '2025-04' })], 0],
    ['an end on the first day counts', [ended('2025-03-01')], 30_000],
    ['an end last month does not', [ended('2025-02-28')], 0],
    ['an end before the start does not', [ended('2025-03-12', { startDate: '2025-03-20' })], 0],
    ['a pause late in the month keeps it', [paused('2025-03-28')], 30_000],
    ['a pause from the first day does not', [paused('2025-03-01')], 0],
    [
      'a paused one that is then ended does not',
      [ended('2025-03-20', { pausedOn: '2025-01-15' })],
      0,
    ],
    [
      'a move is billed once, at the new fee',
      [ended('2025-03-14'), enrolment({ startDate: '2025-03-15', monthlyFee: 45_000 })],
      45_000,
    ],
    [
      'a move billed from next month keeps the old fee',
      [
        ended('2025-03-14'),
        enrolment({ startDate: '2025-03-15', billingFrom: '2025-04', monthlyFee: 45_000 }),
      ],
      30_000,
    ],
    [
      'a course after a group is no move',
      [ended('2025-03-14'), enrolment({ ...chess, startDate: '2025-03-15' })],
      37_000,
    ],
  ])('%s', (_name, enrolments, fees) => {
    expect(feesFor('2025-03', enrolments)).toBe(fees);
  });

  test('any chain of moves is billed once', () =>
    holds(fc.uniqueArray(fc.integer({ min: 2, max: 31 })), (days) => {
      const starts = [
        '2024-09-02',
        ...days.sort((a, b) => a - b).map((day) => dayOfMonth('2025-03', day)),
      ];
      const chain = starts.map((startDate, index) =>
        starts[index + 1]
          ? ended(shiftDate(starts[index + 1], -1), { startDate })
          : enrolment({ startDate }),
      );
      return feesFor('2025-03', chain) === 30_000;
    }));

  test('an enrolment that began before it was entered owes nothing until next month', () =>
    holds(date, fc.integer({ min: 1, max: 900 }), (today, daysAgo) => {
      const startDate = shiftDate(today, -daysAgo);
      const entered = [
        enrolment({ startDate, billingFrom: defaultBillingMonth(startDate, today) }),
      ];
      expect([0, 1].map((ahead) => feesFor(shiftMonth(monthOf(today), ahead), entered))).toEqual([
        0, 30_000,
      ]);
    }));

  test('one that starts today or later is billed from its own month', () => {
    expect(defaultBillingMonth('2025-03-15', '2025-03-15')).toBe('2025-03');
    expect(defaultBillingMonth('2025-09-01', '2025-03-15')).toBe('2025-09');
  });
});
