import { isPostgresUrl } from '../db/postgres';
import type { Db } from '../db/tables/index';
import type { Clock } from '../platform/clock';
import type { Settings } from '../platform/settings';
import type { Bus } from './bus';
import { postgresBus } from './postgresBus';
import { createSockets, type Sockets } from './sockets';

/** What one running server is made of. */
export type Context = { db: Db; clock: Clock; settings: Settings; sockets: Sockets; bus: Bus };

export async function createContext(db: Db, clock: Clock, settings: Settings): Promise<Context> {
  const sockets = createSockets();
  const bus: Bus = isPostgresUrl(settings.databaseUrl)
    ? await postgresBus(db, settings.databaseUrl, sockets)
    : { publish: (deliveries) => deliveries.forEach(sockets.deliver), close() {} };
  return { db, clock, settings, sockets, bus };
}

export async function closeContext({ db, bus }: Context) {
  await bus.close();
  await db.destroy();
}
