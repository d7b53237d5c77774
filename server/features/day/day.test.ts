import { randomUUID } from 'node:crypto';
import { dayStateOf } from '@kp/contract/rules/day';
import { describe, expect, test } from 'vitest';
import { insertMany } from '../../db/helpers';
import { startServer, TODAY } from '../../testing/server';

async function startDay(options?) {
  const server = await startServer(options);
  const { as, ids, context } = server;
  const child = `/children/${ids.child}`;
  async function done(request) {
    const { status, body } = await request;
    expect(status, body?.message).toBe(200);
    return body;
  }
  return {
    ...server,
    done,
    child,
    dayOf: (date = 'today', reader = as.parent) => done(reader.get(`${child}/days/${date}`)),
    attend: (date, record) => done(as.admin.put(`${child}/attendance/${date}`, record)),
    care: (date, time, type, detail, note?) =>
      done(
        (date === TODAY ? as.teacher : as.admin).post('/care-entries', {
          clientId: randomUUID(),
          entries: [
            { childId: ids.child, type, at: context.clock.instantOf(date, time), detail, note },
          ],
        }),
      ),
  };
}

const here = { status: 'present', arrivedAt: '08:40' };

describe('time', () => {
  test('at 20:30 UTC on 10 March, today is 11 March', async () => {
    const { dayOf } = await startDay({ now: '2025-03-10T20:30:00Z' });
    expect((await dayOf()).date).toBe('2025-03-11');
  });

  test('a note at 00:30 in Baku belongs to that day, not to the UTC one', async () => {
    const { as, child, dayOf } = await startDay({ now: '2025-03-10T20:30:00Z' });
    await as.parent.post(`${child}/notes`, { clientId: randomUUID(), text: 'Late' });
    expect((await dayOf('2025-03-10')).timeline).toEqual([]);
    expect((await dayOf('2025-03-11')).timeline).toMatchObject([{ kind: 'note', comment: 'Late' }]);
  });
});

