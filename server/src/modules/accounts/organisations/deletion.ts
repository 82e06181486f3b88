import { sql } from 'kysely';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { deleteJobs, enqueueJobs } from '../../../jobs/job-queue.ts';
import { endSessions } from '../sign-in/sessions.ts';
import { deletionQueue } from './jobs.ts';
import { lockOrganisation } from './lock-organisation.ts';
import { getOrganisation } from './queries.ts';

const nameCollator = new Intl.Collator('en', { sensitivity: 'accent' });

/**
 * Ends all access at once, and leaves the records to a job: a large organisation has millions, which take longer to
 * delete than a request may.
 */
export function deleteOrganisation(
    { database, jobQueue }: ServerDependencies,
    caller: MemberCaller,
    typedName: string
): Promise<void> {
    const { orgId } = caller;
    return database.transaction().execute(async transaction => {
        await lockOrganisation(transaction, caller, 'owner');
        const { name } = await getOrganisation(transaction, orgId);
        if (!isSameName(name, typedName)) {
            throw new ApiError('confirmation_mismatch', "name does not equal the organisation's name");
        }

        await transaction.deleteFrom('invites').where('orgId', '=', orgId).execute();
        // Without their addresses the users cannot sign in, and the people can join another organisation.
        await transaction
            .updateTable('users')
            .set({ email: sql`id::text` })
            .where('orgId', '=', orgId)
            .execute();
        await endSessions(transaction, { orgId });
        await deleteJobs(transaction, { orgId });
        await enqueueJobs(jobQueue, transaction, deletionQueue, [{ data: { deletedOrgId: orgId } }]);
    });
}

/** Ignores case, and the typographic apostrophe that a phone's keyboard substitutes. */
function isSameName(name: string, typedName: string): boolean {
    return nameCollator.compare(name.replaceAll('\u2019', "'"), typedName.replaceAll('\u2019', "'")) === 0;
}
