import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { startClassroom } from '../../testing/classroom';
import { TODAY } from '../../testing/server';

const present = (times) => ({ status: 'present', ...times });
const titles = async (alerts) => (await alerts()).map(({ title }) => title.en);

describe('typed attendance', () => {
  test('a check-in reaches the family and the co-teacher, and nobody else', async () => {
    const { as, ids, db, connect, put, alerts } = await startClassroom();
    const [parent, colleague, stranger] = await Promise.all(
      [as.parent, as.coTeacher, as.classmateParent].map(connect),
    );
    expect((await put(present({ arrivedAt: '8.40' }))).body).toMatchObject({
      date: TODAY,
      arrivedAt: '08:40',
      leftAt: null,
    });
    const frame = { type: 'attendance.changed', childId: ids.child, date: TODAY };
    expect(await parent.settled()).toContainEqual(frame);
    expect(await colleague.settled()).toEqual([frame]);
    expect(await stranger.settled()).toEqual([]);
    expect(await alerts()).toMatchObject([
      { kind: 'attendance', targetRef: `day:${TODAY}`, title: { en: 'Aylin arrived at 08:40' } },
    ]);
    expect(await db.selectFrom('audit').select('actorId').execute()).toEqual([
      { actorId: ids.teacher },
    ]);

    await put(present({ arrivedAt: '08:40' }));
    await put(present({ arrivedAt: '08:45' }));
    expect(await titles(alerts)).toEqual(['Aylin arrived at 08:45']);
    const { body: day } = await as.parent.get(`/children/${ids.child}/days/today`);
    expect(day.timeline).toMatchObject([{ kind: 'arrival', edited: true }]);
  });

  test('what cannot be true is refused beside its field, and changes nothing', async () => {
    const { put, line } = await startClassroom();
    const refusedAt = async (body, date?) => {
      const reply = await put(body, date);
      expect(reply.status).toBe(400);
      return Object.keys(reply.body.fields).join();
    };
    expect(await refusedAt(present({ leftAt: '17:00' }))).toBe('arrivedAt');
    await put(present({ arrivedAt: '08:40' }));
    expect(await refusedAt(present({ arrivedAt: '08:40', leftAt: '08:00' }))).toBe('leftAt');
    expect(await refusedAt(present({ leftAt: '08:00' }))).toBe('leftAt');
    expect(await refusedAt(present({ arrivedAt: '25:00', leftAt: '08:00' }))).toBe('arrivedAt');
    expect(await refusedAt(present({ pickedUpBy: 'Nənə' }))).toBe('leftAt');
    expect(await refusedAt({ status: 'absent', arrivedAt: '08:40' })).toBe('status');
    expect(await refusedAt({ status: 'absent' }, '2025-03-13')).toBe('status');
    expect(await refusedAt(present(), '2025-03-13')).toBe('status');
    expect((await line()).attendance).toMatchObject({ arrivedAt: '08:40', leftAt: null });
  });

  test('takes a later time today, a future excuse and a closed day; absence drops the times', async () => {
    const { put } = await startClassroom();
    expect((await put(present({ arrivedAt: '08:40', leftAt: '18:00' }))).status).toBe(200);
    expect((await put({ status: 'excused' }, '2025-03-20')).status).toBe(200);
    expect((await put(present({ arrivedAt: '10:00' }), '2025-03-09')).status).toBe(200);
    expect((await put({ status: 'absent' })).body).toMatchObject({
      arrivedAt: null,
      leftAt: null,
      visits: [],
    });
  });

  test('a day before the child’s birth takes no record, but can be cleared', async () => {
    const { as, ids, db, put, line } = await startClassroom();
    for (const body of [present({ arrivedAt: '08:40' }), { status: 'excused' }]) {
      const reply = await put(body, '2021-06-14', as.admin);
      expect(reply).toMatchObject({ status: 400, body: { code: 'day_before_birth' } });
    }
    expect((await line('2021-06-14')).attendance).toBeNull();
    expect((await put({ status: 'absent' }, '2021-06-15', as.admin)).status).toBe(200);

    await db.updateTable('children').set({ birthDate: '2021-07-15' }).execute();
    await as.admin.delete(`/children/${ids.child}/attendance/2021-06-15`);
    expect((await line('2021-06-15')).attendance).toBeNull();
  });

  test('teachers correct for 7 days, administrators always', async () => {
    const { as, ids, put } = await startClassroom();
    for (const date of ['2025-03-04', '2025-03-05'])
      await put({ status: 'absent' }, date, as.admin);
    expect((await put({ status: 'excused' }, '2025-03-05')).status).toBe(200);
    expect((await put({ status: 'excused' }, '2025-03-04')).body.code).toBe('too_old_to_correct');
    const old = `/children/${ids.child}/attendance/2025-03-04`;
    expect((await as.teacher.delete(old)).status).toBe(403);
    expect((await as.admin.delete(old)).status).toBe(200);
  });
});