describe('the day', () => {
  test('no record is not an absence, and an empty day offers the last recorded one', async () => {
    const { attend, dayOf } = await startDay();
    expect(await dayOf()).toMatchObject({
      date: TODAY,
      attendance: null,
      closed: null,
      timeline: [],
      menu: null,
      nextEvent: null,
      lastRecordedDate: null,
      unreadCount: 0,
    });
    await attend('2025-03-07', here);
    expect((await dayOf()).lastRecordedDate).toBe('2025-03-07');
  });

  test('going home stands above a nap that ended in the same minute', async () => {
    const { attend, care, dayOf } = await startDay();
    await attend(TODAY, { ...here, leftAt: '14:30', pickedUpBy: 'Sevil' });
    await care(TODAY, '14:30', 'sleep', { start: '13:00', end: '14:30' });
    const kinds = (await dayOf()).timeline.map(({ kind }) => kind);
    expect(kinds).toEqual(['departure', 'sleep', 'arrival']);
  });

  test('records form one timeline, newest first, with authors and comments', async () => {
    const { ids, attend, care, dayOf } = await startDay();
    await attend(TODAY, { ...here, leftAt: '14:50', pickedUpBy: 'Sevil' });
    await care(TODAY, '14:30', 'sleep', { start: '13:00', end: '14:30' });
    await care(TODAY, '08:40', 'mood', { mood: 'happy' }, 'Sang with the group');
    await care(TODAY, '12:15', 'meal', { meal: 'lunch', portion: 'half' });
    await care(TODAY, '11:00', 'toilet', { kind: 'potty' });

    const day = await dayOf();
    expect(day.attendance).toEqual({ ...here, leftAt: '14:50', pickedUpBy: 'Sevil' });
    expect(day.child).toEqual({ id: ids.child, firstName: 'Aylin', lastName: 'Əliyeva' });
    expect(day.timeline).toMatchObject([
      { kind: 'departure', at: '2025-03-12T10:50:00.000Z', pickedUpBy: 'Sevil', author: 'admin' },
      { kind: 'sleep', detail: { start: '13:00', end: '14:30' }, compared: null },
      { kind: 'meal', detail: { meal: 'lunch', portion: 'half' }, edited: false },
      { kind: 'toilet', detail: { kind: 'potty' } },
      { kind: 'mood', comment: 'Sang with the group', author: 'teacher' },
      { kind: 'arrival', at: '2025-03-12T04:40:00.000Z' },
    ]);
  });

  test('a corrected entry says so, and counts as recorded anew', async () => {
    const { as, care, dayOf, done, setNow } = await startDay();
    await care(TODAY, '12:15', 'meal', { meal: 'lunch', portion: 'half' });
    const [{ id, at }] = (await dayOf()).timeline;
    setNow('2025-03-12T11:30:00Z');
    const detail = { meal: 'lunch', portion: 'full' };
    await done(as.coTeacher.put(`/care-entries/${id}`, { type: 'meal', at, detail }));
    expect((await dayOf()).timeline).toMatchObject([
      { detail, edited: true, recordedAt: '2025-03-12T11:30:00.000Z' },
    ]);
  });

  test('a nap timer shows on its own day only', async () => {
    const { db, ids, attend, dayOf, context, setNow } = await startDay();
    await attend(TODAY, here);
    const nap = { id: randomUUID(), childId: ids.child, date: TODAY, start: '13:05' };
    await insertMany(db, 'runningNaps', [
      { ...nap, authorId: ids.teacher, createdAt: context.clock.now() },
    ]);
    expect(dayStateOf(await dayOf(), TODAY)).toEqual({ name: 'asleep', time: '13:05' });
    setNow('2025-03-13T05:00:00Z');
    expect((await dayOf()).timeline).toEqual([]);
  });

  test('sleep and meals are compared once five of the last 14 days are known', async () => {
    const { care, dayOf } = await startDay();
    const usualDay = async (date) => {
      await care(date, '14:30', 'sleep', { start: '13:00', end: '14:30' });
      await care(date, '12:15', 'meal', { meal: 'lunch', portion: 'full' });
    };
    await care(TODAY, '13:40', 'sleep', { start: '13:00', end: '13:40' });
    await care(TODAY, '12:15', 'meal', { meal: 'lunch', portion: 'full' });
    await care(TODAY, '09:00', 'meal', { meal: 'breakfast', portion: 'none' });
    const compared = async () => (await dayOf()).timeline.map((item) => item.compared);

    for (const day of ['02-25', '03-06', '03-07', '03-10', '03-11']) await usualDay(`2025-${day}`);
    expect(await compared()).toEqual([null, null, null]);
    await usualDay('2025-02-26');
    expect(await compared()).toEqual(['less', 'usual', null]);
  });

  test('photos come in batches, and only those tagged with the child', async () => {
    const { db, ids, dayOf } = await startDay();
    const stamps = { createdAt: '2025-03-12T05:00:00.000Z', updatedAt: '2025-03-12T05:00:00.000Z' };
    const albumId = randomUUID();
    await insertMany(db, 'albums', [
      { id: albumId, groupId: ids.group, title: 'Trees', ...stamps },
    ]);
    for (const [publicId, time, type, childId] of [
      ['a', '07:00', 'photo', ids.child],
      ['b', '07:05', 'video', ids.child],
      ['theirs', '07:06', 'photo', ids.classmate],
      ['c', '10:00', 'photo', ids.child],
    ]) {
      const [id, createdAt] = [randomUUID(), `2025-03-12T${time}:00.000Z`];
      const size = { bytes: 1, width: 1, height: 1 };
      await insertMany(db, 'files', [
        { publicId, owner: 'album', type, name: '', ...size, createdAt },
      ]);
      await insertMany(db, 'mediaItems', [
        { id, albumId, publicId, uploadedBy: ids.teacher, createdAt },
      ]);
      await insertMany(db, 'mediaTags', [{ itemId: id, childId, albumId, createdAt }]);
    }
    expect((await dayOf()).timeline).toMatchObject([
      { kind: 'photo', photos: 1, videos: 0, files: [{ publicId: 'c' }] },
      { albumTitle: 'Trees', photos: 1, videos: 1, files: [{ publicId: 'a' }, { publicId: 'b' }] },
    ]);
  });
});

