import { RowAvatar } from '@entities/people/RowAvatar';
import { PeopleSearchField, usePeopleSearch } from '@features/people/PeopleSearchField';
import { TeamFilterChip } from '@features/teams/TeamFilterChip';
import type { IncidentPerson } from '@shared/config/navigation';
import { usePeople } from '@shared/hooks/people/use-people';
import { formatEmail } from '@shared/lib/format-email';
import { EmptyState, QueryList, Row, Screen, SegmentedControl } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const FILTERS = ['all', 'removed'] as const;

/** Chooses the person for whom an administrator records an incident. */
export function IncidentPersonList({ onSelect }: { onSelect: (person: IncidentPerson) => void }) {
    const { t } = useTranslation('incidents');
    const searchState = usePeopleSearch();
    const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
    const query = usePeople(filter, searchState.isTooLong ? '' : searchState.search);

    return (
        <Screen
            title={t('person.title')}
            body="fixed"
            subheader={
                <>
                    <PeopleSearchField state={searchState} count={undefined} />
                    <SegmentedControl
                        label={t('list.filter')}
                        options={FILTERS.map(value => ({ value, label: t(`person.${value}`) }))}
                        value={filter}
                        onChange={setFilter}
                    />
                    <TeamFilterChip />
                </>
            }
        >
            <QueryList
                query={query}
                renderItem={({ id, displayName, email }) => (
                    <Row
                        title={displayName}
                        subtitle={formatEmail(email)}
                        leading={<RowAvatar name={displayName} />}
                        onPress={() => onSelect({ id, displayName, email })}
                    />
                )}
                empty={<EmptyState illustration="search" title={t('person.emptyTitle')} message={t('person.empty')} />}
            />
        </Screen>
    );
}
