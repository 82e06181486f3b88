import { IncidentRow } from '@entities/incidents/IncidentRow';
import { OutboxBanner } from '@features/outbox/OutboxBanner';
import { TeamFilterChip } from '@features/teams/TeamFilterChip';
import { useNavigation } from '@react-navigation/native';
import { useIncidents } from '@shared/hooks/incidents/use-incidents';
import { Button, EmptyState, QueryList, Screen, SegmentedControl } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const FILTERS = ['all', 'new'] as const;

export function IncidentList({ initialFilter }: { initialFilter: (typeof FILTERS)[number] }) {
    const { t } = useTranslation('incidents');
    const navigation = useNavigation();
    const [filter, setFilter] = useState(initialFilter);
    const query = useIncidents(filter);

    return (
        <Screen
            title={t('list.title')}
            body="fixed"
            subheader={
                <>
                    <SegmentedControl
                        label={t('list.filter')}
                        options={FILTERS.map(value => ({ value, label: t(`list.${value}`) }))}
                        value={filter}
                        onChange={setFilter}
                    />
                    <TeamFilterChip />
                    <OutboxBanner />
                </>
            }
            footer={
                <Button
                    variant="secondary"
                    icon="plus"
                    label={t('list.record')}
                    onPress={() => navigation.navigate('IncidentPerson')}
                />
            }
        >
            <QueryList
                query={query}
                renderItem={incident => (
                    <IncidentRow
                        incident={incident}
                        onPress={() => navigation.navigate('Incident', { incidentId: incident.id })}
                    />
                )}
                empty={
                    <EmptyState
                        illustration="allClear"
                        title={t(`list.emptyTitle.${filter}`)}
                        message={t('list.empty')}
                    />
                }
            />
        </Screen>
    );
}
