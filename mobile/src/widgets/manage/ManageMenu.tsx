import { StarterSetOffer } from '@features/editors/StarterSetOffer';
import { ReminderSettingsRow } from '@features/reminders/ReminderSettingsRow';
import { TeamFilterChip } from '@features/teams/TeamFilterChip';
import { apiRoutes } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { invalidateRoutes } from '@shared/api/queries';
import { useQuestions } from '@shared/hooks/assessment/use-questions';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useHasScope, useMe } from '@shared/hooks/session';
import { useTeamFilter } from '@shared/hooks/teams/use-teams';
import { useTrainingLibrary } from '@shared/hooks/training/use-training';
import { refreshMe } from '@shared/lib/session/membership';
import { Row, RowGroup, Screen } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { FollowUpGroup } from './FollowUpGroup';

function refreshMenu() {
    return Promise.all([
        invalidateRoutes(
            apiRoutes.listQuestions,
            apiRoutes.listTraining,
            apiRoutes.getDashboard,
            apiRoutes.getFollowUpCounts,
            apiRoutes.countIncidents
        ),
        refreshMe(),
    ]);
}

function ContentGroup() {
    const { t } = useTranslation(['manage', 'editors']);
    const { navigate } = useNavigation();
    const isOwner = useMe().user.role === 'owner';
    const questionCount = useQuestions().data?.length;
    const trainingCount = useTrainingLibrary().data?.length;
    return (
        <RowGroup title={t('menu.content')}>
            <Row
                icon="clipboard"
                title={t('editors:questions.title')}
                value={questionCount ? t('menu.questionCount', { count: questionCount }) : undefined}
                onPress={() => navigate('Questions')}
            />
            <Row
                icon="play-circle"
                title={t('editors:training.title')}
                value={trainingCount ? t('menu.trainingCount', { count: trainingCount }) : undefined}
                onPress={() => navigate('TrainingList')}
            />
            {isOwner && <Row icon="info" title={t('editors:info.title')} onPress={() => navigate('InfoPages')} />}
        </RowGroup>
    );
}

function SettingsGroup() {
    const { t } = useTranslation(['manage', 'teams']);
    const { navigate } = useNavigation();
    const { formatClockTime, formatWeekdays } = useFormatters();
    const { enabled, time, weekdays } = useMe().organisation.checkInSchedule;
    const hasFullScope = useHasScope('all');
    return (
        <RowGroup title={t('menu.settings')}>
            {hasFullScope && (
                <Row
                    icon="bell"
                    title={t('schedule.title')}
                    subtitle={
                        enabled ? `${formatClockTime(time)} · ${formatWeekdays(weekdays)}` : t('menu.scheduleOff')
                    }
                    onPress={() => navigate('ScheduleEditor')}
                />
            )}
            <ReminderSettingsRow />
            {hasFullScope && <Row icon="users" title={t('teams:title')} onPress={() => navigate('Teams')} />}
            {hasFullScope && (
                <Row
                    icon="briefcase"
                    title={t('organisation.title')}
                    onPress={() => navigate('OrganisationSettings')}
                />
            )}
        </RowGroup>
    );
}

export function ManageMenu() {
    const { t } = useTranslation('manage');
    const { navigate } = useNavigation();
    const hasFullScope = useHasScope('all');
    const hasWorkstationScope = useHasScope('workstation');
    const team = useTeamFilter();
    return (
        <Screen title={t('title')} leading="none" onRefresh={refreshMenu}>
            <StarterSetOffer />
            {team && <TeamFilterChip />}
            <FollowUpGroup />
            <RowGroup title={t('menu.reports')}>
                <Row icon="trending-up" title={t('menu.insights')} onPress={() => navigate('Insights')} />
                {hasWorkstationScope && (
                    <Row icon="download" title={t('menu.exports')} onPress={() => navigate('Exports')} />
                )}
                {hasFullScope && <Row icon="list" title={t('menu.auditLog')} onPress={() => navigate('AuditLog')} />}
            </RowGroup>
            {hasWorkstationScope && <ContentGroup />}
            {hasWorkstationScope && <SettingsGroup />}
        </Screen>
    );
}
