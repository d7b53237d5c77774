import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { march, statement, sums } from '../../../testing/payments';
import { refuse, renderScreen } from '../../../testing/render';
import ChargesScreen from './ChargesScreen';
import ChildPaymentsScreen from './ChildPaymentsScreen';

const childId = '0195a000-0000-7000-8000-000000000001';
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('the form offers the remainder, asks what an uncharged month was due, and retries as the same payment', async () => {
  const { api } = await renderScreen(ChildPaymentsScreen, {
    as: 'admin',
    params: { childId },
    replies: { 'GET /children/:id/payments': statement, 'POST /payments': refuse('internal') },
  });
  await screen.findByText('March 2025');
  press('Record a payment');
  expect(screen.getByDisplayValue(/^200/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Amount due')).toBeNull();

  press('Previous month');
  expect(screen.queryByDisplayValue(/^200/)).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Amount paid'), '150,5');
  press('Save');
  await screen.findByText('Fill this in.');
  fireEvent.changeText(screen.getByLabelText('Amount due'), '280');
  for (const count of [1, 2]) {
    press('Save');
    await waitFor(() => expect(api.callsTo('POST /payments')).toHaveLength(count));
    await screen.findByText(/went wrong/);
  }
  const [first, second] = api.callsTo('POST /payments');
  expect(first.body).toMatchObject({
    periodMonth: '2025-02',
    amount: '150.50',
    due: '280.00',
    paidAt: '2025-03-12',
  });
  expect(second.body).toEqual(first.body);
});

test('the month’s list shows who owes and opens the child', async () => {
  const { navigations } = await renderScreen(ChargesScreen, {
    as: 'admin',
    replies: {
      'GET /console/choices': { branches: [], groups: [], courses: [] },
      'GET /charges': {
        items: [{ ...march, id: childId, name: 'Aylin Əliyeva', birthDate: '2021-06-15' }],
        nextCursor: null,
      },
      'GET /charges/totals': { ...sums, unpaidCount: 1 },
    },
  });
  expect(await screen.findByText('1 child has not paid in full')).toBeOnTheScreen();
  expect(await screen.findByText(/15\.06\.2021/)).toBeOnTheScreen();
  fireEvent.press(await screen.findByText('Aylin Əliyeva'));
  expect(navigations).toMatchObject([{ name: 'ChildPayments', params: { childId } }]);
});
