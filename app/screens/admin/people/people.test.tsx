import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { printAsync } from 'expo-print';
import { refuse, renderScreen } from '../../../testing/render';
import RosterImportScreen from '../rosterImport/RosterImportScreen';
import AccountsScreen from './AccountsScreen';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const choices = {
  branches: [
    { id: '0195a000-0000-7000-8000-000000000001', name: { az: 'Nərimanov' }, active: true },
  ],
  teachers: [],
  groups: [],
  courses: [],
};
async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('a taken login keeps the form, and a new account’s slip prints with its name as text', async () => {
  const replies = {
    'GET /console/choices': choices,
    'GET /users': { items: [], nextCursor: null },
    'POST /users': ({ body }) =>
      body.login === 'taken'
        ? refuse('login_taken')
        : { ...body, temporaryPassword: 'abcd2345efgh' },
  };
  await renderScreen(AccountsScreen, { as: 'admin', replies });
  await screen.findByText('No such accounts yet');
  await press('Add an account');
  fireEvent.changeText(screen.getByLabelText('Full name'), 'Lalə <b>');
  fireEvent.changeText(screen.getByLabelText('Login'), 'taken');
  await press('Save');
  expect(await screen.findByText(/An account with this login exists/)).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Login'), '(050) 123-45-67');
  await press('Save');
  expect(await screen.findByText('abcd2345efgh')).toBeOnTheScreen();
  await press('Print');
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  expect(printAsync.mock.calls[0][0].html).toMatch(
    /Lalə &#60;b&#62;.*050 123 45 67.*abcd2345efgh/s,
  );
});

test('a picked file’s problems are listed by row and column, with no way to import it', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///roster.csv', name: 'roster.csv', size: 90 }],
  });
  const replies = {
    'GET /console/choices': choices,
    'GET /roster-import': { state: 'none', progress: 0 },
    'POST /roster-import/preview': {
      counts: { children: 1, known: 0, parents: 0, links: 0, enrolments: 0 },
      problems: [{ row: 3, column: 'Date of birth', code: 'required', message: 'Fill this in.' }],
      warnings: [],
      newGroups: [],
      children: [],
    },
  };
  await renderScreen(RosterImportScreen, { as: 'admin', replies });
  await press('Choose a file');
  expect(await screen.findByText('Row 3 · Date of birth')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
});
