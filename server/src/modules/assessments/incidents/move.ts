import { canMoveIncident, type Incident, type IncidentMove } from '@nookwell/contract';
import type { ServerDependencies } from '../../../dependencies.ts';
import { assertCurrentVersion } from '../../../http/assert-version.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { getUser } from '../../accounts/members/queries.ts';
import { lockOrganisation } from '../../accounts/organisations/lock-organisation.ts';
import { recordAuditEvent } from '../../audit/audit-log/record-audit-event.ts';
import { getIncident, INCIDENT_COLUMNS } from './queries.ts';

/** The previous person loses access to the record. A repeat after a lost response changes nothing. */
export function moveIncident(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    id: string,
    { userId, version }: IncidentMove
): Promise<Incident> {
    return database.transaction().execute(async transaction => {
        await lockOrganisation(transaction, caller, 'admin', 'workstation');
        const incident = await getIncident(transaction, caller.orgId, id);
        if (incident.userId === userId) return incident;
        if (!canMoveIncident(incident, caller.userId)) {
            throw new ApiError('forbidden', `incident ${id} is self-reported by another user`);
        }
        assertCurrentVersion(incident.version, version);
        const person = await getUser(transaction, caller, userId);

        const event = { caller, type: 'incident_updated', createdAt: clock.now().toISOString() } as const;
        await recordAuditEvent(transaction, {
            ...event,
            subjectId: incident.userId ?? undefined,
            detail: 'moved_from',
        });
        await recordAuditEvent(transaction, { ...event, subjectId: userId, detail: 'moved_to' });
        return transaction
            .updateTable('incidents')
            .set({ userId, personName: person.displayName, isSelfReported: false, version: version + 1 })
            .where('id', '=', id)
            .returning(INCIDENT_COLUMNS)
            .executeTakeFirstOrThrow();
    });
}
