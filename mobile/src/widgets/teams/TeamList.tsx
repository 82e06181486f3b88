import { TeamSheet } from '@features/teams/TeamSheet';
import type { Team } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useTeamCounts, useTeams } from '@shared/hooks/teams/use-teams';
import { Banner, Button, EmptyState, QueryList, Row, Screen } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

export function TeamList() {
    const { t } = useTranslation('teams');
    const navigation = useNavigation();
    const query = useTeams();
    const countsQuery = useTeamCounts();
    const [openTeamId, setOpenTeamId] = useState<string>();
    const teams = query.data ?? [];
    const openTeam = teams.find(team => team.id === openTeamId);
    const isOpenTeamGone = openTeamId !== undefined && !openTeam;

    function formatCounts({ id }: Team): string | undefined {
        const counts = countsQuery.data?.find(({ teamId }) => teamId === id);
        if (!counts) return undefined;
        const members = t('memberCount', { count: counts.memberCount });
        return counts.inviteCount > 0 ? `${members} · ${t('inviteCount', { count: counts.inviteCount })}` : members;
    }

    return (
        <Screen
            title={t('title')}
            body="fixed"
            footer={isOpenTeamGone && <Banner isAlert tone="warning" icon="users" title={t('editor.gone')} />}
        >
            <QueryList
                query={{ ...query, refetch: () => Promise.all([query.refetch(), countsQuery.refetch()]) }}
                renderItem={team => (
                    <Row title={team.name} subtitle={formatCounts(team)} onPress={() => setOpenTeamId(team.id)} />
                )}
                empty={
                    <EmptyState illustration="people" title={t('empty.title')} message={t('empty.message')}>
                        <Button label={t('empty.import')} onPress={() => navigation.navigate('BulkInvite')} />
                    </EmptyState>
                }
            />
            {openTeam && (
                <TeamSheet
                    team={openTeam}
                    otherTeams={teams.filter(team => team !== openTeam)}
                    onClose={() => setOpenTeamId(undefined)}
                />
            )}
        </Screen>
    );
}
