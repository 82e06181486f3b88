import { StarterSetOffer } from '@features/editors/StarterSetOffer';
import { IncidentsRow } from '@features/incidents/IncidentsRow';
import { ReminderSettingsRow } from '@features/reminders/ReminderSettingsRow';
import { TeamFilterChip } from '@features/teams/TeamFilterChip';
import { useNavigation } from '@react-navigation/native';
import { useQuestions } from '@shared/hooks/assessment/use-questions';
import { useDashboard } from '@shared/hooks/dashboard/use-dashboard';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useHasScope, useMe } from '@shared/hooks/session';
import { useTeamFilter } from '@shared/hooks/teams/use-teams';
import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { useTrainingLibrary } from '@shared/hooks/training/use-training';
import { refreshMe } from '@shared/lib/session/membership';
import { Badge, Card, FadeIn, Icon, Row, RowGroup, Screen, Text, type IconName } from '@shared/ui';
import { FollowUpRows } from '@widgets/compliance/FollowUpRows';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface EditorTileProps {
    icon: IconName;
    title: string;
    caption: string;
    onPress: () => void;
}

function EditorTile({ icon, title, caption, onPress }: EditorTileProps) {
    return (
        <Card
            label={`${title} ${caption}`}
            onPress={onPress}
            containerClassName="grow"
            className="items-center gap-3 px-3 py-5"
        >
            <Icon name={icon} size={32} />
            <View className="max-w-full">
                <Text variant="title" className="text-center">
                    {title}
                </Text>
                <Text variant="caption" tone="muted" className="text-center">
                    {caption}
                </Text>
            </View>
        </Card>
    );
}

export function ManageMenu() {
    const { t } = useTranslation(['manage', 'editors', 'teams']);
    const { navigate } = useNavigation();
    const { formatClockTime, formatWeekdays } = useFormatters();
    const isLargeText = useIsLargeText();
    const { user, organisation } = useMe();
    const hasFullScope = useHasScope('all');
    const hasWorkstationScope = useHasScope('workstation');
    const hasWellbeingScope = useHasScope('wellbeing');
    const questionsQuery = useQuestions();
    const libraryQuery = useTrainingLibrary();
    const dashboardQuery = useDashboard();

    const team = useTeamFilter();

    const schedule = organisation.checkInSchedule;
    const pendingReviewCount = dashboardQuery.data?.pendingReviewCount ?? 0;
    const overdueActionCount = dashboardQuery.data?.overdueActionCount ?? 0;
    const tileClassName = isLargeText ? 'basis-full' : 'grow basis-[8rem]';

    return (
        <Screen
            title={t('title')}
            leading="none"
            onRefresh={() =>
                Promise.all([questionsQuery.refetch(), libraryQuery.refetch(), dashboardQuery.refetch(), refreshMe()])
            }
        >
            <StarterSetOffer />
            {hasWorkstationScope && (
                <View className="flex-row flex-wrap gap-3">
                    <FadeIn index={0} className={tileClassName}>
                        <EditorTile
                            icon="clipboard"
                            title={t('editors:questions.title')}
                            caption={
                                questionsQuery.data?.length
                                    ? t('menu.questionCount', { count: questionsQuery.data.length })
                                    : t('menu.questionsHint')
                            }
                            onPress={() => navigate('Questions')}
                        />
                    </FadeIn>
                    <FadeIn index={1} className={tileClassName}>
                        <EditorTile
                            icon="play-circle"
                            title={t('editors:training.title')}
                            caption={
                                libraryQuery.data?.length
                                    ? t('menu.trainingCount', { count: libraryQuery.data.length })
                                    : t('menu.trainingHint')
                            }
                            onPress={() => navigate('TrainingList')}
                        />
                    </FadeIn>
                </View>
            )}
            {hasWorkstationScope && (
                <RowGroup>
                    {hasFullScope && (
                        <Row
                            icon="bell"
                            title={t('schedule.title')}
                            subtitle={
                                schedule.enabled
                                    ? `${formatClockTime(schedule.time)} · ${formatWeekdays(schedule.weekdays)}`
                                    : t('menu.scheduleOff')
                            }
                            onPress={() => navigate('ScheduleEditor')}
                        />
                    )}
                    <ReminderSettingsRow />
                    {user.role === 'owner' && (
                        <Row
                            icon="info"
                            title={t('editors:info.title')}
                            subtitle={t('menu.infoHint')}
                            onPress={() => navigate('InfoPages')}
                        />
                    )}
                    {hasFullScope && (
                        <Row
                            icon="users"
                            title={t('teams:title')}
                            subtitle={t('teams:menuHint')}
                            onPress={() => navigate('Teams')}
                        />
                    )}
                    {hasFullScope && (
                        <Row
                            icon="briefcase"
                            title={t('organisation.title')}
                            subtitle={organisation.name}
                            onPress={() => navigate('OrganisationSettings')}
                        />
                    )}
                </RowGroup>
            )}
            {team && <TeamFilterChip />}
            <RowGroup title={t('menu.followUp')}>
                {hasWorkstationScope && (
                    <Row
                        icon="check-square"
                        title={t('menu.reviews')}
                        trailing={
                            pendingReviewCount > 0 && (
                                <Badge label={t('menu.pendingReviews', { count: pendingReviewCount })} />
                            )
                        }
                        onPress={() => navigate('ReviewQueue')}
                    />
                )}
                <Row
                    icon="tool"
                    title={t('menu.actions')}
                    trailing={
                        overdueActionCount > 0 && (
                            <Badge
                                tone="danger"
                                icon="clock"
                                label={t('menu.overdueActions', { count: overdueActionCount })}
                            />
                        )
                    }
                    onPress={() => navigate('Actions')}
                />
                {hasWorkstationScope && <IncidentsRow />}
                {hasWellbeingScope && (
                    <Row icon="smile" title={t('menu.checkIns')} onPress={() => navigate('CheckInReview')} />
                )}
            </RowGroup>
            <FollowUpRows />
            <RowGroup title={t('menu.reports')}>
                <Row icon="trending-up" title={t('menu.insights')} onPress={() => navigate('Insights')} />
                {hasWorkstationScope && (
                    <Row icon="download" title={t('menu.exports')} onPress={() => navigate('Exports')} />
                )}
                {hasFullScope && <Row icon="list" title={t('menu.auditLog')} onPress={() => navigate('AuditLog')} />}
            </RowGroup>
        </Screen>
    );
}
