import { acquireAdvisoryLock } from '../../../database/advisory-lock.ts';
import type { Database } from '../../../database/connection.ts';

/** Serialises everything that signs an address in or links it to a user. */
export async function lockEmail(transaction: Database, email: string): Promise<void> {
    await acquireAdvisoryLock(transaction, `email ${email}`);
}
