import { profileUpdateSchema, TEXT_LIMITS } from '@nookwell/contract';
import { useDiscardConfirmation } from '@shared/hooks/forms/use-discard-guard';
import { useMe } from '@shared/hooks/session';
import { useUpdateProfile } from '@shared/hooks/settings/use-account-mutations';
import { Button, ErrorNotice, FormTextField, Sheet, showToast, useSchemaForm } from '@shared/ui';
import { useTranslation } from 'react-i18next';

const displayNameSchema = profileUpdateSchema.pick({ displayName: true }).required();

/** Mounted only while it is open, so that the form starts from the current name. */
export function DisplayNameSheet({ onClose }: { onClose: () => void }) {
    const { t } = useTranslation(['settings', 'common']);
    const form = useSchemaForm(displayNameSchema, { displayName: useMe().user.displayName });
    const { isDirty } = form.formState;
    const updateProfile = useUpdateProfile();
    const confirmDiscard = useDiscardConfirmation();

    function handleSuccess() {
        showToast(t('name.saved'));
        onClose();
    }

    async function handleClose() {
        if (!isDirty || (await confirmDiscard())) onClose();
    }

    const submitForm = form.handleSubmit(values => updateProfile.mutate(values, { onSuccess: handleSuccess }));

    return (
        <Sheet
            isOpen
            title={t('name.title')}
            onClose={handleClose}
            footer={
                <Button label={t('common:actions.save')} isLoading={updateProfile.isPending} onPress={submitForm} />
            }
        >
            <FormTextField
                autoFocus
                control={form.control}
                name="displayName"
                label={t('name.label')}
                maxCharacters={TEXT_LIMITS.name}
                autoComplete="name"
                autoCapitalize="words"
                autoCorrect={false}
                enterKeyHint="done"
                onSubmitEditing={() => submitForm()}
            />
            <ErrorNotice error={updateProfile.error} />
        </Sheet>
    );
}
