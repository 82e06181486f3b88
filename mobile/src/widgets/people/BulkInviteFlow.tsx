import { ImportQuestionStep } from '@features/invite-import/ImportQuestionStep';
import { InviteListInput } from '@features/invite-import/InviteListInput';
import { InviteListPreview, type ImportOutcome } from '@features/invite-import/InviteListPreview';
import { TeamsUpdated } from '@features/invite-import/TeamsUpdated';
import { InviteDeliveryProgress } from '@features/people/InviteDeliveryProgress';
import type { ImportLayout } from '@nookwell/contract';
import { useDiscardGuard } from '@shared/hooks/forms/use-discard-guard';
import { loadImportStep, type ImportAnswers, type ImportStep } from '@shared/hooks/people/use-invite-import';
import { useState } from 'react';

export function BulkInviteFlow() {
    const [pastedText, setPastedText] = useState('');
    const [steps, setSteps] = useState<ImportStep[]>([]);
    const [outcome, setOutcome] = useState<ImportOutcome>();
    const step = steps.at(-1);
    useDiscardGuard(!outcome && (step !== undefined || pastedText.trim() !== ''));

    const closeStep = () => setSteps(steps.slice(0, -1));
    async function openNextStep(answers: ImportAnswers, layout?: ImportLayout) {
        setSteps([...steps, await loadImportStep(answers, layout)]);
    }

    if (outcome) {
        const { invitedCount } = outcome;
        return invitedCount === null ? <TeamsUpdated /> : <InviteDeliveryProgress invitedCount={invitedCount} />;
    }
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
            <InviteListPreview step={step} onBack={closeStep} onRestart={() => setSteps([])} onImported={setOutcome} />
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
