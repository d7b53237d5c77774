import {
  OperationNodeTransformer,
  type Compilable,
  type CompiledQuery,
  type KyselyPlugin,
  type ValueNode,
} from 'kysely';
import type { Db } from './tables/index';

const SLOT = '\0slot:';

const slotOf = (value: unknown) =>
  typeof value === 'string' && value.startsWith(SLOT) ? value.slice(SLOT.length) : null;

// SQLite plans a statement again at every run when a bound value could match a partial index.
class ConstantsInPlace extends OperationNodeTransformer {
  protected override transformValue(node: ValueNode): ValueNode {
    return slotOf(node.value) ? node : { ...node, immediate: true };
  }
}
const constantsInPlace: KyselyPlugin = {
  transformQuery: ({ node }) => new ConstantsInPlace().transformNode(node),
  transformResult: async ({ result }) => result,
};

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
      const query = build(db.withPlugin(constantsInPlace), markers).compile();
      compiled = { query, slots: query.parameters.map(slotOf) };
    }
    const { query, slots } = compiled;
    const parameters = slots.map((slot, index) => (slot ? args[slot] : query.parameters[index]));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
