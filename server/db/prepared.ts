import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './tables/index';

const SLOT = '\0slot:';

/**
 * Builds and compiles a hot query once. `build` gets markers in place of its arguments, so it
 * may pass them to the query as text values but must not look at them.
 */
export function prepared<Args extends Record<string, string>, Row>(
  build: (db: Db, args: Args) => Compilable<Row>,
) {
  // A process talks to one kind of engine, so one compiled form serves every handle.
  let compiled: { query: CompiledQuery<Row>; slots: (string | null)[] } | undefined;
  return async (db: Db, args: Args): Promise<Row[]> => {
    if (!compiled) {
      const markers = new Proxy({} as Args, { get: (_, name) => SLOT + String(name) });
      const query = build(db, markers).compile();
      const slots = query.parameters.map((value) =>
        typeof value === 'string' && value.startsWith(SLOT) ? value.slice(SLOT.length) : null,
      );
      compiled = { query, slots };
    }
    const { query, slots } = compiled;
    const parameters = slots.map((slot, index) => (slot ? args[slot] : query.parameters[index]));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
