import { PeopleSearchField, usePeopleSearch } from '@features/people/PeopleSearchField';
import { TeamFilterChip } from '@features/teams/TeamFilterChip';
import { useNavigation } from '@react-navigation/native';
import { usePeopleCounts } from '@shared/hooks/people/use-people';
import { useHasScope } from '@shared/hooks/session';
import { useTeamFilter } from '@shared/hooks/teams/use-teams';
import { Chips, Screen } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteList, MemberList, type DirectoryFilter } from './PeopleLists';

const FILTERS: DirectoryFilter[] = ['all', 'high_risk', 'due', 'invited', 'administrators', 'removed'];

/** Each navigation with new `params` applies their filter and clears the search. */
export function PeopleDirectory({ params }: { params: { filter?: DirectoryFilter } | undefined }) {
    const { t } = useTranslation('people');
    const navigation = useNavigation();
    const counts = usePeopleCounts().data;
    const canInvite = useHasScope('all');
    const teamId = useTeamFilter()?.id;
    const searchState = usePeopleSearch();
    const [selectedFilter, setFilter] = useState(params?.filter ?? 'all');
    const [appliedParams, setAppliedParams] = useState(params);
    if (params !== appliedParams) {
        setAppliedParams(params);
        setFilter(params?.filter ?? 'all');
        searchState.setText('');
    }
    const filters = FILTERS.filter(value => canInvite || value !== 'invited');
    const filter = filters.includes(selectedFilter) ? selectedFilter : 'all';
    const options = filters.map(value => ({
        value,
        label: t(`filter.${value}`),
        count: value === 'all' ? undefined : counts?.[value] || undefined,
    }));

    return (
        <Screen
            title={t('title')}
            body="fixed"
            action={
                canInvite
                    ? {
                          icon: 'user-plus',
                          label: t('invite.action'),
                          onPress: () => navigation.navigate('InvitePerson'),
                      }
                    : undefined
            }
            subheader={
                <>
                    <PeopleSearchField state={searchState} count={counts?.[filter]} />
                    <Chips label={t('filterLabel')} options={options} value={filter} onChange={setFilter} />
                    <TeamFilterChip />
                </>
            }
        >
            {!searchState.isTooLong &&
                (filter === 'invited' ? (
                    <InviteList key={teamId} search={searchState.search} />
                ) : (
                    <MemberList key={`${filter} ${teamId}`} filter={filter} search={searchState.search} />
                ))}
        </Screen>
    );
}
