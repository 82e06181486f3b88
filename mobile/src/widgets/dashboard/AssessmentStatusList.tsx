import { PersonRow } from '@entities/people/PersonRow';
import { TeamFilterChip } from '@features/teams/TeamFilterChip';
import { useNavigation } from '@react-navigation/native';
import { useDashboard } from '@shared/hooks/dashboard/use-dashboard';
import { useEmployeesByAssessment } from '@shared/hooks/people/use-people';
import { Chips, EmptyState, Hint, QueryList, Screen } from '@shared/ui';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

/** The employees whom the dashboard's assessment share counts. */
export function AssessmentStatusList() {
    const { t } = useTranslation('dashboard');
    const navigation = useNavigation();
    const [status, setStatus] = useState<'due' | 'current'>('due');
    const query = useEmployeesByAssessment(status === 'due');
    const { data: dashboard, refetch: refetchCounts } = useDashboard();
    const openPerson = useCallback((userId: string) => navigation.navigate('Person', { userId }), [navigation]);

    const currentCount = dashboard?.currentAssessmentCount ?? undefined;
    const dueCount = dashboard && dashboard.employeeCount - (currentCount ?? 0);
    const options = [
        { value: 'due', label: t('assessments.due.label'), count: dueCount },
        { value: 'current', label: t('assessments.current.label'), count: currentCount },
    ] as const;
    const emptyKind = dashboard?.employeeCount === 0 ? 'noEmployees' : status;

    return (
        <Screen
            title={t('assessments.title')}
            body="fixed"
            subheader={
                <>
                    <Chips label={t('assessments.filterLabel')} options={options} value={status} onChange={setStatus} />
                    <TeamFilterChip />
                </>
            }
        >
            <QueryList
                key={status}
                query={{ ...query, refetch: () => Promise.all([query.refetch(), refetchCounts()]) }}
                renderItem={person => <PersonRow person={person} onPress={openPerson} />}
                footer={Boolean(query.data?.length) && <Hint icon="users" text={t('assessments.hint')} />}
                empty={
                    <EmptyState
                        illustration={emptyKind === 'due' ? 'allClear' : 'people'}
                        title={t(`assessments.${emptyKind}.emptyTitle`)}
                        message={t(`assessments.${emptyKind}.emptyMessage`)}
                    />
                }
            />
        </Screen>
    );
}
