import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../testing/render';
import GroupCareScreen from './GroupCareScreen';
import GroupNapScreen from './GroupNapScreen';
import GroupsScreen from './GroupsScreen';
import RosterUpdates from './roster/RosterUpdates';

const TODAY = '2025-03-12';
const ROSTER = 'GET /groups/:id/roster/:date';
const visit = { id: 'visit', arrivedAt: '08:40', leftAt: null, pickedUpBy: null };
const here = { ...visit, status: 'present', revision: 'first', visits: [visit] };

const child = (firstName, more?) => ({
  id: firstName,
  firstName,
  lastName: 'Əliyeva',
  photoId: null,
  allergies: '',
  parents: [{ name: 'Leyla Əliyeva', relation: 'mother' }],
  attendance: here,
  nap: null,
  entries: [],
  away: null,
  pickup: null,
  unreadNotes: 0,
  ...more,
});
const rosterOf = (...children) => ({
  id: 'group-1',
  name: 'Ulduzlar',
  date: TODAY,
  closed: false,
  meals: [],
  children,
});
const open = (Screen, roster, replies = {}, params = {}) =>
  renderScreen(Screen, {
    as: 'teacher',
    params: { groupId: 'group-1', ...params },
    replies: { [ROSTER]: roster, 'GET /notifications/unread': { unreadCount: 0 }, ...replies },
  });

test('the roster shows notices, names what a tap saw, and tells of a colleague’s record', async () => {
  const roster = rosterOf(
    child('Aylin', { attendance: null, allergies: 'Nuts', unreadNotes: 2 }),
    child('Nigar', { attendance: null, away: { reason: 'unwell' } }),
  );
  const { api, setOffline } = await open(GroupsScreen, roster, {
    'POST /attendance-taps': { changed: [], stale: ['Aylin'] },
  });
  for (const text of [
    'Here: 0 of 2',
    'Nuts',
    'There is a new note',
    'Parent: Unwell',
    'Check in everyone expected (1)',
  ]) {
    expect(await screen.findByText(text)).toBeTruthy();
  }
  fireEvent.press(screen.getByLabelText('Check in: Aylin Əliyeva'));
  expect(await screen.findByText('A colleague has already recorded this: Aylin')).toBeTruthy();
  expect(api.callsTo('POST /attendance-taps')[0].body).toEqual({
    date: TODAY,
    tap: 'checkIn',
    children: [{ childId: 'Aylin', seen: null }],
  });
  await setOffline(true);
  expect(screen.getByLabelText('Excuse: Nigar Əliyeva')).toBeDisabled();
});

test('a colleague’s save for a whole group costs one refresh', async () => {
  const Live = (props) => (
    <>
      <RosterUpdates />
      <GroupsScreen {...props} />
    </>
  );
  const { api, socket } = await open(Live, rosterOf(child('Aylin'), child('Nigar')));
  await screen.findByText('Here: 2 of 2');
  const before = api.callsTo(ROSTER).length;
  act(() =>
    ['Aylin', 'Nigar'].forEach((childId) =>
      socket.emit({ type: 'day.changed', childId, date: TODAY }),
    ),
  );
  await waitFor(() => expect(api.callsTo(ROSTER)).toHaveLength(before + 1));
});

test('a round keeps its choices while offline, then saves everyone and the exception', async () => {
  const { api, setOffline } = await open(
    GroupCareScreen,
    rosterOf(child('Aylin'), child('Nigar')),
    { 'POST /care-entries': { id: 'entry', items: [] } },
    { type: 'mood' },
  );
  fireEvent.press((await screen.findAllByLabelText('Happy'))[0]);
  fireEvent.press(screen.getAllByLabelText('Sad')[2]);
  await setOffline(true);
  expect(screen.getByLabelText('Save for 2 children')).toBeDisabled();
  await setOffline(false);
  await act(async () => fireEvent.press(screen.getByLabelText('Save for 2 children')));
  await screen.findByText('Saved for 2 children');
  expect(api.callsTo('POST /care-entries')[0].body.entries).toMatchObject([
    { childId: 'Aylin', detail: { mood: 'happy' } },
    { childId: 'Nigar', detail: { mood: 'sad' } },
  ]);
});

test('yesterday’s forgotten timer asks for its real end, on its own day', async () => {
  const nap = { id: 'timer', date: '2025-03-11', start: '13:00' };
  const { api } = await open(GroupNapScreen, rosterOf(child('Aylin', { nap })), {
    'POST /care-entries': { id: 'entry', items: [] },
  });
  fireEvent.press(await screen.findByLabelText('Set the end: Aylin Əliyeva'));
  fireEvent.changeText(screen.getByLabelText('Woke at'), '14.30');
  fireEvent.press(screen.getByLabelText('Save'));
  await screen.findByText('Saved');
  expect(api.callsTo('POST /care-entries')[0].body.entries).toMatchObject([
    {
      at: '2025-03-11T10:30:00.000Z',
      detail: { start: '13:00', end: '14:30' },
      replaces: ['timer'],
    },
  ]);
});
