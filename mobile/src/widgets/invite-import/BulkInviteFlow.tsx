import { ImportQuestionStep } from '@features/invite-import/ImportQuestionStep';
import { InviteDeliveryProgress } from '@features/invite-import/InviteDeliveryProgress';
import { InviteListInput } from '@features/invite-import/InviteListInput';
import { InviteListPreview } from '@features/invite-import/InviteListPreview';
import { TeamsUpdated } from '@features/invite-import/TeamsUpdated';
import type { ImportLayout } from '@nookwell/contract';
import { useDiscardGuard } from '@shared/hooks/forms/use-discard-guard';
import { loadImportStep, type ImportAnswers, type ImportStep } from '@shared/hooks/invite-import/use-invite-import';
import { useState } from 'react';

export function BulkInviteFlow() {
    const [pastedText, setPastedText] = useState('');
    const [steps, setSteps] = useState<ImportStep[]>([]);
    const [invitedCount, setInvitedCount] = useState<number>();
    const step = steps.at(-1);
    useDiscardGuard(invitedCount === undefined && (step !== undefined || pastedText.trim() !== ''));

    const closeStep = () => setSteps(steps.slice(0, -1));
    async function openNextStep(answers: ImportAnswers, layout?: ImportLayout) {
        setSteps([...steps, await loadImportStep(answers, layout)]);
    }

    if (invitedCount === 0) return <TeamsUpdated />;
    if (invitedCount) return <InviteDeliveryProgress invitedCount={invitedCount} />;
    if (!step) {
        return (
            <InviteListInput
                pastedText={pastedText}
                onPastedTextChange={setPastedText}
                onSubmit={list => openNextStep({ list })}
            />
        );
    }
    if (step.name === 'preview') {
        return (
            <InviteListPreview
                step={step}
                onBack={closeStep}
                onRestart={() => setSteps([])}
                onImported={setInvitedCount}
            />
        );
    }
    // Each sheet has columns of its own.
    const layout = step.name === 'sheet' ? undefined : step.layout;
    return (
        <ImportQuestionStep
            key={step.name}
            step={step}
            onAnswer={answer => openNextStep({ ...step.answers, ...answer }, layout)}
            onBack={closeStep}
        />
    );
}
