import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { createOrganisationDeletedError } from '../../accounts/organisations/is-deleted.ts';
import { lockOrganisation } from '../../accounts/organisations/lock-organisation.ts';
import { recordAuditEvent } from '../../audit/audit-log/record-audit-event.ts';

export function getReminderSettings(database: Database, orgId: string) {
    return database
        .selectFrom('organisations')
        .select('hasAutomaticReminders as isAutomatic')
        .where('id', '=', orgId)
        .executeTakeFirstOrThrow(createOrganisationDeletedError);
}

/** Repeating the current value changes nothing. */
export function setAutomaticReminders(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    isAutomatic: boolean
): Promise<void> {
    return database.transaction().execute(async transaction => {
        await lockOrganisation(transaction, caller, 'owner');
        if ((await getReminderSettings(transaction, caller.orgId)).isAutomatic === isAutomatic) return;

        const createdAt = clock.now().toISOString();
        await transaction
            .updateTable('organisations')
            .set({ hasAutomaticReminders: isAutomatic, remindersResumedAt: isAutomatic ? createdAt : null })
            .where('id', '=', caller.orgId)
            .execute();
        await recordAuditEvent(transaction, { caller, type: 'settings_changed', createdAt });
    });
}
