import { TeamChoices } from '@entities/teams/TeamChoices';
import { setTeamFilter, useTeamFilter, useTeams } from '@shared/hooks/teams/use-teams';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { Icon, Sheet, showToast, SpringPressable, Text } from '@shared/ui';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

/** Says why the screen shows all teams once the filtered team no longer exists. */
function useDeletedTeamToast(): void {
    const { t } = useTranslation('teams');
    const { data: teams } = useTeams();
    const team = useTeamFilter();
    const previousTeamRef = useRef(team);
    useEffect(() => {
        const previousTeam = previousTeamRef.current;
        previousTeamRef.current = team;
        if (previousTeam && teams?.every(({ id }) => id !== previousTeam.id)) {
            showToast(t('filter.gone', { name: previousTeam.name }), 'danger');
        }
    }, [t, team, teams]);
}

/** Shows and changes the team filter of all administrator screens. Renders nothing in an organisation without teams. */
export function TeamFilterChip() {
    const { t } = useTranslation('teams');
    const { data: teams = [], refetch } = useTeams();
    const team = useTeamFilter();
    const [isOpen, setIsOpen] = useState(false);
    useDeletedTeamToast();
    if (teams.length === 0) return null;

    const tone = team ? 'inverse' : 'default';
    return (
        <>
            <SpringPressable
                label={team ? t('filter.current', { name: team.name }) : t('filter.all')}
                onPress={() => {
                    setIsOpen(true);
                    void refetch();
                }}
                containerClassName="max-w-full self-start py-0.5"
                className={mergeClassNames(
                    'min-h-10 flex-row items-center gap-1.5 rounded-full px-3.5 py-1',
                    team ? 'bg-foreground' : 'bg-card'
                )}
            >
                <Icon name="users" size={15} tone={tone} />
                <Text variant="caption" tone={tone} numberOfLines={1} className="shrink font-semibold">
                    {team?.name ?? t('filter.all')}
                </Text>
                <Icon name="chevron-down" size={15} tone={tone} />
            </SpringPressable>
            {isOpen && (
                <Sheet isOpen title={t('filter.title')} onClose={() => setIsOpen(false)}>
                    <TeamChoices
                        teams={teams}
                        selectedId={team?.id}
                        noneLabel={t('filter.all')}
                        onSelect={selectedTeam => {
                            setTeamFilter(selectedTeam?.id);
                            setIsOpen(false);
                        }}
                    />
                </Sheet>
            )}
        </>
    );
}
