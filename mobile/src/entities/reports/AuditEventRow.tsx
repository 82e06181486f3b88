import {
    adminScopeSchema,
    AUDIT_EVENT_LABELS,
    grantableRoleSchema,
    INCIDENT_MOVE_LABELS,
    type AuditEvent,
    type AuditEventType,
} from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useLanguage } from '@shared/hooks/locale/use-language';
import { formatEmail } from '@shared/lib/format-email';
import { Row, type IconName } from '@shared/ui';
import { useTranslation } from 'react-i18next';

const EVENT_ICONS: Record<AuditEventType, IconName> = {
    role_changed: 'shield',
    scope_changed: 'eye',
    ownership_transferred: 'key',
    person_removed: 'user-x',
    person_data_deleted: 'trash-2',
    administrator_invited: 'user-plus',
    invites_imported: 'user-plus',
    team_created: 'plus-circle',
    team_renamed: 'edit-2',
    teams_merged: 'git-merge',
    team_deleted: 'trash-2',
    person_team_changed: 'users',
    teams_imported: 'users',
    incident_recorded: 'plus-circle',
    incident_updated: 'edit-2',
    question_created: 'plus-circle',
    question_edited: 'edit-2',
    question_retired: 'archive',
    question_restored: 'rotate-ccw',
    questions_reordered: 'list',
    starter_set_imported: 'package',
    training_created: 'plus-circle',
    training_edited: 'edit-2',
    training_deleted: 'trash-2',
    page_created: 'plus-circle',
    page_edited: 'edit-2',
    page_deleted: 'trash-2',
    pages_reordered: 'list',
    assessment_signed_off: 'check-circle',
    low_risk_signed_off: 'check-circle',
    review_date_changed: 'calendar',
    reassessment_requested: 'refresh-cw',
    reminders_sent: 'mail',
    settings_changed: 'settings',
    schedule_changed: 'bell',
    retention_changed: 'archive',
    person_exported: 'download',
    assessment_exported: 'download',
    people_exported: 'download',
    risks_exported: 'download',
    training_exported: 'download',
    incidents_exported: 'download',
    audit_log_exported: 'download',
    summary_exported: 'download',
};

export function AuditEventRow({ event }: { event: AuditEvent }) {
    const { t } = useTranslation(['reports', 'common', 'scopes', 'reviews', 'teams']);
    const { formatTime } = useFormatters();
    const language = useLanguage();

    function formatDetail(detail: string): string {
        if (event.type === 'reminders_sent') return t('audit.recipientCount', { count: Number(detail) });
        if (event.type === 'low_risk_signed_off') return t('reviews:lowRisk.count', { count: Number(detail) });
        if (event.type === 'invites_imported') return t('audit.inviteCount', { count: Number(detail) });
        if (event.type === 'scope_changed') return t(`scopes:name.${adminScopeSchema.parse(detail)}`);
        if (event.type === 'teams_imported') return t('teams:personCount', { count: Number(detail) });
        if (event.type === 'incident_updated') return INCIDENT_MOVE_LABELS[language][detail] ?? detail;
        const role = event.type === 'role_changed' && grantableRoleSchema.safeParse(detail).data;
        return role ? t(`common:roles.${role}`) : detail;
    }

    const subject = [event.subjectName, event.detail && formatDetail(event.detail)].filter(Boolean).join(' · ');
    const actorText = t('audit.byline', {
        name: event.actorName ?? t('audit.formerMember'),
        time: formatTime(event.createdAt),
    });
    return (
        <Row
            icon={EVENT_ICONS[event.type]}
            title={AUDIT_EVENT_LABELS[language][event.type]}
            subtitle={[subject, actorText, event.actorEmail && formatEmail(event.actorEmail)]
                .filter(Boolean)
                .join('\n')}
        />
    );
}
