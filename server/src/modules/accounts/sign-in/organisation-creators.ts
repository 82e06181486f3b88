import type { Database } from '../../../database/connection.ts';
import type { ServerSettings } from '../../../dependencies.ts';
import { ApiError } from '../../../http/errors.ts';

export function isOrganisationCreator({ organisationCreators }: ServerSettings, email: string): boolean {
    const domain = email.slice(email.indexOf('@') + 1);
    return organisationCreators.some(entry => entry === '*' || entry === email || entry === domain);
}

/**
 * An organisation can send mail through the server's account, so only the first is open to any address. Call in the
 * transaction that creates it: of two concurrent inserts, the second waits for the first and then conflicts.
 */
export async function authoriseOrganisationCreation(
    transaction: Database,
    settings: ServerSettings,
    email: string
): Promise<void> {
    const insertedRow = await transaction
        .insertInto('firstOrganisation')
        .values({ isCreated: true })
        .onConflict(conflict => conflict.doNothing())
        .returning('isCreated')
        .executeTakeFirst();
    if (!insertedRow && !isOrganisationCreator(settings, email)) {
        throw new ApiError('organisation_creation_forbidden', 'ORGANISATION_CREATORS does not list the address');
    }
}
