import { normaliseLogin } from '@kp/contract/rules/login';
import { openDatabase } from '../db/open';
import { transact } from '../live/change';
import { closeContext, createContext } from '../live/context';
import { createClock } from '../platform/clock';
import { OperatorError } from '../platform/errors';
import { hashPassword, randomPassword } from '../platform/passwords';
import { readSettings } from '../platform/settings';
import { requireStoredData } from './data';

export async function resetPassword(login: string) {
  const settings = readSettings('live');
  requireStoredData(settings);
  const password = randomPassword();
  const passwordHash = await hashPassword(password);
  const db = await openDatabase(settings.databaseUrl);
  const context = await createContext(db, createClock(settings.timeZone), settings);
  const { status } = await transact(context, async (change) => {
    const user = await change.db
      .updateTable('users')
      .set({ passwordHash, mustChangePassword: true })
      .where('login', '=', normaliseLogin(login))
      .returning(['id', 'status'])
      .executeTakeFirstOrThrow(() => new OperatorError(`No account has the login "${login}".`));
    await change.endSignIns(user.id);
    return user;
  }).finally(() => closeContext(context));
  console.log(`Temporary password: ${password}`);
  if (status === 'disabled')
    console.log('The account is disabled. An administrator can enable it.');
}
