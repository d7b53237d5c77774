import { expect, test } from 'vitest';
import { inBaku, startClassroom } from '../testing/classroom';
import { TODAY } from '../testing/server';
import { daysDemo } from './days';

/** The generator over the test school's two classmates. */
async function generatedRoom() {
  const room = await startClassroom();
  const { context, ids } = room;
  const planned = (name, more) => ({
    id: ids[name],
    enrolmentId: ids[`${name}Enrolment`],
    teacherIds: [ids.teacher],
    parentName: 'Leyla',
    ...more,
  });
  const children = [
    planned('child', { parentLogin: 'parent' }),
    planned('classmate', { parentLogin: 'parent2', keepTodayEmpty: true }),
  ];
  let after = '';
  async function fillUntil(until) {
    await daysDemo.topUp({ ...context, children, size: { seed: 1 }, today: TODAY }, [
      { date: TODAY, after, until },
    ]);
    after = until;
    return room.line();
  }
  return { ...room, fillUntil };
}

const told = ({ attendance, entries, nap }) => ({
  times: [attendance.arrivedAt, attendance.leftAt],
  entries: entries.map(({ at, detail }) => ({ at, detail })),
  nap,
});

test('a day is filled up to the minute, and ends alike in steps or at once', async () => {
  const [stepwise, atOnce] = [await generatedRoom(), await generatedRoom()];
  expect((await stepwise.fillUntil('07:30')).attendance).toBeNull();
  const afternoon = await stepwise.fillUntil('13:45');
  expect(afternoon).toMatchObject({ attendance: { leftAt: null }, nap: { date: TODAY } });
  expect(afternoon.entries.at(-1).at < inBaku('13:45')).toBe(true);
  await stepwise.fillUntil('14:00');
  const shapeOf = (line) => [
    line.attendance.visits.length,
    line.nap,
    line.entries.slice(0, 8).map(({ type }) => type),
  ];
  const evening = await stepwise.fillUntil('24:00');
  expect(shapeOf(evening)).toEqual(shapeOf(await atOnce.fillUntil('24:00')));
  expect(evening.attendance.leftAt).toMatch(/^17:/);
  expect(await stepwise.line('today', stepwise.ids.classmate)).toMatchObject({
    attendance: null,
    entries: [],
  });
});

test('a top-up leaves alone what a person recorded or removed', async () => {
  const { as, fillUntil, put, record } = await generatedRoom();
  const { nap } = await fillUntil('13:45');
  await as.teacher.delete(`/naps/${nap.id}`);
  await put({ status: 'present', arrivedAt: '07:55' });
  const snack = { type: 'meal', detail: { meal: 'snack', portion: 'none' } };
  await record(snack);
  const day = told(await fillUntil('24:00'));
  expect(day).toMatchObject({ times: ['07:55', null], nap: null });
  expect(day.entries.filter(({ detail }) => detail.start || detail.meal === 'snack')).toMatchObject(
    [{ detail: snack.detail }],
  );
});
