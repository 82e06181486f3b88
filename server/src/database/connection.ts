import { CamelCasePlugin, Kysely, PostgresDialect, type KyselyConfig } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { getConnectionOptions, STATEMENT_TIMEOUT_MS } from './connection-options.ts';
import type { DatabaseSchema } from './schema.ts';

/** A connection pool or a transaction. */
export type Database = Kysely<DatabaseSchema>;

export const DEFAULT_POOL_SIZE = 10;

interface PoolOptions {
    poolSize?: number;
    log?: KyselyConfig['log'];
}

const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, text => new Date(text).toISOString());
typeParsers.setTypeParser(pg.types.builtins.DATE, String);
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
typeParsers.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** Rows have camelCase keys, timestamps as ISO strings, dates as `YYYY-MM-DD` and counts as numbers. */
export function connectDatabase(
    databaseUrl: string,
    logger: Logger,
    { poolSize = DEFAULT_POOL_SIZE, log }: PoolOptions = {}
): Database {
    const pool = new pg.Pool({
        ...getConnectionOptions(databaseUrl),
        max: poolSize,
        types: typeParsers,
        // JIT compilation takes longer than any of the API's queries.
        onConnect: client =>
            client.query(`
                set timezone = 'UTC';
                set datestyle = 'ISO';
                set jit = off;
                set statement_timeout = ${STATEMENT_TIMEOUT_MS};
                set idle_in_transaction_session_timeout = ${STATEMENT_TIMEOUT_MS}`),
    });

    // An 'error' event without a listener ends the process. The pool listens to idle clients only.
    const logConnectionError = (error: Error) => logger.warn({ error }, 'Database connection lost');
    pool.on('error', logConnectionError);
    pool.on('acquire', client => client.on('error', logConnectionError));
    pool.on('release', (_error, client) => client.off('error', logConnectionError));

    return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()], log });
}
