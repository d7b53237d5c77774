import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { currentUser } from '../../stores/session';
import { refuse, renderScreen, tokensOf, USERS } from '../../testing/render';
import SignInScreen from './SignInScreen';

const signIn = () => fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

test('a wrong pair keeps what was typed, and the right one keeps the tokens in the secure store', async () => {
  const replies = {
    'POST /auth/login': ({ body }) =>
      body.password === 'right' ? tokensOf(USERS.parent) : refuse('wrong_credentials'),
  };
  const { api } = await renderScreen(SignInScreen, { as: 'guest', replies });

  signIn();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(api.callsTo('POST /auth/login')).toEqual([]);

  fireEvent.changeText(screen.getByLabelText('Login'), '050 123 45 67');
  fireEvent.changeText(screen.getByLabelText('Password'), 'wrong');
  signIn();
  expect(await screen.findByText('The login or password is wrong.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('050 123 45 67')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Password'), 'right');
  signIn();
  await waitFor(() => expect(currentUser()?.id).toBe('parent-1'));
  expect(await SecureStore.getItemAsync('credentials')).toContain('refresh-1');
});

test('"Forgot?" points to the administration', async () => {
  const { navigations } = await renderScreen(SignInScreen, { as: 'guest' });
  fireEvent.press(screen.getByRole('button', { name: 'Forgot?' }));
  fireEvent.press(screen.getByRole('button', { name: 'See contacts' }));
  expect(navigations).toMatchObject([{ name: 'Contacts' }]);
});