describe('taps', () => {
  test('days and times are the institution’s', async () => {
    const { tap, setNow } = await startClassroom({ now: '2025-03-10T20:30:00Z' });
    expect((await tap('checkIn', { date: '2025-03-10' })).body.code).toBe('day_has_ended');
    setNow('2025-03-11T04:40:00Z');
    const { body } = await tap('checkIn', { date: '2025-03-11' });
    expect(body.changed[0].attendance).toMatchObject({ date: '2025-03-11', arrivedAt: '08:40' });
  });

  test('a child may leave and return, and each visit can be corrected or removed', async () => {
    const { as, ids, at, tap, put, line, alerts } = await startClassroom();
    at('08:40');
    await tap('checkIn');
    at('11:00');
    await tap('checkOut', { pickedUpBy: 'Nənə' });
    at('12:30');
    await tap('checkIn');
    expect((await line()).attendance).toMatchObject({
      arrivedAt: '08:40',
      leftAt: null,
      pickedUpBy: null,
    });
    const { body: day } = await put(
      present({ arrivedAt: '08:35', leftAt: '17:10', pickedUpBy: 'Ata' }),
    );
    expect(day.visits).toMatchObject([
      { arrivedAt: '08:35', leftAt: '11:00', pickedUpBy: 'Nənə' },
      { arrivedAt: '12:30', leftAt: '17:10', pickedUpBy: 'Ata' },
    ]);
    const [first, second] = day.visits.map(({ id }) => id);
    expect((await put(present({ visitId: first, leftAt: '13:00' }))).body.code).toBe(
      'visits_overlap',
    );
    expect((await put(present({ visitId: second, arrivedAt: '12:00' }))).body.arrivedAt).toBe(
      '08:35',
    );
    await as.teacher.delete(`/children/${ids.child}/attendance/today?visitId=${first}`);
    expect(await titles(alerts)).toEqual(['Aylin arrived at 12:00', 'Aylin went home at 17:10']);
  });

  test('two teachers tapping at once make one record', async () => {
    const { as, tap, line, alerts } = await startClassroom();
    const replies = await Promise.all(
      [as.teacher, as.coTeacher].map((by) => tap('checkIn', { by, seen: null })),
    );
    expect(replies.map(({ body }) => body.stale.length).sort()).toEqual([0, 1]);
    expect((await line()).attendance.visits).toHaveLength(1);
    expect(await alerts()).toHaveLength(1);
  });

  test('a stale tap, undo or correction never undoes a colleague’s record', async () => {
    const { as, ids, tap, put, line } = await startClassroom();
    const seen = (await tap('checkIn')).body.changed[0].attendance.revision;
    await tap('checkOut', { by: as.coTeacher, pickedUpBy: 'Nənə' });
    const before = await line();
    for (const [kind, old] of [
      ['absent', null],
      ['checkIn', null],
      ['checkOut', seen],
    ]) {
      expect((await tap(kind, { seen: old })).body).toEqual({ changed: [], stale: [ids.child] });
    }
    const undo = await as.teacher.post('/attendance-taps/undo', {
      date: TODAY,
      children: [{ childId: ids.child, seen }],
    });
    expect(undo.body.stale).toEqual([ids.child]);
    expect((await put({ status: 'absent', seen })).status).toBe(409);
    expect(await line()).toEqual(before);
  });

  test('undo restores what was there and takes the alert back', async () => {
    const { as, ids, tap, line, alerts } = await startClassroom();
    const undo = ({ body }) =>
      as.teacher.post('/attendance-taps/undo', {
        date: TODAY,
        children: [{ childId: ids.child, seen: body.changed[0].attendance.revision }],
      });
    await undo(await tap('checkIn'));
    expect((await line()).attendance).toBeNull();
    expect(await alerts()).toEqual([]);
    await tap('excused');
    await undo(await tap('checkIn'));
    expect((await line()).attendance).toMatchObject({ status: 'excused', visits: [] });
    await tap('checkIn');
    await undo(await tap('checkOut', { pickedUpBy: 'Nənə' }));
    expect((await line()).attendance).toMatchObject({ leftAt: null, pickedUpBy: null });
    expect(await titles(alerts)).toEqual(['Aylin arrived at 15:00']);
  });

  test('one child of another group spoils the whole tap', async () => {
    const { as, ids, line } = await startClassroom();
    const children = [ids.child, ids.farChild].map((childId) => ({ childId, seen: null }));
    expect(
      (await as.teacher.post('/attendance-taps', { tap: 'checkIn', date: TODAY, children })).status,
    ).toBe(404);
    expect((await line()).attendance).toBeNull();
  });
});

describe('the roster', () => {
  test('offers a notice only on the day it is for', async () => {
    const { as, ids, at } = await startClassroom();
    const notice = (body) =>
      as.parent.post(`/children/${ids.child}/notes`, { clientId: randomUUID(), ...body });
    const roster = async () => (await as.teacher.get(`/groups/${ids.group}/roster/today`)).body;
    await notice({ kind: 'pickup', date: TODAY, person: 'Baba' });
    at('15:05');
    await notice({ kind: 'pickup', date: TODAY, person: 'Nənə' });
    await notice({
      kind: 'away',
      firstDate: '2025-03-13',
      lastDate: '2025-03-14',
      reason: 'unwell',
    });
    expect((await roster()).children).toMatchObject([
      {
        firstName: 'Aylin',
        pickup: { person: 'Nənə' },
        away: null,
        unreadNotes: 3,
        parents: [{}, {}],
      },
      { firstName: 'Cavid', pickup: null, unreadNotes: 0 },
    ]);
    at('09:00', '2025-03-13');
    await notice({ kind: 'pickup', date: TODAY, person: 'Delivered late' });
    expect((await roster()).children[0]).toMatchObject({
      pickup: null,
      away: { reason: 'unwell' },
    });
  });

  test('knows a closed day, and hides a child who has left the group even on past dates', async () => {
    const { as, ids, db } = await startClassroom();
    const roster = async (date, by = as.teacher) =>
      (await by.get(`/groups/${ids.group}/roster/${date}`)).body;
    expect([(await roster('2025-03-15')).closed, (await roster(TODAY)).closed]).toEqual([
      true,
      false,
    ]);
    await db
      .updateTable('enrolments')
      .set({ status: 'ended', endDate: '2025-03-11' })
      .where('id', '=', ids.childEnrolment)
      .execute();
    expect((await roster('2025-03-11')).children.map(({ id }) => id)).toEqual([ids.classmate]);
    expect((await roster('2025-03-11', as.admin)).children).toHaveLength(2);
  });
});
