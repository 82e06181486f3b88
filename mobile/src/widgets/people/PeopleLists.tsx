import { InviteRow } from '@entities/people/InviteRow';
import { PersonRow } from '@entities/people/PersonRow';
import { ScopeNotice } from '@entities/scopes/ScopeNotice';
import { InviteSheet } from '@features/people/InviteSheet';
import { RemindAllCard } from '@features/reminders/RemindAllCard';
import { apiRoutes, type Invite, type PeopleFilter } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { invalidateRoutes } from '@shared/api/queries';
import { useInvites } from '@shared/hooks/people/use-invites';
import { usePeople } from '@shared/hooks/people/use-people';
import { useHasScope } from '@shared/hooks/session';
import { setTeamFilter, useTeamFilter } from '@shared/hooks/teams/use-teams';
import { Button, EmptyState, QueryList } from '@shared/ui';
import type { IllustrationName } from '@shared/ui/illustrations';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

export type DirectoryFilter = PeopleFilter | 'invited';

const EMPTY_ILLUSTRATIONS: Record<DirectoryFilter, IllustrationName> = {
    all: 'people',
    high_risk: 'allClear',
    due: 'allClear',
    invited: 'mailSent',
    administrators: 'people',
    removed: 'history',
};

function refreshDirectory(): Promise<void> {
    return invalidateRoutes(
        apiRoutes.listPeople,
        apiRoutes.listInvites,
        apiRoutes.countPeople,
        apiRoutes.getReminderReach
    );
}

function EmptyDirectory({ filter, search }: { filter: DirectoryFilter; search: string }) {
    const { t } = useTranslation(['people', 'reminders']);
    const navigation = useNavigation();
    const canInvite = useHasScope('all');
    const team = useTeamFilter();
    if (team) {
        return (
            <EmptyState
                illustration="search"
                title={t('noMatches.title')}
                message={t('reminders:teams.noMatches', { name: team.name })}
            >
                <Button
                    variant="secondary"
                    label={t('reminders:teams.showAll')}
                    onPress={() => setTeamFilter(undefined)}
                />
            </EmptyState>
        );
    }
    if (search)
        return <EmptyState illustration="search" title={t('noMatches.title')} message={t('noMatches.message')} />;
    return (
        <EmptyState
            illustration={EMPTY_ILLUSTRATIONS[filter]}
            title={t(`empty.${filter}.title`)}
            message={t(`empty.${filter}.message`)}
        >
            {canInvite && (filter === 'all' || filter === 'invited') && (
                <Button label={t('invite.people')} onPress={() => navigation.navigate('InvitePerson')} />
            )}
        </EmptyState>
    );
}

export function MemberList({ filter, search }: { filter: PeopleFilter; search: string }) {
    const navigation = useNavigation();
    const query = usePeople(filter, search);
    const openPerson = useCallback((userId: string) => navigation.navigate('Person', { userId }), [navigation]);
    const team = useTeamFilter();
    const isEveryone = filter === 'all' && !team;
    const canRemind = useHasScope('workstation') && !isEveryone && Boolean(query.data?.length);
    const isSoleMember = isEveryone && !search && !query.isPlaceholderData && query.data?.length === 1;
    const emptyState = <EmptyDirectory filter={filter} search={search} />;
    return (
        <QueryList
            query={{ ...query, refetch: refreshDirectory }}
            header={canRemind && filter !== 'removed' && <RemindAllCard filter={filter} search={search} />}
            renderItem={person => <PersonRow person={person} onPress={openPerson} />}
            empty={emptyState}
            footer={isSoleMember ? emptyState : <ScopeNotice />}
        />
    );
}

export function InviteList({ search }: { search: string }) {
    const query = useInvites(search);
    const [selectedInvite, setSelectedInvite] = useState<Invite | null>(null);
    return (
        <>
            <QueryList
                query={{ ...query, refetch: refreshDirectory }}
                header={Boolean(query.data?.length) && <RemindAllCard filter="invites" search={search} />}
                renderItem={invite => <InviteRow invite={invite} onPress={() => setSelectedInvite(invite)} />}
                empty={<EmptyDirectory filter="invited" search={search} />}
            />
            {selectedInvite && (
                <InviteSheet
                    invite={query.data?.find(({ id }) => id === selectedInvite.id) ?? selectedInvite}
                    onClose={() => setSelectedInvite(null)}
                />
            )}
        </>
    );
}
