import pg from 'pg';

// SQLSTATE classes: connection, transaction rollback, resources, operator intervention.
// 3D000 and 55000 are the answers of a database that is being restored or rejects connections.
const TRANSIENT_SQLSTATE = /^(08|40|53|57|3D000|55000|25P03|25006)/;
const SOCKET_ERROR_CODE = /^(ECONN\w+|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;
// node-postgres raises these without a code.
const DRIVER_ERROR_MESSAGE = /^(Connection terminated|timeout exceeded|Client has encountered)/;

/** Whether the same request can succeed once the database is reachable again. */
export function isDatabaseUnavailable(error: Error & { code?: string }): boolean {
    if (error instanceof pg.DatabaseError) return TRANSIENT_SQLSTATE.test(error.code ?? '');
    return SOCKET_ERROR_CODE.test(error.code ?? '') || DRIVER_ERROR_MESSAGE.test(error.message);
}

/** SQLSTATE class 22: a value that its column cannot store, such as text with U+0000. */
export function isDataException(error: unknown): boolean {
    return error instanceof pg.DatabaseError && error.code?.startsWith('22') === true;
}

export function isForeignKeyViolation(error: unknown): boolean {
    return error instanceof pg.DatabaseError && error.code === '23503';
}
