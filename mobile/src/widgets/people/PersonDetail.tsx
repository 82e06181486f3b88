import { AssessmentRow } from '@entities/assessment/AssessmentRow';
import { PersonProfile } from '@entities/people/PersonProfile';
import { useActivityLabels } from '@entities/people/use-activity-labels';
import { ScopeNotice } from '@entities/scopes/ScopeNotice';
import { DeletePersonData } from '@features/people/DeletePersonData';
import { MemberActions } from '@features/people/MemberActions';
import { PersonExportRow } from '@features/privacy/PersonExportRow';
import { PersonReminder } from '@features/reminders/PersonReminder';
import { ReviewDateRow } from '@features/reviews/ReviewDateRow';
import { PersonTeamRow } from '@features/teams/PersonTeamRow';
import { apiRoutes, type Person } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { invalidateRoutes } from '@shared/api/queries';
import { usePerson, usePersonAssessments } from '@shared/hooks/people/use-people';
import { useHasScope, useMe } from '@shared/hooks/session';
import { ErrorNotice, QueryView, Row, RowGroup, Screen, SectionHeading, Skeleton, SkeletonRows } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function AssessmentRows({ userId }: { userId: string }) {
    const { t } = useTranslation('people');
    const navigation = useNavigation();
    const query = usePersonAssessments(userId);
    return (
        <View className="gap-2.5">
            <SectionHeading title={t('person.assessments')} />
            {query.isPending && <SkeletonRows rowCount={1} />}
            {query.data && (
                <RowGroup>
                    {query.data.length === 0 && <Row icon="clipboard" title={t('person.noAssessments')} />}
                    {query.data.map(assessment => (
                        <AssessmentRow
                            key={assessment.id}
                            assessment={assessment}
                            onPress={() => navigation.navigate('AssessmentDetail', { assessmentId: assessment.id })}
                        />
                    ))}
                    {query.hasNextPage && (
                        <Row
                            icon="chevron-down"
                            title={t('person.olderAssessments')}
                            hasChevron={false}
                            disabled={query.isFetchingNextPage}
                            onPress={query.fetchNextPage}
                        />
                    )}
                </RowGroup>
            )}
            <ErrorNotice error={query.error} onRetry={query.refetch} />
        </View>
    );
}

function RecordRows({ person }: { person: Person }) {
    const { t } = useTranslation('people');
    const navigation = useNavigation();
    const { checkInLabel } = useActivityLabels(person);
    const hasTraining = useHasScope('workstation');
    const hasCheckIns = useHasScope('wellbeing');
    const isSelf = useMe().user.id === person.id;
    return (
        <RowGroup title={t('person.records')} footer={isSelf || person.removedAt ? undefined : t('person.accessHint')}>
            {hasTraining && (
                <Row
                    icon="play-circle"
                    title={t('person.training')}
                    subtitle={t('person.trainingHint')}
                    onPress={() => navigation.navigate('PersonTraining', { userId: person.id })}
                />
            )}
            {hasCheckIns && (
                <Row
                    icon="smile"
                    title={t('person.checkIns')}
                    subtitle={checkInLabel}
                    onPress={() => navigation.navigate('PersonCheckIns', { userId: person.id })}
                />
            )}
            {!isSelf && <PersonExportRow person={person} />}
        </RowGroup>
    );
}

function PersonSkeleton() {
    return (
        <>
            <View className="items-center gap-3 pb-6 pt-1">
                <Skeleton className="size-20 rounded-full" />
                <Skeleton className="h-6 w-40" />
                <Skeleton className="h-4 w-52" />
            </View>
            <SkeletonRows rowCount={4} />
        </>
    );
}

/** Shows only summaries, none of which creates an access event. */
export function PersonDetail({ userId }: { userId: string }) {
    const { t } = useTranslation('people');
    const query = usePerson(userId);
    const hasWorkstationScope = useHasScope('workstation');
    const canManagePeople = useHasScope('all');
    return (
        <Screen
            title={t('person.title')}
            onRefresh={() =>
                invalidateRoutes(
                    apiRoutes.getPerson,
                    apiRoutes.listPersonAssessments,
                    apiRoutes.getReviewDate,
                    apiRoutes.getPersonReminder
                )
            }
        >
            <QueryView query={query} skeleton={<PersonSkeleton />}>
                {person => (
                    <>
                        <PersonProfile person={person} />
                        <PersonTeamRow person={person} />
                        <AssessmentRows userId={userId} />
                        {hasWorkstationScope && !person.removedAt && <ReviewDateRow person={person} />}
                        <PersonReminder person={person} />
                        <RecordRows person={person} />
                        {!person.removedAt && <MemberActions person={person} />}
                        {person.removedAt && canManagePeople && <DeletePersonData person={person} />}
                        <ScopeNotice />
                    </>
                )}
            </QueryView>
        </Screen>
    );
}
