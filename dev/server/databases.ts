import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import pg from 'pg';

const DEFAULT_SERVER_URL = 'postgres://postgres:postgres@localhost:5432/postgres';
const ENV_FILE_URL = new URL('../../.env', import.meta.url);
const OWNERSHIP_COMMENT = 'Created by Nookwell development tools';
const CONNECT_TIMEOUT_MS = 10_000;

function getServerUrl(): URL {
    const fileVariables = existsSync(ENV_FILE_URL) ? parseEnv(readFileSync(ENV_FILE_URL, 'utf8')) : {};
    const serverUrl = URL.parse(process.env.DEV_DATABASE_URL || fileVariables.DEV_DATABASE_URL || DEFAULT_SERVER_URL);
    if (!serverUrl) throw new Error(`DEV_DATABASE_URL must be a URL such as ${DEFAULT_SERVER_URL}`);
    return serverUrl;
}

/** Runs one statement in the maintenance database that DEV_DATABASE_URL names. */
export async function queryServer(text: string, values?: unknown[]): Promise<pg.QueryResult> {
    const serverUrl = getServerUrl();
    const client = new pg.Client({ connectionString: serverUrl.href, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
    await client.connect().catch((error: NodeJS.ErrnoException) => {
        serverUrl.password = '';
        const cause = error.message || error.code;
        throw new Error(`Cannot connect to PostgreSQL at ${serverUrl} (${cause}); start it or set DEV_DATABASE_URL`);
    });
    try {
        return await client.query(text, values);
    } finally {
        await client.end();
    }
}

export function getDatabaseUrl(databaseName: string): string {
    const databaseUrl = getServerUrl();
    databaseUrl.pathname = `/${databaseName}`;
    return databaseUrl.href;
}

/** Throws for a database that `createDatabase` did not create, so that test logins cannot access production data. */
export async function hasDatabase(databaseName: string): Promise<boolean> {
    const { rows } = await queryServer(
        "select shobj_description(oid, 'pg_database') as comment from pg_database where datname = $1",
        [databaseName]
    );
    if (rows.length > 0 && rows[0].comment !== OWNERSHIP_COMMENT) {
        throw new Error(`Database ${databaseName} was not created by the development tools; rename or drop it`);
    }
    return rows.length > 0;
}

/** Returns the URL of the new database. */
export async function createDatabase(databaseName: string, templateName = 'template0'): Promise<string> {
    const identifier = pg.escapeIdentifier(databaseName);
    await queryServer(`create database ${identifier} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`);
    await queryServer(`comment on database ${identifier} is ${pg.escapeLiteral(OWNERSHIP_COMMENT)}`);
    return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
    if (await hasDatabase(databaseName)) {
        await queryServer(`drop database ${pg.escapeIdentifier(databaseName)} with (force)`);
    }
}

export async function renameDatabase(databaseName: string, newName: string): Promise<void> {
    await queryServer(`alter database ${pg.escapeIdentifier(databaseName)} rename to ${pg.escapeIdentifier(newName)}`);
}
