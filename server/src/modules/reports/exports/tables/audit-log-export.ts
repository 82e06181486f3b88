import {
    adminScopeSchema,
    AUDIT_EVENT_LABELS,
    grantableRoleSchema,
    INCIDENT_MOVE_LABELS,
    type AuditEvent,
} from '@nookwell/contract';
import {
    BATCH_SIZE,
    paginate,
    selectLocalTime,
    selectTeamName,
    type ExportContext,
    type TableExport,
} from './table-export.ts';

/** The team filter selects the events that concern a person of the team. */
function listEventsAfter({ database, caller, teamId }: ExportContext, lastId = 0) {
    return database
        .selectFrom('auditEvents as event')
        .leftJoin('users as actor', 'actor.id', 'event.actorId')
        .leftJoin('users as subject', 'subject.id', 'event.subjectId')
        .select(['event.id', 'event.type', 'event.detail', 'event.actorName', 'actor.email as actorEmail'])
        .select(['subject.displayName as subjectName', selectTeamName('subject.teamId')])
        .select(selectLocalTime('event.createdAt', caller.timezone).as('localTime'))
        .where('event.orgId', '=', caller.orgId)
        .where('event.id', '>', lastId)
        .$if(teamId !== undefined, query => query.where('subject.teamId', '=', teamId!))
        .orderBy('event.id')
        .limit(BATCH_SIZE)
        .execute();
}

type EventRow = Awaited<ReturnType<typeof listEventsAfter>>[number];

function formatDetail(
    { t, language }: ExportContext,
    { type, detail }: Pick<AuditEvent, 'type' | 'detail'>
): string | null {
    if (type === 'scope_changed') return t(`scope.${adminScopeSchema.parse(detail)}`);
    if (type === 'incident_updated' && detail) return INCIDENT_MOVE_LABELS[language][detail] ?? detail;
    const role = type === 'role_changed' && grantableRoleSchema.safeParse(detail).data;
    return role ? t(`role.${role}`) : detail;
}

export const auditLogExport: TableExport = {
    title: 'sheet.auditLog',
    auditEventType: 'audit_log_exported',
    getColumns: () => [
        'field.time',
        'field.event',
        'field.actor',
        'field.email',
        'field.subject',
        'field.detail',
        'field.team',
    ],
    async *generateBatches(context) {
        const { t, language } = context;
        for await (const events of paginate<EventRow>(lastEvent => listEventsAfter(context, lastEvent?.id))) {
            yield events.map(event => ({
                'field.time': event.localTime,
                'field.event': AUDIT_EVENT_LABELS[language][event.type],
                'field.actor': event.actorName ?? t('formerMember'),
                'field.email': event.actorEmail,
                'field.subject': event.subjectName,
                'field.detail': formatDetail(context, event),
                'field.team': event.teamName,
            }));
        }
    },
};
