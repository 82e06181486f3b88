import { TeamChoices } from '@entities/teams/TeamChoices';
import { ConflictChoices, ConflictFooter } from '@features/editors/ConflictChoices';
import { SaveFooter } from '@features/editors/SaveFooter';
import { teamInputSchema, type Team } from '@nookwell/contract';
import { useRecordEditor } from '@shared/hooks/editors/use-record-editor';
import { useDiscardConfirmation } from '@shared/hooks/forms/use-discard-guard';
import { teamApi, useDeleteTeam, useMergeTeam } from '@shared/hooks/teams/use-team-mutations';
import { useConfirmation } from '@shared/hooks/use-confirmation';
import { ErrorNotice, FormTextField, Row, RowGroup, Sheet, showToast } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TeamChangeError } from './TeamChangeError';

interface TeamSheetProps {
    team: Team;
    otherTeams: Team[];
    onClose: () => void;
}

/** Renames, merges and deletes a team. One sheet holds all three, since iOS cannot swap two modals in one frame. */
export function TeamSheet({ team, otherTeams, onClose }: TeamSheetProps) {
    const { t } = useTranslation('teams');
    const [isMerging, setIsMerging] = useState(false);
    const requestConfirmation = useConfirmation();
    const mergeMutation = useMergeTeam(team);
    const deleteMutation = useDeleteTeam(team);
    const editor = useRecordEditor(
        { record: team, api: teamApi, schema: teamInputSchema, getValues: ({ name }) => ({ name }) },
        outcome => outcome?.status === 'saved' && closeWithToast(t('editor.saved'))
    );
    const confirmDiscard = useDiscardConfirmation(editor.saveState);

    function closeWithToast(message: string) {
        onClose();
        showToast(message);
    }

    async function handleClose() {
        if (editor.saveState !== 'saving' && (!editor.hasUnsavedEdits || (await confirmDiscard()))) onClose();
    }

    async function mergeTeam(target: Team) {
        const names = { name: team.name, targetName: target.name };
        const isConfirmed = await requestConfirmation({
            title: t('merge.question', names),
            message: t('merge.message', names),
            confirmLabel: t('merge.confirm'),
            isDestructive: true,
        });
        if (isConfirmed) mergeMutation.mutate(target, { onSuccess: () => closeWithToast(t('merge.success')) });
    }

    async function deleteTeam() {
        const isConfirmed = await requestConfirmation({
            title: t('delete.question', { name: team.name }),
            message: t('delete.message'),
            confirmLabel: t('delete.confirm'),
            isDestructive: true,
        });
        if (isConfirmed) deleteMutation.mutate(undefined, { onSuccess: () => closeWithToast(t('delete.success')) });
    }

    if (isMerging) {
        return (
            <Sheet
                isOpen
                title={t('merge.title', { name: team.name })}
                onClose={() => setIsMerging(false)}
                footer={mergeMutation.error && <TeamChangeError error={mergeMutation.error} />}
            >
                <TeamChoices
                    teams={otherTeams}
                    selectedId={mergeMutation.isPending ? mergeMutation.variables.id : undefined}
                    disabled={mergeMutation.isPending}
                    onSelect={target => target && void mergeTeam(target)}
                />
            </Sheet>
        );
    }
    return (
        <Sheet
            isOpen
            title={t('editor.title')}
            onClose={handleClose}
            footer={editor.conflict ? <ConflictFooter editor={editor} /> : <SaveFooter editor={editor} />}
        >
            {editor.conflict ? (
                <ConflictChoices editor={editor} fields={{ name: { label: t('editor.name') } }} />
            ) : (
                <>
                    <FormTextField control={editor.form.control} name="name" label={t('editor.name')} />
                    <RowGroup>
                        {otherTeams.length > 0 && (
                            <Row icon="git-merge" title={t('merge.open')} onPress={() => setIsMerging(true)} />
                        )}
                        <Row
                            icon="trash-2"
                            tone="danger"
                            title={t('delete.open')}
                            hasChevron={false}
                            disabled={deleteMutation.isPending}
                            onPress={deleteTeam}
                        />
                    </RowGroup>
                    <ErrorNotice error={deleteMutation.error} />
                </>
            )}
        </Sheet>
    );
}
