import { ActionCard } from '@entities/action/ActionCard';
import { ActionSheet } from '@features/compliance/ActionSheet';
import { TeamFilterChip } from '@features/teams/TeamFilterChip';
import { actionFilterSchema, type ActionFilter, type ActionSummary } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useActions } from '@shared/hooks/compliance/use-compliance';
import { useTeamFilter } from '@shared/hooks/teams/use-teams';
import { Chips, EmptyState, QueryList, Screen } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface ActionListProps {
    filter: ActionFilter;
    onFilterChange: (filter: ActionFilter) => void;
}

export function ActionList({ filter, onFilterChange }: ActionListProps) {
    const { t } = useTranslation('compliance');
    const navigation = useNavigation();
    const query = useActions(filter);
    const teamId = useTeamFilter()?.id;
    const [editedAction, setEditedAction] = useState<ActionSummary | null>(null);

    function openTimeline({ riskItemId }: ActionSummary) {
        setEditedAction(null);
        navigation.navigate('RiskRecord', { riskItemId });
    }

    const chips = (
        <>
            <Chips
                label={t('actions.filterLabel')}
                options={actionFilterSchema.options.map(value => ({ value, label: t(`actions.filter.${value}`) }))}
                value={filter}
                onChange={onFilterChange}
            />
            <TeamFilterChip />
        </>
    );

    return (
        <Screen body="fixed" title={t('actions.title')} subheader={chips}>
            <QueryList
                key={`${filter}:${teamId}`}
                layout="cards"
                query={query}
                renderItem={action => <ActionCard action={action} onPress={() => setEditedAction(action)} />}
                empty={
                    <EmptyState
                        illustration={filter === 'overdue' ? 'allClear' : 'actions'}
                        title={t(`actions.empty.${filter}.title`)}
                        message={t(`actions.empty.${filter}.message`)}
                    />
                }
            />
            {editedAction && (
                <ActionSheet
                    action={editedAction}
                    onClose={() => setEditedAction(null)}
                    onOpenTimeline={() => openTimeline(editedAction)}
                />
            )}
        </Screen>
    );
}
