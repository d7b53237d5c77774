import { screen } from '@testing-library/react-native';
import { statement } from '../../testing/payments';
import { renderScreen } from '../../testing/render';
import PaymentsScreen from './PaymentsScreen';

test('a parent reads a part-paid month in Azerbaijani, with nothing to edit', async () => {
  await renderScreen(PaymentsScreen, {
    language: 'az',
    replies: { 'GET /children/:id/payments': statement },
  });
  for (const text of [
    'Mart 2025',
    'Qismən',
    'Vaxtı keçib',
    '5 mart 2025 · Nağd',
    '2025 üzrə cəmi',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByRole('button', { name: /ləğv|qeyd et/ })).toBeNull();
});
