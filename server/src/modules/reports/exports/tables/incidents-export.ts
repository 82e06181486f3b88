import { countDaysOff } from '@nookwell/contract';
import { sql } from 'kysely';
import { recordExport } from '../../../audit/access-history/record-access.ts';
import {
    BATCH_SIZE,
    paginate,
    selectCalendarDate,
    selectLocalTime,
    selectTeamName,
    type Cells,
    type ExportContext,
    type TableExport,
} from './table-export.ts';

/** A statutory record is whole, so this includes leavers and deleted accounts. */
function listIncidentsAfter({ database, caller, teamId }: ExportContext, cursor?: { occurredAt: string; id: string }) {
    return database
        .selectFrom('incidents')
        .leftJoin('users', 'users.id', 'incidents.userId')
        .selectAll('incidents')
        .select(['users.email', selectTeamName('users.teamId')])
        .select(selectLocalTime('occurredAt', sql.ref('incidents.timezone')).as('localTime'))
        .select(selectLocalTime('originalOccurredAt', sql.ref('incidents.timezone')).as('originalLocalTime'))
        .select(selectCalendarDate('receivedAt', caller.timezone).as('receivedDate'))
        .select(selectCalendarDate('users.removedAt', caller.timezone).as('leftDate'))
        .where('incidents.orgId', '=', caller.orgId)
        .$if(teamId !== undefined, query => query.where('users.teamId', '=', teamId!))
        .$if(cursor !== undefined, query =>
            query.where(eb =>
                eb(eb.refTuple('occurredAt', 'incidents.id'), '>', eb.tuple(cursor!.occurredAt, cursor!.id))
            )
        )
        .orderBy('occurredAt')
        .orderBy('incidents.id')
        .limit(BATCH_SIZE)
        .execute();
}

type IncidentRow = Awaited<ReturnType<typeof listIncidentsAfter>>[number];

function createCells({ t }: ExportContext, incident: IncidentRow, now: Date): Cells {
    return {
        'field.name': incident.personName,
        'field.email': incident.email,
        'field.type': t(`incident.${incident.kind}`),
        'field.time': incident.localTime,
        'field.timezone': incident.timezone,
        'field.location': incident.location,
        'field.description': incident.description,
        'field.injury': incident.injury,
        'field.equipment': incident.equipment,
        'field.recorder': incident.recorderName,
        'field.recorded': incident.receivedDate,
        'field.firstDayOff': incident.firstDayOff,
        'field.lastDayOff': incident.lastDayOff,
        'field.daysOff': countDaysOff(incident, now),
        'field.cause': incident.cause,
        'field.actionTaken': incident.actionTaken,
        'field.reportStatus': t(`incident.${incident.reportStatus}`),
        'field.reportedOn': incident.reportedOn,
        'field.reportMethod': incident.reportMethod,
        'field.reportReference': incident.reportReference,
        'field.team': incident.teamName,
        'field.left': incident.leftDate,
        'field.originalType': incident.originalKind && t(`incident.${incident.originalKind}`),
        'field.originalTime': incident.originalLocalTime,
    };
}

export const incidentsExport: TableExport = {
    title: 'sheet.incidents',
    auditEventType: 'incidents_exported',
    getColumns: () => [
        'field.name',
        'field.email',
        'field.type',
        'field.time',
        'field.timezone',
        'field.location',
        'field.description',
        'field.injury',
        'field.equipment',
        'field.recorder',
        'field.recorded',
        'field.firstDayOff',
        'field.lastDayOff',
        'field.daysOff',
        'field.cause',
        'field.actionTaken',
        'field.reportStatus',
        'field.reportedOn',
        'field.reportMethod',
        'field.reportReference',
        'field.team',
        'field.left',
        'field.originalType',
        'field.originalTime',
    ],
    async *generateBatches(context) {
        const now = context.clock.now();
        const recordedIds = new Set<string>();
        for await (const incidents of paginate<IncidentRow>(cursor => listIncidentsAfter(context, cursor))) {
            // A person's incidents can span batches, and one export is one entry in their access history.
            const userIds = incidents.flatMap(({ userId }) => (userId && !recordedIds.has(userId) ? [userId] : []));
            await recordExport(context, context.caller, 'incidents', userIds);
            userIds.forEach(userId => recordedIds.add(userId));
            yield incidents.map(incident => createCells(context, incident, now));
        }
    },
};
