import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Db } from '../db/tables/index';
import { logFault } from '../platform/log';
import type { Bus, Delivery } from './bus';
import type { Sockets } from './sockets';

export const CHANNEL = 'kindergarten_live';
const RECONNECT_MS = 1000;
/** NOTIFY carries under 8,000 bytes, so a long delivery goes in parts. */
const PART = /.{1,7800}/g;

/** Carries deliveries between server processes by LISTEN and NOTIFY. */
export async function postgresBus(
  db: Db,
  connectionString: string,
  sockets: Sockets,
): Promise<Bus> {
  let listener: pg.Client;
  let closed = false;

  async function listen() {
    let received = '';
    listener = new pg.Client({ connectionString, keepAlive: true });
    listener.on('error', (error) => logFault('live events', error));
    listener.on('end', () => setTimeout(relisten, RECONNECT_MS).unref());
    // The parts of one statement arrive together and in order.
    listener.on('notification', ({ payload = '' }) => {
      const [, partsLeft, part] = payload.split(' ');
      received += part;
      if (partsLeft !== '0') return;
      const deliveries: Delivery[] = JSON.parse(Buffer.from(received, 'base64').toString());
      received = '';
      deliveries.forEach(sockets.deliver);
    });
    await listener.connect();
    await listener.query(`listen ${CHANNEL}`);
  }

  function relisten() {
    if (!closed) listen().then(sockets.reset, (error) => logFault('live events', error));
  }

  await listen();
  return {
    async publish(deliveries) {
      const id = randomUUID();
      const parts = Buffer.from(JSON.stringify(deliveries)).toString('base64').match(PART) ?? [];
      const payloads = parts.map((part, index) => `${id} ${parts.length - index - 1} ${part}`);
      await sql`select pg_notify(${CHANNEL}, "payload")
        from jsonb_array_elements_text(${payloads}::jsonb) as "payload"`.execute(db);
    },
    async close() {
      closed = true;
      await listener.end();
    },
  };
}
