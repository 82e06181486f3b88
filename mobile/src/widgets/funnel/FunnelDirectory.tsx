import { PeopleSearchField, usePeopleSearch } from '@features/people/PeopleSearchField';
import { ReminderSettingsSheet } from '@features/reminders/ReminderSettingsSheet';
import { TeamFilterChip } from '@features/teams/TeamFilterChip';
import { FUNNEL_FILTERS, NO_TEAM_ID, type FunnelFilter } from '@nookwell/contract';
import { useFunnel } from '@shared/hooks/funnel/use-funnel';
import { useTeamFilter } from '@shared/hooks/teams/use-teams';
import { Chips, Screen } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FunnelEntryList } from './FunnelEntryList';

interface FunnelDirectoryProps {
    initialFilter: FunnelFilter;
    /** Lists the people who have no team, in place of the team filter. */
    isWithoutTeam?: boolean;
}

/** The people behind each figure of the funnel. */
export function FunnelDirectory({ initialFilter, isWithoutTeam }: FunnelDirectoryProps) {
    const { t } = useTranslation('reminders');
    const [filter, setFilter] = useState(initialFilter);
    const [areSettingsOpen, setAreSettingsOpen] = useState(false);
    const searchState = usePeopleSearch();
    const team = useTeamFilter();
    const teamId = isWithoutTeam ? NO_TEAM_ID : team?.id;
    const { data: funnel } = useFunnel(teamId);
    const options = FUNNEL_FILTERS.map(value => ({ value, label: t(`filter.${value}`), count: funnel?.[value] }));

    return (
        <Screen
            title={t(isWithoutTeam ? 'teams.noTeam' : 'funnel.title')}
            body="fixed"
            action={{ icon: 'bell', label: t('settings.title'), onPress: () => setAreSettingsOpen(true) }}
            subheader={
                <>
                    <PeopleSearchField state={searchState} count={funnel?.[filter]} />
                    <Chips label={t('filter.label')} options={options} value={filter} onChange={setFilter} />
                    {!isWithoutTeam && <TeamFilterChip />}
                </>
            }
        >
            {!searchState.isTooLong && (
                <FunnelEntryList
                    key={`${filter} ${teamId}`}
                    filter={filter}
                    search={searchState.search}
                    teamId={teamId}
                />
            )}
            {areSettingsOpen && <ReminderSettingsSheet onClose={() => setAreSettingsOpen(false)} />}
        </Screen>
    );
}
