import { AdministratorNoteHint, OwnNoteHint } from '@entities/risk/NoteHints';
import { apiRoutes, type AssessmentDetail } from '@nookwell/contract';
import { useSignOff } from '@shared/hooks/reviews/use-reviews';
import { useSchemaForm } from '@shared/hooks/forms/use-schema-form';
import { useMe } from '@shared/hooks/session';
import { triggerSuccessHaptic } from '@shared/lib/haptics';
import { FormNoteField, FormSheet, showToast, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';

interface SignOffSheetProps {
    assessment: AssessmentDetail;
    /** The person whose assessment `onSignedOff` opens, if any. */
    nextName: string | undefined;
    onSignedOff: () => void;
    onClose: () => void;
}

export function SignOffSheet({ assessment, nextName, onSignedOff, onClose }: SignOffSheetProps) {
    const { t } = useTranslation(['compliance', 'reviews']);
    const isOwnAssessment = useMe().user.id === assessment.userId;
    const signOffMutation = useSignOff(assessment.id);
    const form = useSchemaForm(apiRoutes.signOffAssessment.body, { comment: '' });
    const name = assessment.person.displayName;

    function handleSuccess() {
        triggerSuccessHaptic();
        showToast(nextName ? t('reviews:signOff.doneWithNext', { name: nextName }) : t('signOff.done'));
        onClose();
        onSignedOff();
    }

    return (
        <FormSheet
            title={t('signOff.title')}
            submitLabel={t('signOff.action')}
            isDirty={form.formState.isDirty}
            isPending={signOffMutation.isPending}
            error={signOffMutation.error}
            onSubmit={form.handleSubmit(body => signOffMutation.mutate(body, { onSuccess: handleSuccess }))}
            onClose={onClose}
        >
            <Text tone="muted" className="px-1">
                {isOwnAssessment ? t('signOff.selfMessage') : t('signOff.message', { name })}
            </Text>
            <FormNoteField control={form.control} name="comment" label={t('signOff.comment')} />
            {isOwnAssessment ? (
                <OwnNoteHint isConfidential={false} />
            ) : (
                <AdministratorNoteHint name={name} isExported />
            )}
        </FormSheet>
    );
}
