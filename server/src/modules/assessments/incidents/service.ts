import {
    applyCorrection,
    findInvalidFollowUpDate,
    getCalendarDate,
    type Incident,
    type IncidentFollowUp,
    type incidentInputSchema,
} from '@nookwell/contract';
import { min } from 'date-fns/min';
import type * as z from 'zod';
import type { ServerDependencies } from '../../../dependencies.ts';
import { assertCurrentVersion } from '../../../http/assert-version.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { getUser } from '../../accounts/members/queries.ts';
import { lockUser } from '../../accounts/members/user-state.ts';
import { lockOrganisation } from '../../accounts/organisations/lock-organisation.ts';
import { recordAuditEvent } from '../../audit/audit-log/record-audit-event.ts';
import { enqueueIncidentAlerts } from './mail.ts';
import { getIncident, INCIDENT_COLUMNS, selectIncidents } from './queries.ts';

/** Unlike other queued input, a report is accepted after "Delete my data", which keeps accident records. */
export function createIncident(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    { userId = caller.userId, timezone = caller.timezone, ...report }: z.output<typeof incidentInputSchema>
): Promise<{ incident: Incident; isRepeat: boolean }> {
    const { orgId } = caller;
    const isSelfReported = userId === caller.userId;
    return database.transaction().execute(async transaction => {
        // Either lock serialises repeats of a localId, and waits for the deletion of an account.
        if (isSelfReported) await lockUser(transaction, orgId, userId);
        else await lockOrganisation(transaction, caller, 'admin', 'workstation');

        const storedIncident = await selectIncidents(transaction, orgId)
            .where(eb => eb.and({ recorderId: caller.userId, localId: report.localId }))
            .executeTakeFirst();
        if (storedIncident) return { incident: storedIncident, isRepeat: true };

        const person = await getUser(transaction, caller, userId);
        const now = clock.now();
        const occurredAt = min([report.occurredAt, now]).toISOString();
        const incident = await transaction
            .insertInto('incidents')
            .values({
                ...report,
                orgId,
                userId,
                personName: person.displayName,
                recorderId: caller.userId,
                recorderName: caller.displayName,
                isSelfReported,
                occurredAt,
                timezone,
                calendarDate: getCalendarDate(occurredAt, timezone),
                receivedAt: now.toISOString(),
            })
            .returning(INCIDENT_COLUMNS)
            .executeTakeFirstOrThrow();
        if (!isSelfReported) {
            const createdAt = incident.receivedAt;
            await recordAuditEvent(transaction, { caller, type: 'incident_recorded', subjectId: userId, createdAt });
        }
        await enqueueIncidentAlerts(transaction, caller, now);
        return { incident, isRepeat: false };
    });
}

function getCorrectedColumns(incident: Incident, followUp: IncidentFollowUp) {
    const occurrence = applyCorrection(incident, followUp);
    const originalKind = incident.originalKind ?? incident.kind;
    const originalOccurredAt = incident.originalOccurredAt ?? incident.occurredAt;
    return occurrence.kind === originalKind && occurrence.occurredAt === originalOccurredAt
        ? { ...occurrence, originalKind: null, originalOccurredAt: null }
        : { ...occurrence, originalKind, originalOccurredAt };
}

export function updateFollowUp(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    id: string,
    body: IncidentFollowUp & { version: number }
): Promise<Incident> {
    const { version, time: _time, ...followUp } = body;
    return database.transaction().execute(async transaction => {
        await lockOrganisation(transaction, caller, 'admin', 'workstation');
        const incident = await getIncident(transaction, caller.orgId, id);
        assertCurrentVersion(incident.version, version);
        const invalidField = findInvalidFollowUpDate(incident, body);
        if (invalidField) {
            throw new ApiError(
                'invalid_request',
                `${invalidField} is invalid: calendarDate and time must not be after receivedAt, ` +
                    'calendarDate <= firstDayOff <= lastDayOff must hold, ' +
                    'and reportedOn, from calendarDate on, must be set exactly when reportStatus is reported'
            );
        }

        const followedUpAt = clock.now().toISOString();
        const subjectId = incident.userId ?? undefined;
        await recordAuditEvent(transaction, { caller, type: 'incident_updated', subjectId, createdAt: followedUpAt });
        return transaction
            .updateTable('incidents')
            .set({ ...followUp, ...getCorrectedColumns(incident, body), followedUpAt, version: version + 1 })
            .where('id', '=', id)
            .returning(INCIDENT_COLUMNS)
            .executeTakeFirstOrThrow();
    });
}
