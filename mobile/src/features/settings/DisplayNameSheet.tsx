import { profileUpdateSchema, TEXT_LIMITS } from '@nookwell/contract';
import { useSchemaForm } from '@shared/hooks/forms/use-schema-form';
import { useMe } from '@shared/hooks/session';
import { useUpdateProfile } from '@shared/hooks/settings/use-account-mutations';
import { FormSheet, FormTextField, showToast } from '@shared/ui';
import { useTranslation } from 'react-i18next';

const displayNameSchema = profileUpdateSchema.pick({ displayName: true }).required();

/** Mounted only while it is open, so that the form starts from the current name. */
export function DisplayNameSheet({ onClose }: { onClose: () => void }) {
    const { t } = useTranslation(['settings', 'common']);
    const form = useSchemaForm(displayNameSchema, { displayName: useMe().user.displayName });
    const updateProfile = useUpdateProfile();

    function handleSuccess() {
        showToast(t('name.saved'));
        onClose();
    }

    const submitForm = form.handleSubmit(values => updateProfile.mutate(values, { onSuccess: handleSuccess }));

    return (
        <FormSheet
            title={t('name.title')}
            submitLabel={t('common:actions.save')}
            isDirty={form.formState.isDirty}
            isPending={updateProfile.isPending}
            error={updateProfile.error}
            onSubmit={submitForm}
            onClose={onClose}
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
        </FormSheet>
    );
}
