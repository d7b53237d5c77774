import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useAlerts } from '../../../services/push';
import { chosenChild } from '../../../stores/chosenChild';
import { NOW, refuse, renderScreen } from '../../../testing/render';
import AnnouncementListScreen from '../AnnouncementListScreen';
import AnnouncementScreen from '../AnnouncementScreen';
import InboxScreen from '../InboxScreen';
import AlertSettings from './AlertSettings';

const READ = 'POST /notifications/read';
const TEXT = { title: { az: 'İclas', ru: 'Собрание' }, body: { az: 'Cümə günü' } };
const ANNOUNCEMENT = {
  ...TEXT,
  id: 'a',
  scope: 'institution',
  targetName: {},
  createdAt: NOW,
  authorName: 'Rəna',
  reach: null,
};

test.each([
  ['day:2025-03-11', 'Today', { date: '2025-03-11' }],
  ['album:a', 'Album', { albumId: 'a' }],
  ['conversation:a', 'Conversation', { conversationId: 'a' }],
  ['announcement:a', 'Announcement', { announcementId: 'a' }],
  ['event:a', 'EventDetail', { eventId: 'a' }],
  ['homework:a', 'HomeworkDetail', { homeworkId: 'a' }],
  ['subject:a', 'SubjectGrades', { subjectId: 'a' }],
  ['notes', 'Notes', { childId: 'child-2' }],
  ['payments', 'Payments', undefined],
])('%s opens %s for its own child, and is read', async (targetRef, name, params) => {
  const item = {
    ...TEXT,
    id: 'item-1',
    kind: 'reminder',
    childId: 'child-2',
    targetRef,
    createdAt: NOW,
    readAt: null,
  };
  const { api, navigations } = await renderScreen(InboxScreen, {
    replies: {
      'GET /notifications': { items: [item], nextCursor: null },
      'GET /notifications/unread': { unreadCount: 1 },
      [READ]: { unreadCount: 0 },
    },
  });
  fireEvent.press(await screen.findByText('İclas'));
  expect(navigations).toEqual([{ name, params }]);
  expect(chosenChild().id).toBe('child-2');
  await waitFor(() => expect(api.callsTo(READ)).toMatchObject([{ body: { id: 'item-1' } }]));
});

test('Settings shows the banner while permission is denied, and a refused switch goes back', async () => {
  useAlerts.setState({ allowed: false });
  await renderScreen(AlertSettings, {
    as: 'teacher',
    replies: {
      'GET /me/alerts': { note: true, message: true },
      'PATCH /me/alerts': refuse('disk_full'),
    },
  });
  expect(screen.getByText('Notifications are off on this device')).toBeTruthy();
  fireEvent.press(await screen.findByRole('switch', { name: /Notes/ }));
  await screen.findByText(/disk is full/);
  await waitFor(() => expect(screen.getByRole('switch', { name: /Notes/ })).toBeChecked());
  act(() => useAlerts.setState({ allowed: true }));
  expect(screen.queryByText('Notifications are off on this device')).toBeNull();
});

test('an announcement falls back to Azerbaijani text by text, and opening it reads it', async () => {
  const { api } = await renderScreen(AnnouncementScreen, {
    language: 'ru',
    params: { announcementId: 'a' },
    replies: { 'GET /announcements/:id': ANNOUNCEMENT, [READ]: { unreadCount: 0 } },
  });
  await screen.findByText('Собрание');
  expect(screen.getByText('Cümə günü')).toBeTruthy();
  await waitFor(() =>
    expect(api.callsTo(READ)).toMatchObject([{ body: { targetRef: 'announcement:a' } }]),
  );
});

test('staff see an announcement’s reach, and can add one', async () => {
  const items = [{ ...ANNOUNCEMENT, reach: { sent: 20, read: 12 } }];
  const { navigations } = await renderScreen(AnnouncementListScreen, {
    as: 'teacher',
    replies: { 'GET /announcements': { items, nextCursor: null } },
  });
  await screen.findByText('Read by 12 of 20');
  fireEvent.press(screen.getByText('New announcement'));
  expect(navigations).toMatchObject([{ name: 'AnnounceToGroup' }]);
});
