import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/render';
import AnnounceScreen from './AnnounceScreen';

test('an administrator posts to everyone in one language', async () => {
  const { api } = await renderScreen(AnnounceScreen, {
    as: 'admin',
    replies: {
      'GET /console/choices': { branches: [], groups: [], courses: [] },
      'POST /announcements': {},
    },
  });
  fireEvent.changeText(screen.getAllByLabelText(/^Title/).at(-1), 'Photo day');
  fireEvent.changeText(screen.getAllByLabelText(/^Text/).at(-1), 'On Friday');
  fireEvent.press(screen.getByText('Post'));
  await screen.findByText('Announcement posted');
  await act(async () => {});
  const [{ body }] = api.callsTo('POST /announcements');
  expect([body.scope, ...Object.values(body.title)]).toEqual(['institution', 'Photo day']);
});
