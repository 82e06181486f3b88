import { Socket } from 'node:net';
import type { ClientConfig } from 'pg';

export const CONNECT_TIMEOUT_MS = 5_000;
export const STATEMENT_TIMEOUT_MS = 30_000;
const SOCKET_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + CONNECT_TIMEOUT_MS;

/**
 * After a failover, a connection can stay open and never answer. `query_timeout` would fail its query but return the
 * connection to the pool, so the socket is closed instead. A pool closes an idle connection before this timeout.
 */
function createSocket(): Socket {
    const socket = new Socket();
    return socket.setTimeout(SOCKET_TIMEOUT_MS, () => socket.destroy());
}

/** The node-postgres options of the API's pool and the job queue's. */
export function getConnectionOptions(databaseUrl: string) {
    return {
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
        stream: createSocket,
    } satisfies ClientConfig;
}
