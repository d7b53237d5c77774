import { expect, test } from 'vitest';
import { entriesOfRound, lackingAt, presenceOf } from './roster';

const NOW = '2025-03-12T08:15:00.000Z';
const child = (id, more = {}) => ({
  id,
  attendance: { status: 'present', arrivedAt: '08:30', leftAt: null },
  entries: [],
  nap: null,
  away: null,
  ...more,
});
const meal = (name, portion = 'full') => ({
  id: `${name}-entry`,
  type: 'meal',
  at: '2025-03-12T08:00:00.000Z',
  note: 'No bread',
  detail: { meal: name, portion },
});
const saved = (round, children) =>
  entriesOfRound({ type: 'meal', meal: 'lunch', everyone: null, picks: {}, ...round }, children, {
    at: NOW,
    nowMs: Date.parse(NOW),
  });

test('no record is never absence, and a notice is not a record', () => {
  expect(presenceOf(child('a', { attendance: null }))).toBe('expected');
  expect(presenceOf(child('a', { attendance: null, away: {} }))).toBe('noticed');
  expect(presenceOf(child('a', { away: {} }))).toBe('here');
});

test('"everyone" reaches those here who lack the meal, with exceptions', () => {
  const children = [
    child('plain'),
    child('picky'),
    child('skipped'),
    child('fed', { entries: [meal('lunch')] }),
    child('gone', { attendance: { status: 'present', leftAt: '11:00' } }),
    child('absent', { attendance: { status: 'absent' } }),
  ];
  const picks = { picky: { value: 'half' }, skipped: { value: null }, absent: { value: 'half' } };
  expect(
    saved({ everyone: 'full', picks }, children).map((one) => [one.childId, one.detail.portion]),
  ).toEqual([
    ['plain', 'full'],
    ['picky', 'half'],
  ]);
});

test('a pick replaces only the meal that the teacher saw, and keeps its time and comment', () => {
  const lunch = meal('lunch');
  const fed = [child('a', { entries: [lunch] })];
  const pick = (value, replaces) => saved({ picks: { a: { value, replaces } } }, fed);
  expect(pick('half', lunch.id)).toMatchObject([
    { replaces: [lunch.id], at: lunch.at, note: 'No bread' },
  ]);
  expect(pick('half')[0].replaces).toBeUndefined();
  expect(pick('full')).toEqual([]);
  const switched = saved(
    { meal: 'snack', picks: { a: { value: 'half', replaces: lunch.id } } },
    fed,
  );
  expect(switched[0].replaces).toBeUndefined();
});

test('"everyone" leaves out a child whose mood a colleague has just recorded', () => {
  const mood = (at) => ({ entries: [{ type: 'mood', at, detail: { mood: 'sad' } }] });
  const children = [
    child('fresh', mood('2025-03-12T08:10:00Z')),
    child('old', mood('2025-03-12T06:00:00Z')),
  ];
  expect(saved({ type: 'mood', everyone: 'calm' }, children)).toMatchObject([
    { childId: 'old', detail: { mood: 'calm' } },
  ]);
});

test('the hint names the meal that is due, then the nap, and spares a latecomer', () => {
  const late = child('late', { attendance: { status: 'present', arrivedAt: '10:30' } });
  const hint = (children, time) => {
    const lacking = lackingAt(children, time);
    return lacking && [lacking.what, ...lacking.children.map(({ id }) => id)];
  };
  expect(hint([child('a')], '08:10')).toBeNull();
  expect(hint([child('a'), late], '11:00')).toEqual(['breakfast', 'a']);
  expect(hint([child('a', { entries: [meal('lunch')] }), late], '12:30')).toEqual([
    'lunch',
    'late',
  ]);
  expect(hint([child('a', { entries: [meal('lunch')] })], '15:05')).toEqual(['sleep', 'a']);
});
