import { InviteRow } from '@entities/people/InviteRow';
import { PersonRow } from '@entities/people/PersonRow';
import { InviteSheet } from '@features/people/InviteSheet';
import type { Invite, PeopleFilter } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useInvites } from '@shared/hooks/people/use-invites';
import { usePeople } from '@shared/hooks/people/use-people';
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

function EmptyDirectory({ filter, search }: { filter: DirectoryFilter; search: string }) {
    const { t } = useTranslation('people');
    const navigation = useNavigation();
    if (search)
        return <EmptyState illustration="search" title={t('noMatches.title')} message={t('noMatches.message')} />;
    return (
        <EmptyState
            illustration={EMPTY_ILLUSTRATIONS[filter]}
            title={t(`empty.${filter}.title`)}
            message={t(`empty.${filter}.message`)}
        >
            {(filter === 'all' || filter === 'invited') && (
                <Button label={t('invite.people')} onPress={() => navigation.navigate('InvitePerson')} />
            )}
        </EmptyState>
    );
}

export function MemberList({ filter, search }: { filter: PeopleFilter; search: string }) {
    const navigation = useNavigation();
    const query = usePeople(filter, search);
    const openPerson = useCallback((userId: string) => navigation.navigate('Person', { userId }), [navigation]);
    const isSoleMember = filter === 'all' && !search && !query.isPlaceholderData && query.data?.length === 1;
    const emptyState = <EmptyDirectory filter={filter} search={search} />;
    return (
        <QueryList
            query={query}
            renderItem={person => <PersonRow person={person} onPress={openPerson} />}
            empty={emptyState}
            footer={isSoleMember && emptyState}
        />
    );
}

export function InviteList({ search }: { search: string }) {
    const query = useInvites(search);
    const [selectedInvite, setSelectedInvite] = useState<Invite | null>(null);
    return (
        <>
            <QueryList
                query={query}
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
