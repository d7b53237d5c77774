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

/** A query that yields one JSON value, and the way from that value to its rows. */
type Part<Result> = { json: RawBuilder<string | null>; revive(parsed: unknown): Result };

function nameOf({ selection }: SelectionNode) {
  if (AliasNode.is(selection) && IdentifierNode.is(selection.alias)) return selection.alias.name;
  if (ReferenceNode.is(selection) && ColumnNode.is(selection.column)) {
    return selection.column.column.name;
  }
  throw new Error('A gathered query has to name each of its columns');
}

export type Nesting = ReturnType<typeof nestingOn>;

function nestingOn(db: Db) {
  type Query<Schema, From extends keyof Schema, Row> = SelectQueryBuilder<Schema, From, Row>;
  const postgres = isPostgres(db);

  // A row travels as an array: writing and parsing its keys would cost more than finding it.
  function packing<Row>(selections: readonly SelectionNode[] = [], stored: Stored<Row> = {}) {
    const names = selections.map(nameOf);
    const columns = names.map((name) => {
      const column = sql.ref(`row.${name}`);
      const kind = !postgres && stored[name as keyof Row];
      if (kind === 'boolean') return sql`json(iif(${column}, 'true', 'false'))`;
      return kind ? sql`json(${column})` : column;
    });
    const blank = Object.fromEntries(names.map((name) => [name, null as unknown]));
    return {
      packed: sql`${sql.raw(postgres ? 'json_build_array' : 'json_array')}(${sql.join(columns)})`,
      unpack(values: unknown) {
        const row = { ...blank };
        names.forEach((name, index) => (row[name] = (values as unknown[])[index]));
        return row as Row;
      },
    };
  }

  const textOf = (value: RawBuilder<unknown>, query: object) =>
    sql<string | null>`(select cast(${value} as text) from ${query} as "row")`;

  return {
    /** The query's only row, or null. */
    one<Schema, From extends keyof Schema, Row>(
      query: Query<Schema, From, Row>,
      stored?: Stored<Row>,
    ): Part<Row | null> {
      const { packed, unpack } = packing(query.toOperationNode().selections, stored);
      return { json: textOf(packed, query), revive: (row) => (row ? unpack(row) : null) };
    },
    /** All its rows, in no promised order. */
    all<Schema, From extends keyof Schema, Row>(
      query: Query<Schema, From, Row>,
      stored?: Stored<Row>,
    ): Part<Row[]> {
      const { packed, unpack } = packing(query.toOperationNode().selections, stored);
      const list = sql`${sql.raw(postgres ? 'json_agg' : 'json_group_array')}(${packed})`;
      return { json: textOf(list, query), revive: (rows) => ((rows ?? []) as []).map(unpack) };
    },
  };
}

/**
 * Many queries as one statement, compiled once: one round trip, and one snapshot in which the parts
 * agree with each other. `build` gets markers for its arguments, as with `prepared`.
 */
export function gathered<
  Args extends Record<string, string>,
  Parts extends Record<string, Part<unknown>>,
>(build: (db: Db, args: Args, nest: Nesting) => Parts) {
  let parts: [name: string, part: Part<unknown>][] = [];
  let blank: Record<string, unknown> = {};
  const read = prepared((db, args: Args) => {
    parts = Object.entries(build(db, args, nestingOn(db)));
    blank = Object.fromEntries(parts.map(([name]) => [name, null]));
    const values = parts.map(([, { json }]) => sql`coalesce(${json}, 'null')`);
    return db.selectNoFrom(sql<string>`concat_ws(',', ${sql.join(values)})`.as('values'));
  });
  return async (db: Db, args: Args) => {
    const [row] = await read(db, args);
    const values: unknown[] = JSON.parse(`[${row?.values}]`);
    const result = { ...blank };
    parts.forEach(([name, part], index) => (result[name] = part.revive(values[index])));
    return result as { [Name in keyof Parts]: ReturnType<Parts[Name]['revive']> };
  };
}
