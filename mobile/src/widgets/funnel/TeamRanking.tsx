import { TeamFunnelRow } from '@entities/funnel/TeamFunnelRow';
import { NO_TEAM_ID, type Team } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useTeamFunnels } from '@shared/hooks/funnel/use-funnel';
import { setTeamFilter } from '@shared/hooks/teams/use-teams';
import { EmptyState, Hint, QueryList, Screen } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function TeamRanking() {
    const { t } = useTranslation('reminders');
    const navigation = useNavigation();
    const query = useTeamFunnels();

    function openTeam(team: Team | null) {
        if (team) setTeamFilter(team.id);
        navigation.navigate('Funnel', { filter: 'outstanding', isWithoutTeam: !team });
    }

    return (
        <Screen title={t('teams.title')} body="fixed">
            <QueryList
                query={query}
                keyExtractor={({ team }) => team?.id ?? NO_TEAM_ID}
                renderItem={teamFunnel => <TeamFunnelRow {...teamFunnel} onPress={() => openTeam(teamFunnel.team)} />}
                footer={Boolean(query.data?.length) && <Hint icon="bar-chart-2" text={t('teams.hint')} />}
                empty={
                    <EmptyState
                        illustration="people"
                        title={t('empty.invited.title')}
                        message={t('empty.invited.message')}
                    />
                }
            />
        </Screen>
    );
}
