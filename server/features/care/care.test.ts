import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { inBaku, startClassroom } from '../../testing/classroom';
import { TODAY } from '../../testing/server';

const lunch = (portion = 'full') => ({ type: 'meal', detail: { meal: 'lunch', portion } });
const sleep = (start, end) => ({ type: 'sleep', detail: { start, end } });
const mood = { type: 'mood', detail: { mood: 'happy' } };

describe('entries', () => {
  test('all four kinds reach the parent, in one Inbox row', async () => {
    const { as, ids, connect, record, alerts } = await startClassroom();
    const [parent, stranger] = await Promise.all([as.parent, as.classmateParent].map(connect));
    await record([lunch('half'), mood, { type: 'toilet', detail: { kind: 'potty' } }]);
    await record({ ...sleep('13', '14.30'), at: inBaku('14:30') });
    const { body: day } = await as.parent.get(`/children/${ids.child}/days/today`);
    expect(day.timeline.map(({ kind }) => kind).sort()).toEqual([
      'meal',
      'mood',
      'sleep',
      'toilet',
    ]);
    expect(await alerts()).toMatchObject([{ kind: 'care', body: { en: 'Nap · 13:00–14:30' } }]);
    expect(await parent.settled()).toContainEqual({
      type: 'day.changed',
      childId: ids.child,
      date: TODAY,
    });
    expect(await stranger.settled()).toEqual([]);
  });

  test('an entry belongs to the institution’s day, and never to a future one', async () => {
    const { record, line } = await startClassroom();
    await record({ ...mood, at: '2025-03-10T20:30:00Z' });
    expect((await line('2025-03-11')).entries).toHaveLength(1);
    expect((await record({ ...mood, at: inBaku('23:59') })).status).toBe(200);
    expect((await record({ ...mood, at: '2025-03-12T20:00:00Z' })).body.code).toBe('day_in_future');
  });

  test('a batch is all or none, and is taken once however often it is sent', async () => {
    const { as, ids, record, put, line } = await startClassroom();
    const both = [{ ...lunch(), childId: ids.classmate }, lunch()];
    await put({ status: 'excused' });
    const refused = await record(both);
    expect([refused.status, refused.body.message]).toEqual([
      409,
      expect.stringContaining('Aylin Əliyeva'),
    ]);
    expect((await line('today', ids.classmate)).entries).toEqual([]);
    await put({ status: 'present' });
    const clientId = randomUUID();
    const [first, again] = await Promise.all([1, 2].map(() => record(both, as.teacher, clientId)));
    expect([first.status, again.body]).toEqual([200, first.body]);
    expect((await line()).entries).toHaveLength(1);
  });

  test('one entry per child, day and meal, also between two teachers at once', async () => {
    const { as, record, line } = await startClassroom();
    expect((await record([lunch(), lunch('half')])).body.code).toBe('meal_recorded');
    const replies = await Promise.all([as.teacher, as.coTeacher].map((by) => record(lunch(), by)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    const { conflicts } = replies.find(({ status }) => status === 409).body.details;
    await record({ ...lunch('none'), replaces: [conflicts[0].id] });
    expect((await line()).entries).toMatchObject([
      { detail: { portion: 'none' }, editedAt: expect.any(String) },
    ]);
    expect((await record({ ...lunch('half'), replaces: [conflicts[0].id] })).status).toBe(409);
  });

  test('`replaces` cannot reach another child’s entry', async () => {
    const { ids, record, line } = await startClassroom();
    const { body } = await record({ ...lunch(), childId: ids.classmate });
    await record([
      { ...lunch(), replaces: [body.id] },
      { ...mood, childId: ids.classmate },
    ]);
    expect((await line('today', ids.classmate)).entries).toHaveLength(2);
  });

  test('a nap is 4 hours at most, and an overlap is named', async () => {
    const { record } = await startClassroom();
    const tooLong = await record(sleep('13:00', '17:01'));
    expect([tooLong.status, tooLong.body.fields]).toEqual([
      400,
      { 'entries.0.detail.end': 'A nap cannot be longer than 4 hours.' },
    ]);
    expect((await record(sleep('13:00', '17:00'))).status).toBe(200);
    expect((await record(sleep('12:00', '13:00'))).status).toBe(200);
    const overlap = await record(sleep('16:30', '17:30'));
    expect([overlap.status, overlap.body.message]).toEqual([
      409,
      'Aylin Əliyeva already has a nap from 13:00 to 17:00.',
    ]);
  });

  test('corrections are marked, removals leave no alert, and teachers have 7 days', async () => {
    const { as, ids, at, record, line, alerts } = await startClassroom();
    const {
      body: { items },
    } = await record([lunch(), { ...mood, at: inBaku('13:00') }]);
    const [meal, feeling] = items.map(({ id }) => `/care-entries/${id}`);
    const correction = { ...lunch('half'), at: inBaku('12:20'), note: 'Left the soup' };
    at('10:00', '2025-03-19');
    expect((await as.coTeacher.put(meal, correction)).body).toMatchObject({
      id: items[0].id,
      note: 'Left the soup',
    });
    const { body: day } = await as.parent.get(`/children/${ids.child}/days/${TODAY}`);
    expect(day.timeline.map(({ edited }) => edited)).toEqual([false, true]);
    at('10:00', '2025-03-20');
    expect((await as.teacher.put(meal, correction)).status).toBe(403);
    expect((await as.teacher.delete(meal)).status).toBe(403);
    expect((await record({ ...lunch(), replaces: [items[0].id] })).status).toBe(403);
    await as.admin.delete(meal);
    expect(await alerts()).toMatchObject([{ body: { en: 'Mood · Happy' } }]);
    await as.admin.delete(feeling);
    expect([(await line(TODAY)).entries, await alerts()]).toEqual([[], []]);
  });
});

describe('nap timers', () => {
  async function asleepSinceOne() {
    const room = await startClassroom();
    const { as, ids, at, put, line } = room;
    await put({ status: 'present', arrivedAt: '08:40' });
    at('13:00');
    await Promise.all(
      [as.teacher, as.coTeacher].map((by) => by.post('/naps', { childIds: [ids.child] })),
    );
    const { nap } = await line();
    const wake = async () =>
      (await as.teacher.post('/naps/wake', { naps: [{ id: nap.id, childId: ids.child }] })).body;
    return { ...room, nap, wake };
  }

  test('waking makes one entry, and a stale wake leaves a later timer alone', async () => {
    const { as, ids, at, wake, line } = await asleepSinceOne();
    at('17:00');
    expect((await wake()).woken).toEqual([ids.child]);
    expect(await line()).toMatchObject({ nap: null, entries: [sleep('13:00', '17:00')] });
    const restart = (start?) => as.teacher.post('/naps', { childIds: [ids.child], start });
    expect((await restart('16:00')).body.code).toBe('nap_overlaps');
    await restart();
    expect(await wake()).toEqual({ woken: [], needRealEnd: [] });
    expect((await line()).nap.start).toBe('17:00');
  });

  test.each([
    ['17:01', TODAY],
    ['13:30', '2025-03-13'],
  ])('at %s on %s the real end is asked for', async (time, date) => {
    const { ids, at, nap, wake, record, line } = await asleepSinceOne();
    at(time, date);
    expect(await wake()).toEqual({ woken: [], needRealEnd: [ids.child] });
    expect((await record(sleep('13:00', '14:30'))).body.code).toBe('nap_running');
    await record({ ...sleep('13:00', '14:30'), replaces: [nap.id] });
    expect(await line(TODAY)).toMatchObject({ nap: null, entries: [{ editedAt: null }] });
  });

  test('a timer ended within its first minute leaves nothing', async () => {
    const { wake, line } = await asleepSinceOne();
    await wake();
    expect(await line()).toMatchObject({ nap: null, entries: [] });
  });

  test('going home ends the nap, and no new one starts', async () => {
    const { as, ids, at, tap, line } = await asleepSinceOne();
    at('13:50');
    await tap('checkOut');
    expect(await line()).toMatchObject({ nap: null, entries: [sleep('13:00', '13:50')] });
    expect((await as.teacher.post('/naps', { childIds: [ids.child] })).body.code).toBe(
      'child_has_left',
    );
  });

  test('absence drops the timer', async () => {
    const { as, ids, put, line } = await asleepSinceOne();
    await put({ status: 'absent' });
    expect((await line()).nap).toBeNull();
    expect((await as.teacher.post('/naps', { childIds: [ids.child] })).body.code).toBe(
      'child_is_away',
    );
  });
});
