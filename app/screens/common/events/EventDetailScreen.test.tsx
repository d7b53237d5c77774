import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../testing/render';
import EventDetailScreen from './EventDetailScreen';

test('an event that runs past midnight in Baku names both days', async () => {
  const event = {
    id: 'event-1',
    title: { az: 'Düşərgə' },
    branchName: { az: 'Nərimanov' },
    groupNames: [],
    place: 'Həyət',
    startsAt: '2025-03-14T14:00:00.000Z',
    endsAt: '2025-03-14T21:00:00.000Z',
  };
  await renderScreen(EventDetailScreen, {
    params: { eventId: event.id },
    replies: { 'GET /events/:id': event },
  });
  for (const text of ['Düşərgə', '14 March, 18:00 – 15 March, 01:00', 'Həyət', 'All groups']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});
