import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { setClock } from '../../i18n/clock';
import { dayOf, itemAt, presentSince } from '../../testing/days';
import { renderScreen } from '../../testing/render';
import DayUpdates from '../common/day/DayUpdates';
import AttendanceScreen from './AttendanceScreen';
import CareLogScreen from './CareLogScreen';
import TodayScreen from './TodayScreen';
import WeekSummaryScreen from './WeekSummaryScreen';

const DAY = 'GET /children/:id/days/:date';
const TODAY = '2025-03-12';
const lunch = itemAt('12:15', 'meal', {
  detail: { meal: 'lunch', portion: 'half' },
  compared: 'less',
});
const nap = itemAt('14:30', 'sleep', { detail: { start: '13:00', end: '14:30' } });
const menu = { date: TODAY, meals: [{ meal: 'lunch', items: { az: 'Dovğa' } }] };

const LiveToday = (props) => (
  <>
    <DayUpdates />
    <TodayScreen {...props} />
  </>
);

const renderDay = (describe, { Screen = LiveToday, ...options } = {}) =>
  renderScreen(Screen, {
    replies: { [DAY]: async ({ params }) => dayOf(params, await describe(params)) },
    ...options,
  });

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('it gives the state, a summary and the timeline, and shares them without the notes', async () => {
  const note = itemAt('10:00', 'note', { comment: 'Private', note: { kind: 'text' } });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const call = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderDay(() => ({ ...presentSince('08:40', nap, lunch, note), menu }));

  expect(await screen.findByText('At kindergarten since 08:40')).toBeTruthy();
  expect(screen.getByText(/^Ate about half\. Slept 1\sh 30\smin\.$/)).toBeTruthy();
  expect(screen.getByText('Less than usual · Dovğa')).toBeTruthy();

  press('Share the day');
  const [[{ message }]] = share.mock.calls;
  expect(message).toMatch(
    /^Aylin Əliyeva · Wednesday, 12 March\n[^]*08:40 {2}Arrived\n12:15 {2}Lunch/,
  );
  expect(message).not.toContain('Private');
  press('Call');
  expect(call).toHaveBeenCalledWith('tel:+994125550100');
});

test('a slow reply about one child never shows under another’s name', async () => {
  let answer;
  const slow = new Promise((resolve) => (answer = resolve));
  await renderDay(({ id }) => (id === 'child-1' ? presentSince('08:40') : slow));
  await screen.findByText('At kindergarten since 08:40');

  fireEvent.press(screen.getByRole('radio', { name: 'Nigar' }));
  expect(screen.getByRole('heading', { name: 'Nigar' })).toBeTruthy();
  expect(screen.queryByText(/08:40/)).toBeNull();

  fireEvent.press(screen.getByRole('radio', { name: 'Aylin · here' }));
  await act(async () => answer(presentSince('09:15')));
  await screen.findByRole('radio', { name: 'Nigar · here' });
  expect(screen.queryByText(/09:15/)).toBeNull();
});

test('what arrived while the parent looked elsewhere is above a line', async () => {
  let day = { ...presentSince('08:40'), asOf: '2025-03-12T07:20:00.000Z' };
  const { socket } = await renderDay(({ id }) => (id === 'child-1' ? day : {}));
  await screen.findByText('At kindergarten since 08:40');
  fireEvent.press(screen.getByRole('radio', { name: /^Nigar/ }));

  day = presentSince('08:40', lunch);
  act(() => socket.emit({ type: 'day.changed', childId: 'child-1', date: TODAY }));
  fireEvent.press(screen.getByRole('radio', { name: /^Aylin/ }));
  expect(await screen.findByText('New above since you looked (11:20)')).toBeTruthy();
});

test('an empty today offers the last recorded day, and a swipe moves between days', async () => {
  await renderDay(({ date }) =>
    date === '2025-03-07' ? presentSince('08:55') : { lastRecordedDate: '2025-03-07' },
  );
  await screen.findByText('Not recorded yet');
  press('Last recorded day: 7 March');
  expect(await screen.findByText('No departure was recorded.')).toBeTruthy();

  act(() =>
    fireGestureHandler(getByGestureTestId('day-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: -40 },
      { state: State.END, translationX: -120, translationY: 5 },
    ]),
  );
  expect(await screen.findByText('MONDAY, 10 MARCH')).toBeTruthy();
});

test('left open, it rolls over at the institution’s midnight', async () => {
  await renderDay(({ date }) => (date === TODAY ? presentSince('08:40') : {}));
  await screen.findByText('At kindergarten since 08:40');
  act(() => setClock(`${Date.parse('2025-03-12T20:00:01Z')} 240 Asia/Baku`));
  expect(screen.getByText('THURSDAY, 13 MARCH')).toBeTruthy();
  expect(screen.queryByText('At kindergarten since 08:40')).toBeNull();
  await act(async () => {});
});

test('offline, the day stays and a pick-up notice waits with a clock', async () => {
  const { api, setOffline } = await renderDay(() => presentSince('08:40'));
  await screen.findByText('At kindergarten since 08:40');
  await setOffline(true);
  press('Pick-up');
  fireEvent.changeText(await screen.findByLabelText('Who will come'), 'Sevil');
  press('Send');
  await screen.findAllByText('Waiting to be sent');
  expect(screen.getByText('At kindergarten since 08:40')).toBeTruthy();

  const route = 'POST /children/:id/notes';
  api.replies[route] = ({ body }) => ({ ...body, id: 'note-1', childId: 'child-1' });
  await setOffline(false);
  await waitFor(() => expect(screen.queryByText('Waiting to be sent')).toBeNull());
  expect(api.callsTo(route)).toMatchObject([
    { params: { id: 'child-1' }, body: { kind: 'pickup', date: TODAY, person: 'Sevil' } },
  ]);
});

test('the care log has care entries only, day by day', async () => {
  await renderDay(({ date }) => (date === TODAY ? presentSince('08:40', nap) : {}), {
    Screen: CareLogScreen,
  });
  expect(await screen.findByText('13:00–14:30')).toBeTruthy();
  expect(screen.queryByText('Arrived')).toBeNull();
  press('Previous day');
  expect(await screen.findByText('No care entries for this day')).toBeTruthy();
});

describe('over several days', () => {
  const attendance = { status: 'present', arrivedAt: '08:40', leftAt: '17:30', pickedUpBy: 'Rauf' };
  const blank = { attendance: null, meals: 0, eatenHalves: 0, sleepMinutes: 0 };
  const days = dayOf({ date: TODAY }).week.map((day) => ({ ...day, ...blank }));
  Object.assign(days[0], { status: 'present', attendance, meals: 2, eatenHalves: 3 });

  test('the calendar counts the month and opens a day’s times', async () => {
    const replies = { 'GET /children/:id/months/:month': { days } };
    await renderScreen(AttendanceScreen, { replies });
    expect(await screen.findByText('Not recorded: 2')).toBeTruthy();
    press('Monday, 10 March, Present');
    for (const text of ['08:40', '17:30', 'Rauf']) expect(screen.getByText(text)).toBeTruthy();
  });

  test('the week’s charts can be read aloud', async () => {
    const replies = { 'GET /children/:id/weeks/:date': { days } };
    await renderScreen(WeekSummaryScreen, { replies });
    expect(await screen.findByText('Eaten: 75%')).toBeTruthy();
    expect(screen.getByLabelText('Monday, 10 March: 1½ of 2')).toBeTruthy();
  });
});
