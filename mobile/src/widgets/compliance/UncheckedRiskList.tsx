import { TeamFilterChip } from '@features/teams/TeamFilterChip';
import { useNavigation } from '@react-navigation/native';
import { useUncheckedRisks } from '@shared/hooks/compliance/use-risk-records';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { EmptyState, QueryList, Row, Screen } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function UncheckedRiskList() {
    const { t } = useTranslation(['compliance', 'assessment']);
    const navigation = useNavigation();
    const { formatShortDate } = useFormatters();
    const query = useUncheckedRisks();
    return (
        <Screen body="fixed" title={t('check.title')} subheader={<TeamFilterChip />}>
            <QueryList
                query={query}
                renderItem={({ id, title, person, resolvedAt }) => (
                    <Row
                        title={title}
                        subtitle={`${person.displayName} · ${t('assessment:risk.resolvedOn', { date: formatShortDate(resolvedAt) })}`}
                        onPress={() => navigation.navigate('RiskRecord', { riskItemId: id })}
                    />
                )}
                empty={
                    <EmptyState
                        illustration="allClear"
                        title={t('check.emptyTitle')}
                        message={t('check.emptyMessage')}
                    />
                }
            />
        </Screen>
    );
}
