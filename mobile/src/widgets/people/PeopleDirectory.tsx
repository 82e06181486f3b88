import { countCodePoints, TEXT_LIMITS } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { usePeopleCounts } from '@shared/hooks/people/use-people';
import { useDebouncedValue } from '@shared/hooks/use-debounced-value';
import { Chips, FieldError, Screen, SearchField } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteList, MemberList, type DirectoryFilter } from './PeopleLists';

const SEARCH_DELAY_MS = 250;
const FILTERS: DirectoryFilter[] = ['all', 'high_risk', 'due', 'invited', 'administrators', 'removed'];

/** Each navigation with new `params` applies their filter and clears the search. */
export function PeopleDirectory({ params }: { params: { filter?: DirectoryFilter } | undefined }) {
    const { t } = useTranslation(['people', 'common']);
    const navigation = useNavigation();
    const counts = usePeopleCounts().data;
    const [searchText, setSearchText] = useState('');
    const [filter, setFilter] = useState(params?.filter ?? 'all');
    const [appliedParams, setAppliedParams] = useState(params);
    if (params !== appliedParams) {
        setAppliedParams(params);
        setFilter(params?.filter ?? 'all');
        setSearchText('');
    }
    const debouncedSearch = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
    const search = searchText === '' ? '' : debouncedSearch;
    const isSearchTooLong = countCodePoints(search) > TEXT_LIMITS.search;
    const options = FILTERS.map(value => ({
        value,
        label: t(`filter.${value}`),
        count: value === 'all' ? undefined : counts?.[value] || undefined,
    }));

    return (
        <Screen
            title={t('title')}
            body="fixed"
            action={{
                icon: 'user-plus',
                label: t('invite.action'),
                onPress: () => navigation.navigate('InvitePerson'),
            }}
            subheader={
                <>
                    <SearchField
                        label={counts?.[filter] ? t('search', { count: counts[filter] }) : t('searchWithoutCount')}
                        value={searchText}
                        onChangeText={setSearchText}
                    />
                    {isSearchTooLong && (
                        <FieldError message={t('common:validation.tooLong', { maximum: TEXT_LIMITS.search })} />
                    )}
                    <Chips label={t('filterLabel')} options={options} value={filter} onChange={setFilter} />
                </>
            }
        >
            {!isSearchTooLong &&
                (filter === 'invited' ? (
                    <InviteList search={search} />
                ) : (
                    <MemberList key={filter} filter={filter} search={search} />
                ))}
        </Screen>
    );
}
