import { nameColumns, newId } from '../db/values';
import type { Context } from '../live/context';
import { hashPassword, randomPassword } from '../platform/passwords';
import { readSettings } from '../platform/settings';
import { openData } from './data';
import { listen } from './listen';

async function createFirstAdmin({ db, clock }: Context) {
  if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) return;
  const password = randomPassword();
  const created = await db
    .insertInto('users')
    .values({
      id: newId(),
      role: 'admin',
      login: 'admin',
      displayName: 'Administrator',
      passwordHash: await hashPassword(password),
      mustChangePassword: true,
      status: 'active',
      language: 'az',
      allBranches: true,
      createdAt: clock.now(),
      ...nameColumns('Administrator', 'admin'),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (created) console.log(`Login: admin\nTemporary password: ${password}`);
}

export async function serve() {
  const context = await openData(readSettings('live'));
  // The password is shown once, so it waits until the port is known to be free.
  const address = await listen(context);
  await createFirstAdmin(context);
  console.log(`Kindergarten Parent is running at ${address}`);
}
