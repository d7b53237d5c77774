import { normaliseLogin, readTypedPhone } from './login';

type NewLogin = { login: string } | { problem: 'phone_invalid' | 'login_invalid' };

/** A login for a new account. A mistyped phone is refused, not kept as an odd username. */
export function readLogin(typed: string): NewLogin {
  const phone = readTypedPhone(typed);
  if (phone) return { login: phone };
  if (!/\p{L}/u.test(typed)) return { problem: 'phone_invalid' };
  const login = normaliseLogin(typed);
  return /^[\p{L}\d._@+-]+$/u.test(login) ? { login } : { problem: 'login_invalid' };
}

/** `+994501234567` as it is read aloud: `050 123 45 67`. Other logins stay as they are. */
export const formatLogin = (login: string) =>
  login.replace(/^\+994(\d\d)(\d{3})(\d\d)(\d\d)$/, '0$1 $2 $3 $4');
