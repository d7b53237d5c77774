import {
  AliasNode,
  ColumnNode,
  IdentifierNode,
  ReferenceNode,
  sql,
  type RawBuilder,
  type SelectionNode,
  type SelectQueryBuilder,
} from 'kysely';
import { isPostgres } from './helpers';
import { prepared } from './prepared';
import type { Db } from './tables/index';

/** Inside JSON, SQLite does not know that a column is `jsonb` or `boolean` unless it is told. */
type Stored<Row> = Partial<Record<keyof Row, 'jsonb' | 'boolean'>>;

function nameOf({ selection }: SelectionNode) {
  if (AliasNode.is(selection) && IdentifierNode.is(selection.alias)) return selection.alias.name;
  if (ReferenceNode.is(selection) && ColumnNode.is(selection.column)) {
    return selection.column.column.name;
  }
  throw new Error('A gathered query has to name each of its columns');
}

function sqliteObject(selections: readonly SelectionNode[], stored: Record<string, unknown>) {
  const pairs = selections.map(nameOf).map((name) => {
    const column = sql.ref(`row.${name}`);
    const asJson =
      stored[name] === 'boolean' ? sql`iif(${column}, 'true', 'false')` : stored[name] && column;
    return sql`${sql.lit(name)}, ${asJson ? sql`json(${asJson})` : column}`;
  });
  return sql`json_object(${sql.join(pairs)})`;
}

export type Nesting = ReturnType<typeof nestingOn>;

function nestingOn(db: Db) {
  type Query<Schema, From extends keyof Schema, Row> = SelectQueryBuilder<Schema, From, Row>;
  const objectOf = (selections: readonly SelectionNode[] = [], stored = {}) =>
    isPostgres(db) ? sql`to_json("row")` : sqliteObject(selections, stored);
  const listOf = (object: RawBuilder<unknown>) =>
    isPostgres(db) ? sql`coalesce(json_agg(${object}), '[]')` : sql`json_group_array(${object})`;
  return {
    /** The query's only row, or null. */
    one<Schema, From extends keyof Schema, Row>(
      query: Query<Schema, From, Row>,
      stored?: Stored<Row>,
    ) {
      const object = objectOf(query.toOperationNode().selections, stored);
      return sql<Row | null>`(select cast(${object} as text) from ${query} as "row")`;
    },
    /** All its rows, in no promised order. */
    all<Schema, From extends keyof Schema, Row>(
      query: Query<Schema, From, Row>,
      stored?: Stored<Row>,
    ) {
      const list = listOf(objectOf(query.toOperationNode().selections, stored));
      return sql<Row[]>`(select cast(${list} as text) from ${query} as "row")`;
    },
  };
}

/**
 * Many queries as one statement, compiled once: one round trip, and one snapshot in which the parts
 * agree with each other. `build` gets markers for its arguments, as with `prepared`.
 */
export function gathered<
  Args extends Record<string, string>,
  Parts extends Record<string, RawBuilder<unknown>>,
>(build: (db: Db, args: Args, nest: Nesting) => Parts) {
  type Result = {
    [Name in keyof Parts]: Parts[Name] extends RawBuilder<infer Part> ? Part : never;
  };
  const read = prepared((db, args: Args) =>
    db.selectNoFrom(
      Object.entries(build(db, args, nestingOn(db))).map(([name, part]) => part.as(name)),
    ),
  );
  return async (db: Db, args: Args) => {
    const [parts = {}] = (await read(db, args)) as Record<string, unknown>[];
    for (const name in parts) parts[name] &&= JSON.parse(parts[name] as string);
    return parts as Result;
  };
}
