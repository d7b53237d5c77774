import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  appetiteOf,
  compareWithUsual,
  countMarks,
  dayStateOf,
  dayTotalsOf,
  markOf,
  neighbourOf,
  newRunOf,
  stripOf,
} from './day';
import { datesFrom, daysBetween, mondayOf, shiftDate } from './time';

const TODAY = '2025-03-12';
const here = { status: 'present', arrivedAt: '08:40', leftAt: null };
const nap = { kind: 'sleep', detail: { start: '13:05', end: null } };
const lunch = { kind: 'meal', detail: { meal: 'lunch', portion: 'half' } };
const closed = { reason: {} };

describe('the state of a day', () => {
  test.each([
    ['no record is never an absence', {}, { name: 'unrecorded' }],
    ['nor on a past day', { date: '2025-03-11' }, { name: 'unrecordedPast' }],
    ['a later day', { date: '2025-03-13' }, { name: 'ahead' }],
    ['checked in', { attendance: here }, { name: 'here', time: '08:40' }],
    [
      'back after an outing',
      { attendance: here, timeline: ['12:10', '08:40'].map((time) => ({ kind: 'arrival', time })) },
      { name: 'here', time: '12:10' },
    ],
    ['napping', { attendance: here, timeline: [nap] }, { name: 'asleep', time: '13:05' }],
    [
      'gone, with a forgotten timer',
      { attendance: { ...here, leftAt: '17:30' }, timeline: [nap] },
      { name: 'gone', time: '17:30' },
    ],
    [
      'a past day with no check-out invents no time',
      { date: '2025-03-11', attendance: here, timeline: [nap] },
      { name: 'attended', time: '08:40' },
    ],
    ['present with no times', { attendance: { status: 'present' } }, { name: 'present' }],
    ['absent', { attendance: { status: 'absent' } }, { name: 'absent' }],
    [
      'excused ahead',
      { date: '2025-03-14', attendance: { status: 'excused' } },
      { name: 'excused' },
    ],
    ['closed', { closed }, { name: 'closed' }],
    ['an arrival wins over closed', { closed, attendance: here }, { name: 'here', time: '08:40' }],
    ['so does care', { closed, timeline: [lunch] }, { name: 'unrecorded' }],
  ])('%s', (_, day, state) => {
    const blank = { date: TODAY, attendance: null, closed: null, timeline: [] };
    expect(dayStateOf({ ...blank, ...day }, TODAY)).toEqual(state);
  });
});

test('totals take the latest mood and leave out a nap in progress', () => {
  const moods = ['calm', 'sad'].map((mood) => ({ kind: 'mood', detail: { mood } }));
  const slept = { kind: 'sleep', detail: { start: '10:00', end: '10:45' } };
  expect(dayTotalsOf([nap, lunch, ...moods, slept, { kind: 'toilet' }, { kind: 'note' }])).toEqual({
    entries: 6,
    meals: 1,
    eatenHalves: 1,
    sleepMinutes: 45,
    toilets: 1,
    mood: 'calm',
  });
  expect([0, 1, 2, 3, 4].map((halves) => appetiteOf(halves, 2))).toEqual([
    'ateNothing',
    'ateLittle',
    'ateHalf',
    'ateMost',
    'ateAll',
  ]);
});

test('a comparison needs five known days', () => {
  const compare = (minutes, days) => compareWithUsual('sleep', minutes, { days, average: 90 });
  expect([69, 70, 110, 111].map((minutes) => compare(minutes, 5))).toEqual([
    'less',
    'usual',
    'usual',
    'more',
  ]);
  expect(compare(10, 4)).toBeNull();
});

describe('the calendar', () => {
  const statuses = ['present', 'absent', null, null, 'excused', null, null];
  const week = datesFrom('2025-03-10', 7).map((date, index) => ({
    date,
    open: index < 5 && index !== 3,
    status: statuses[index],
  }));

  test('days after today stay blank and uncounted', () => {
    const marks = (today) => week.map((day) => markOf(day, today));
    expect(marks(TODAY)).toEqual(['present', 'absent', 'unrecorded', null, null, null, null]);
    expect(marks('2025-03-14').slice(3, 5)).toEqual(['closed', 'excused']);
    expect(countMarks(week, TODAY)).toMatchObject({ present: 1, absent: 1, excused: 0 });
  });

  test('the strip has the days that are open or have records', () => {
    const saturday = week.with(5, { ...week[5], status: 'present' });
    const days = stripOf(TODAY, TODAY, saturday).map(({ date }) => date.slice(8));
    expect(days).toEqual(['10', '11', '12', '14', '15']);
  });

  test('a swipe passes over closed days and weekends', () => {
    expect(neighbourOf(TODAY, 1, TODAY, week)).toBe('2025-03-14');
    expect(neighbourOf('2025-03-10', -1, TODAY, week)).toBe('2025-03-07');
    expect(neighbourOf('2025-03-14', 1, TODAY)).toBe('2025-03-17');
  });

  test('a swipe always moves its own way, however many days are closed', () => {
    const opens = fc.array(fc.boolean(), { minLength: 7, maxLength: 7 });
    fc.assert(
      fc.property(fc.nat(20), fc.constantFrom(1, -1), opens, (shift, step, open) => {
        const date = shiftDate(TODAY, shift);
        const days = datesFrom(mondayOf(date), 7).map((one, index) => ({
          date: one,
          open: open[index],
          status: null,
        }));
        const moved = step * daysBetween(date, neighbourOf(date, step, TODAY, days));
        return moved >= 1 && moved <= 9;
      }),
      { seed: 1 },
    );
  });
});

describe('what is new', () => {
  const run = (recordedAts, lookedAt) =>
    newRunOf(
      recordedAts.map((recordedAt, id) => ({ id, recordedAt })),
      lookedAt,
      (item) => item.recordedAt === 'mine',
    );

  test('the line goes under the new items, and a late entry is marked by itself', () => {
    expect(run(['14', 'mine', '12', '10', '13', '08'], '11')).toEqual({
      lineBefore: 3,
      strays: new Set([4]),
    });
  });

  test('there is no line on a first look, with nothing new, or for one’s own note', () => {
    for (const [items, lookedAt] of [
      [['14', '10'], undefined],
      [['14', '10'], '07'],
      [['14', '10'], '15'],
      [['mine', '10'], '11'],
    ]) {
      expect(run(items, lookedAt).lineBefore).toBeNull();
    }
  });
});
