import { promisify } from 'node:util';
import pg from 'pg';

/**
 * Returns the promise of `query` by way of node-postgres's callback API. The promise API creates a closure that V8
 * allocates in the old generation, which keeps the rows of every result in memory until a full collection.
 * This `query` takes no callback, so `pool.query` cannot use it; Kysely calls only `pool.connect`.
 */
export class CallbackClient extends pg.Client {
    override query = promisify(pg.Client.prototype.query) as pg.Client['query'];
}
