import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/render';
import AnnounceToGroupScreen from './AnnounceToGroupScreen';

test('a teacher’s only group is chosen already, and an empty announcement is not sent', async () => {
  const { api } = await renderScreen(AnnounceToGroupScreen, { as: 'teacher' });
  expect(screen.getByLabelText('Group: Ulduzlar')).toBeTruthy();
  fireEvent.press(screen.getByText('Post'));
  expect(await screen.findAllByText('Fill this in at least one language.')).toHaveLength(2);
  expect(api.callsTo('POST /announcements')).toEqual([]);
});
