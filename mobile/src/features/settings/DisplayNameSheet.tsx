import { profileUpdateSchema, TEXT_LIMITS } from '@nookwell/contract';
import { useEnqueueChange } from '@shared/hooks/use-enqueue-change';
import { useSchemaForm } from '@shared/hooks/forms/use-schema-form';
import { useDisplayName } from '@shared/hooks/session';
import { FormSheet, FormTextField, showToast } from '@shared/ui';
import { useTranslation } from 'react-i18next';

const displayNameSchema = profileUpdateSchema.pick({ displayName: true }).required();

/** Mounted only while it is open, so that the form starts from the current name. */
export function DisplayNameSheet({ onClose }: { onClose: () => void }) {
    const { t } = useTranslation(['settings', 'common']);
    const form = useSchemaForm(displayNameSchema, { displayName: useDisplayName() });
    const enqueueChange = useEnqueueChange();

    const submitForm = form.handleSubmit(body => {
        void enqueueChange('nameChange', { body });
        showToast(t('name.saved'));
        onClose();
    });

    return (
        <FormSheet
            title={t('name.title')}
            submitLabel={t('common:actions.save')}
            isDirty={form.formState.isDirty}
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
