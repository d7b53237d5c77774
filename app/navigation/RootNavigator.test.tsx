import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Providers from '../Providers';
import { startApp, tokensOf, USERS } from '../testing/render';
import { screensFor } from './area';
import { AREAS } from './areas';
import { pathOfUrl, wantPath } from './links';
import RootNavigator from './RootNavigator';

async function press(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function launch(path, options) {
  await startApp({ as: 'guest', ...options });
  wantPath(path);
  render(<RootNavigator />, { wrapper: Providers });
  await act(async () => {});
}

beforeEach(() => {
  jest.useFakeTimers();
  global.WebSocket = class {
    close() {}
  };
});

test('a first launch goes from the language to Welcome to the guest’s tabs', async () => {
  await launch('/');
  await press('radio', 'Русский');
  await press('button', 'Продолжить');
  await press('button', 'Смотреть как гость');
  expect(await screen.findByRole('tab', { name: 'Филиалы', selected: true })).toBeOnTheScreen();
});

test('a link that needs an account opens after sign-in and the new password', async () => {
  const replies = {
    'POST /auth/login': tokensOf({ ...USERS.parent, mustChangePassword: true }),
    'POST /auth/refresh': tokensOf({ ...USERS.parent, mustChangePassword: true }),
    'POST /auth/change-password': tokensOf(USERS.parent, 2),
  };
  await launch(pathOfUrl('kindergarten://account'), { replies });
  fireEvent.changeText(screen.getByLabelText('Login'), 'parent');
  fireEvent.changeText(screen.getByLabelText('Password'), 'issued');
  await press('button', 'Sign in');
  fireEvent.changeText(await screen.findByLabelText('New password'), 'my own password');
  await press('button', 'Save password');
  expect(await screen.findByRole('tab', { name: 'Account', selected: true })).toBeOnTheScreen();
  expect(await screen.findByText('Leyla Əliyeva')).toBeOnTheScreen();
});

test.each(['parent', 'teacher', 'admin'])(
  'every tile and address of the %s leads to one screen',
  (role) => {
    const screens = screensFor(AREAS, role);
    const names = screens.map(({ name }) => name);
    const paths = screens.map(({ path }) => path.replace(/:\w+/g, ':'));
    const tiles = AREAS.flatMap((area) => area.tiles ?? []).filter(({ roles }) =>
      roles.includes(role),
    );
    expect(names).toEqual([...new Set(names)]);
    expect(paths).toEqual([...new Set(paths)]);
    expect(names).toEqual(expect.arrayContaining(tiles.map((tile) => tile.screen)));
  },
);
