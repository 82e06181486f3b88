import { TeamChoices } from '@entities/teams/TeamChoices';
import { getTeamKey, nameSchema, type Person, type Team } from '@nookwell/contract';
import { useHasScope } from '@shared/hooks/session';
import { useSetPersonTeam } from '@shared/hooks/teams/use-team-mutations';
import { useTeams } from '@shared/hooks/teams/use-teams';
import { Button, QueryView, Row, RowGroup, Sheet, showToast } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TeamChangeError } from './TeamChangeError';

function PersonTeamSheet({ person, onClose }: { person: Person; onClose: () => void }) {
    const { t } = useTranslation('teams');
    const query = useTeams();
    const { mutate, error, isPending } = useSetPersonTeam(person.id, person.teamId);

    function saveTeam(choice: Team | string | undefined) {
        mutate(choice, {
            onSuccess() {
                onClose();
                showToast(t('person.success'));
            },
        });
    }

    function renderAddition(search: string) {
        const name = nameSchema.safeParse(search).data;
        if (!name || query.data?.some(team => getTeamKey(team.name) === getTeamKey(name))) return null;
        return (
            <Button
                icon="plus"
                label={t('person.add', { name })}
                isLoading={isPending}
                onPress={() => saveTeam(name)}
            />
        );
    }

    return (
        <Sheet isOpen title={t('person.title')} onClose={onClose} footer={error && <TeamChangeError error={error} />}>
            <QueryView query={query}>
                {teams => (
                    <TeamChoices
                        teams={teams}
                        selectedId={person.teamId ?? undefined}
                        noneLabel={t('person.none')}
                        renderAddition={renderAddition}
                        disabled={isPending}
                        onSelect={team => (person.teamId === (team?.id ?? null) ? onClose() : saveTeam(team))}
                    />
                )}
            </QueryView>
        </Sheet>
    );
}

/** A person's team. An administrator who manages people can change it, unless the person was removed. */
export function PersonTeamRow({ person }: { person: Person }) {
    const { t } = useTranslation('teams');
    const { data: teams } = useTeams();
    const [isOpen, setIsOpen] = useState(false);
    const isEditable = useHasScope('all') && !person.removedAt;
    if (!isEditable && !person.teamId) return null;

    const teamName = person.teamId ? teams?.find(team => team.id === person.teamId)?.name : t('person.none');
    return (
        <>
            <RowGroup>
                <Row
                    icon="users"
                    title={t('person.title')}
                    value={teamName}
                    onPress={isEditable ? () => setIsOpen(true) : undefined}
                />
            </RowGroup>
            {isOpen && isEditable && <PersonTeamSheet person={person} onClose={() => setIsOpen(false)} />}
        </>
    );
}
