import { PostgresDialect, PostgresQueryCompiler } from 'kysely';
import pg from 'pg';
import { jsonParameter } from './values';

// Counts and sums of qəpik stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

class Compiler extends PostgresQueryCompiler {
  protected override addParameter(parameter: unknown) {
    super.addParameter(jsonParameter(parameter));
  }
}

class Dialect extends PostgresDialect {
  override createQueryCompiler() {
    return new Compiler();
  }
}

export function openPostgres(connectionString: string) {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // A broken connection fails its own query and leaves the pool. Unheard, it would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  return new Dialect({ pool });
}

export const isPostgresUrl = (url: string) => /^postgres(ql)?:\/\//.test(url);