describe('around the day', () => {
  test('it has the branch’s menu, closed days and this child’s next event', async () => {
    const { as, db, ids, dayOf, done } = await startDay();
    const meals = [{ meal: 'lunch', items: { az: 'Dovğa' } }];
    await done(as.admin.put(`/branches/${ids.branch}/menus/${TODAY}`, { meals }));
    await insertMany(db, 'closedDays', [
      { branchId: ids.otherBranch, date: '2025-03-13', reason: { az: 'Təmir' } },
      { branchId: ids.branch, date: '2025-03-20', reason: { az: 'Novruz' } },
    ]);
    for (const [name, branchId, day] of [
      ['Over', ids.branch, 11],
      ['Elsewhere', ids.otherBranch, 13],
      ['Concert', ids.branch, 14],
      ['Later', ids.branch, 18],
    ]) {
      const times = { startsAt: `2025-03-${day}T07:00:00Z`, endsAt: `2025-03-${day}T08:00:00Z` };
      await done(as.admin.post('/events', { branchId, title: { az: name }, ...times }));
    }

    expect(await dayOf()).toMatchObject({
      menu: { meals },
      nextEvent: { title: { az: 'Concert' } },
      nextClosedDay: { date: '2025-03-20', reason: { az: 'Novruz' } },
      branchPhone: '+994125550100',
    });
    expect((await dayOf('2025-03-20')).closed).toEqual({ reason: { az: 'Novruz' } });
    expect((await dayOf('2025-03-15')).closed).toEqual({ reason: {} });
  });

  test('a late month is told to the parent from the 11th, and never to a teacher', async () => {
    const { as, ids, child, dayOf, done, setNow } = await startDay({ now: '2025-03-10T19:59:00Z' });
    await done(as.admin.put(`${child}/charges/2025-03`, { amount: '300' }));
    const payment = { childId: ids.child, periodMonth: '2025-03', amount: '150', method: 'cash' };
    await done(
      as.admin.post('/payments', { ...payment, clientId: randomUUID(), paidAt: '2025-03-05' }),
    );
    expect((await dayOf()).overdue).toBeNull();
    setNow('2025-03-10T20:00:00Z');
    expect((await dayOf()).overdue).toEqual({ month: '2025-03', remainder: '150.00' });
    expect((await dayOf('today', as.teacher)).overdue).toBeNull();
  });

  test('grades and homework are on the day, and what is still to do is coming up', async () => {
    const { as, db, ids, dayOf, done, context } = await startDay();
    const [subjectId, at] = [randomUUID(), context.clock.instantOf(TODAY, '10:00')];
    const names = { name: { az: 'Nitq' }, search: '', sortKey: '' };
    await insertMany(db, 'subjects', [{ id: subjectId, ...names, active: true, createdAt: at }]);
    const grade = { id: randomUUID(), childId: ids.child, subjectId, date: TODAY, value: 5, at };
    await insertMany(db, 'grades', [{ ...grade, authorId: ids.teacher, createdAt: at }]);
    for (const dueDate of ['2025-03-17', '2025-03-11', '2025-03-13']) {
      const task = { groupId: ids.group, title: dueDate, body: 'Draw', dueDate };
      await done(as.teacher.post('/homework', task));
    }

    const { timeline, homeworkDue } = await dayOf();
    expect(timeline.map(({ kind }) => kind)).toEqual(['homework', 'homework', 'homework', 'grade']);
    expect(timeline[3]).toMatchObject({ subject: { az: 'Nitq' }, value: 5, author: 'teacher' });
    expect(homeworkDue.map(({ title }) => title)).toEqual(['2025-03-13', '2025-03-17']);
  });

  test('the newest unread announcement is offered', async () => {
    const { as, ids, dayOf, done, setNow } = await startDay();
    const post = (az) =>
      done(
        as.admin.post('/announcements', {
          scope: 'branch',
          targetId: ids.branch,
          title: { az },
          body: { az },
        }),
      );
    await post('Older');
    setNow('2025-03-12T11:05:00Z');
    const { id } = await post('Newer');
    expect(await dayOf()).toMatchObject({
      unreadAnnouncement: { id, title: { az: 'Newer' } },
      unreadCount: 2,
    });
  });

  test('a week and a month give every day its record and sums', async () => {
    const { as, child, attend, care, done } = await startDay();
    await attend('2025-03-10', { ...here, leftAt: '17:30', pickedUpBy: 'Rauf' });
    await attend('2025-03-11', { status: 'absent' });
    await attend('2025-03-08', here);
    await care('2025-03-10', '09:00', 'meal', { meal: 'breakfast', portion: 'half' });
    await care('2025-03-10', '12:00', 'meal', { meal: 'lunch', portion: 'full' });
    await care('2025-03-10', '11:00', 'sleep', { start: '10:30', end: '11:00' });
    await care('2025-03-10', '14:00', 'sleep', { start: '13:00', end: '14:00' });

    const { days: week } = await done(as.parent.get(`${child}/weeks/today`));
    expect(week.map((day) => day.open)).toEqual([true, true, true, true, true, false, false]);
    expect(week.slice(0, 3)).toMatchObject([
      { attendance: { pickedUpBy: 'Rauf' }, meals: 2, eatenHalves: 3, sleepMinutes: 90 },
      { date: '2025-03-11', status: 'absent', meals: 0 },
      { status: null, attendance: null },
    ]);
    const { days: month } = await done(as.parent.get(`${child}/months/2025-03`));
    expect(month).toHaveLength(31);
    expect(month[7]).toMatchObject({ date: '2025-03-08', open: false, status: 'present' });
  });
});
