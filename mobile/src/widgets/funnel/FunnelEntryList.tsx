import { InviteRow } from '@entities/people/InviteRow';
import { PersonRow } from '@entities/people/PersonRow';
import { InviteSheet } from '@features/people/InviteSheet';
import { RemindAllCard } from '@features/reminders/RemindAllCard';
import { apiRoutes, type FunnelEntry, type FunnelFilter, type Invite } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { invalidateRoutes } from '@shared/api/queries';
import { useFunnelEntries } from '@shared/hooks/funnel/use-funnel';
import { EmptyState, Hint, QueryList, SectionHeading } from '@shared/ui';
import type { IllustrationName } from '@shared/ui/illustrations';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

const EMPTY_ILLUSTRATIONS: Record<FunnelFilter, IllustrationName> = {
    outstanding: 'allClear',
    not_joined: 'mailSent',
    not_assessed: 'allClear',
    invited: 'people',
    joined: 'people',
    assessed: 'people',
    signed_off: 'people',
};

const MIXED_FILTERS: FunnelFilter[] = ['outstanding', 'invited'];
const ASSESSED_FILTERS: FunnelFilter[] = ['assessed', 'signed_off'];

function refreshFunnel(): Promise<void> {
    return invalidateRoutes(apiRoutes.listFunnelEntries, apiRoutes.getFunnel, apiRoutes.getReminderReach);
}

interface FunnelEntryListProps {
    filter: FunnelFilter;
    search: string;
    teamId: string | undefined;
}

export function FunnelEntryList({ filter, search, teamId }: FunnelEntryListProps) {
    const { t } = useTranslation(['reminders', 'people']);
    const navigation = useNavigation();
    const query = useFunnelEntries(filter, search, teamId);
    const [selectedInvite, setSelectedInvite] = useState<Invite | null>(null);
    const openPerson = useCallback((userId: string) => navigation.navigate('Person', { userId }), [navigation]);
    const hasEntries = Boolean(query.data?.length);

    function renderEntry(entry: FunnelEntry) {
        if (entry.type === 'member') return <PersonRow person={entry} onPress={openPerson} />;
        const { code } = entry;
        return <InviteRow invite={entry} onPress={code ? () => setSelectedInvite({ ...entry, code }) : undefined} />;
    }

    return (
        <>
            <QueryList
                query={{ ...query, refetch: refreshFunnel }}
                renderItem={renderEntry}
                getSectionKey={entry => entry.type}
                renderSectionHeader={
                    MIXED_FILTERS.includes(filter)
                        ? ({ type }) => (
                              <SectionHeading title={t(type === 'member' ? 'filter.joined' : 'filter.not_joined')} />
                          )
                        : undefined
                }
                header={
                    hasEntries &&
                    !ASSESSED_FILTERS.includes(filter) && (
                        <RemindAllCard filter={filter} search={search} teamId={teamId} />
                    )
                }
                footer={hasEntries && !query.hasNextPage && <Hint icon="users" text={t('funnel.hint')} />}
                empty={
                    <EmptyState
                        illustration={search ? 'search' : EMPTY_ILLUSTRATIONS[filter]}
                        title={search ? t('people:noMatches.title') : t(`empty.${filter}.title`)}
                        message={search ? t('people:noMatches.message') : t(`empty.${filter}.message`)}
                    />
                }
            />
            {selectedInvite && <InviteSheet invite={selectedInvite} onClose={() => setSelectedInvite(null)} />}
        </>
    );
}
