import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect, type SqliteStatement } from 'kysely';
import { jsonParameter } from './values';

const CACHED_STATEMENTS = 500;
const CACHED_SQL_LENGTH = 20_000;
type Row = Record<string, unknown>;

const bindable = (parameters: readonly unknown[]) =>
  parameters.map((value) => (typeof value === 'boolean' ? Number(value) : jsonParameter(value)));

/** Reads `boolean` and `jsonb` columns back as PostgreSQL's driver does. */
function converting(statement: Database.Statement<unknown[], Row>): SqliteStatement {
  const columns = statement.reader ? statement.columns() : [];
  const named = (type: string) =>
    columns.filter((column) => column.type === type).map((column) => column.name);
  const [booleans, documents] = [named('boolean'), named('jsonb')];
  const convert = (row: Row) => {
    for (const name of booleans) if (row[name] !== null) row[name] = row[name] === 1;
    for (const name of documents) if (row[name] !== null) row[name] = JSON.parse(`${row[name]}`);
    return row;
  };
  return {
    reader: statement.reader,
    all: (parameters) => statement.all(bindable(parameters)).map(convert),
    run: (parameters) => statement.run(bindable(parameters)),
    *iterate(parameters) {
      for (const row of statement.iterate(bindable(parameters))) yield convert(row);
    },
  };
}

/** SQLite can roll a schema change back, so a killed migration leaves nothing half done. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

class Dialect extends SqliteDialect {
  override createAdapter() {
    return new TransactionalAdapter();
  }
}

/** `source` is a path, `:memory:`, or the bytes of a database to open in memory. */
export function openSqlite(source: string | Buffer) {
  const file = new Database(source);
  file.pragma('journal_mode = WAL');
  // WAL alone does not sync each commit, and an acknowledged write must survive a power cut.
  file.pragma('synchronous = FULL');
  file.pragma('foreign_keys = ON');
  // Twice the default, since reading random children's days touches many pages.
  file.pragma('cache_size = -32000');

  const statements = new Map<string, SqliteStatement>();
  const prepare = (sql: string): SqliteStatement => {
    // Taking the write lock up front lets a command run beside the server.
    if (sql === 'begin') return prepare('begin immediate');
    // A full disk rolls back by itself; a second rollback would hide the cause.
    if (sql === 'rollback' && !file.inTransaction) return prepare('select 1');
    const cached = statements.get(sql);
    if (cached) return cached;
    if (statements.size >= CACHED_STATEMENTS) statements.clear();
    const statement = converting(file.prepare(sql));
    if (sql.length <= CACHED_SQL_LENGTH) statements.set(sql, statement);
    return statement;
  };
  return { file, dialect: new Dialect({ database: { prepare, close: () => file.close() } }) };
}
