import type { SignalContactInput } from '@nookwell/contract';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { getUser } from '../../accounts/members/queries.ts';
import { lockUser } from '../../accounts/members/user-state.ts';
import { lockOrganisation } from '../../accounts/organisations/lock-organisation.ts';
import { getEntryPerson } from './entry-queries.ts';

/** A repeated `localId` stores its note in the same contact, since the text can be edited after a lost response. */
export function recordContact(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    userId: string,
    { localId, note, lastSignalId }: SignalContactInput
): Promise<{ isRepeat: boolean }> {
    const { orgId, userId: authorId } = caller;
    return database.transaction().execute(async transaction => {
        // Waits for the deletion of the author's account, which must clear `authorName`.
        await lockOrganisation(transaction, caller, 'admin', 'wellbeing');
        await lockUser(transaction, orgId, userId);
        await getEntryPerson(transaction, caller, userId, lastSignalId);

        const { numUpdatedRows } = await transaction
            .updateTable('signalContacts')
            .set({ note })
            .where(eb => eb.and({ userId, authorId, localId }))
            .executeTakeFirstOrThrow();
        if (numUpdatedRows > 0) return { isRepeat: true };

        const { displayName: authorName } = await getUser(transaction, caller, authorId);
        await transaction
            .insertInto('signalContacts')
            .values({ orgId, userId, localId, authorId, authorName, note, createdAt: clock.now().toISOString() })
            .execute();
        await transaction
            .updateTable('signals')
            .set({ isContacted: true })
            .where(eb => eb.and({ userId, isContacted: false }))
            .where('id', '<=', lastSignalId)
            .execute();
        return { isRepeat: false };
    });
}
