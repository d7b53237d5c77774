import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isLaterToday, mayCorrect, visitsProblem } from './attendance';
import { clash, mealAt, needsRealEnd, sleepProblem, spanSoFar } from './care';
import { clockTimeOf } from './time';

const DAY = '2025-03-12';
const nap = (start, end) => ({ type: 'sleep', detail: { start, end } });

test.each([
  ['13:00', '14:30', null],
  ['13:00', '17:00', null],
  ['13:00', '17:01', 'sleep_too_long'],
  ['13:00', '13:00', 'sleep_ends_early'],
  ['23:30', '00:30', 'sleep_ends_early'],
])('a nap from %s to %s: %s', (start, end, problem) => {
  expect(sleepProblem({ start, end })).toBe(problem);
});

test('naps clash exactly when they share a minute', () => {
  const span = fc.tuple(fc.integer({ min: 700, max: 900 }), fc.integer({ min: 1, max: 120 }));
  const minutes = ([start, length]) => Array.from({ length }, (_, index) => start + index);
  const entry = ([start, length]) => nap(clockTimeOf(start), clockTimeOf(start + length));
  fc.assert(
    fc.property(span, span, (a, b) => {
      const shared = minutes(a).some((minute) => minutes(b).includes(minute));
      expect(clash(entry(a), entry(b))).toBe(shared);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a timer needs its real end past 4 hours or past midnight', () => {
  const timer = { date: DAY, start: '13:00' };
  expect(needsRealEnd(timer, { date: DAY, time: '17:00' })).toBe(false);
  expect(needsRealEnd(timer, { date: DAY, time: '17:01' })).toBe(true);
  expect(needsRealEnd(timer, { date: '2025-03-13', time: '13:30' })).toBe(true);
  expect(spanSoFar(timer, { date: DAY, time: '13:00' }).end).toBe('13:01');
  expect(spanSoFar(timer, { date: '2025-03-13', time: '08:00' }).end).toBe('17:00');
});

test('the likeliest meal follows the clock', () => {
  expect(['07:00', '09:10', '12:15', '16:00'].map(mealAt)).toEqual([
    'breakfast',
    'breakfast',
    'lunch',
    'snack',
  ]);
});

test('visits must be in order', () => {
  const visit = (arrivedAt, leftAt = null) => ({ arrivedAt, leftAt });
  expect(visitsProblem([visit('08:40', '08:00')]).code).toBe('left_before_arrival');
  expect(visitsProblem([visit('08:40', '12:00'), visit('11:00')]).code).toBe('visits_overlap');
  expect(visitsProblem([visit('08:40'), visit('11:00')]).code).toBe('visits_overlap');
  expect(visitsProblem([visit('08:40', '08:40'), visit('08:40')])).toBeNull();
});

test('teachers correct for 7 days and administrators always', () => {
  expect(mayCorrect('teacher', '2025-03-05', DAY)).toBe(true);
  expect(mayCorrect('teacher', '2025-03-04', DAY)).toBe(false);
  expect(mayCorrect('admin', '2020-03-04', DAY)).toBe(true);
});

test('only a time later today is asked about', () => {
  const now = { date: DAY, time: '15:00' };
  expect(isLaterToday(DAY, '15:01', now)).toBe(true);
  expect(isLaterToday(DAY, '15:00', now)).toBe(false);
  expect(isLaterToday('2025-03-11', '18:00', now)).toBe(false);
});
