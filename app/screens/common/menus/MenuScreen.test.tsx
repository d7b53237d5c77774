import { datesFrom } from '@kp/contract/rules/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../testing/render';
import MenuScreen from './MenuScreen';

test('the menu opens on today, falls back to Azerbaijani and has a tab for each weekday', async () => {
  const meals = [
    { meal: 'lunch', items: { az: 'Plov', ru: 'Плов' } },
    { meal: 'snack', items: { az: 'Qutab', en: 'Flatbread' } },
  ];
  const days = datesFrom('2025-03-10', 7).map((date, weekday) => ({
    date,
    open: weekday < 4,
    meals: weekday === 2 ? meals : [],
  }));
  await renderScreen(MenuScreen, {
    language: 'ru',
    replies: { 'GET /branches/:id/menu-weeks/:date': { days } },
  });
  expect(await screen.findByText('Плов')).toBeOnTheScreen();
  expect(screen.getByText('Qutab')).toBeOnTheScreen();
  expect(screen.getAllByRole('tab')).toHaveLength(5);
  fireEvent.press(screen.getByRole('tab', { name: 'Пт' }));
  expect(screen.getByText('В этот день сад закрыт')).toBeOnTheScreen();
});
