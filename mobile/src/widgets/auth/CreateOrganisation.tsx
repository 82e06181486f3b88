import { NAME_INPUT_PROPS } from '@features/auth/input-props';
import { TimeZoneSheet } from '@features/manage/TimeZoneSheet';
import { organisationInputSchema, TEXT_LIMITS } from '@nookwell/contract';
import { hasErrorCode } from '@shared/api/errors';
import { useCreateOrganisation } from '@shared/hooks/auth/use-auth-mutations';
import { useDiscardGuard } from '@shared/hooks/forms/use-discard-guard';
import { useSchemaForm } from '@shared/hooks/forms/use-schema-form';
import { useLanguage } from '@shared/hooks/locale/use-language';
import { getNextFieldProps } from '@shared/lib/get-next-field-props';
import { getTimeZoneCity } from '@shared/lib/time-zones';
import { FieldError, FormTextField, Introduction, MutationButton, Row, RowGroup, Screen } from '@shared/ui';
import { useCalendars } from 'expo-localization';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { InviteRequired } from './InviteRequired';

export function CreateOrganisation() {
    const { t } = useTranslation('auth');
    const language = useLanguage();
    const [{ timeZone }] = useCalendars();
    const form = useSchemaForm(
        organisationInputSchema,
        { name: '', displayName: '', timezone: timeZone ?? 'UTC' },
        { timezone: t('create.timezoneInvalid') }
    );
    const timezoneController = useController({ control: form.control, name: 'timezone' });
    const [isTimeZoneSheetOpen, setIsTimeZoneSheetOpen] = useState(false);
    const createOrganisation = useCreateOrganisation();
    const isForbidden = hasErrorCode(createOrganisation.error, 'organisation_creation_forbidden');
    useDiscardGuard(form.formState.isDirty && !createOrganisation.isPending && !isForbidden);

    const submitForm = form.handleSubmit(values => {
        if (!createOrganisation.isPending) createOrganisation.mutate(values);
    });

    if (isForbidden) return <InviteRequired />;

    return (
        <Screen
            footer={<MutationButton mutation={createOrganisation} label={t('create.submit')} onPress={submitForm} />}
        >
            <Introduction illustration="organisation" title={t('create.title')} message={t('create.message')} />
            <FormTextField
                control={form.control}
                name="name"
                label={t('create.name')}
                maxCharacters={TEXT_LIMITS.name}
                autoComplete="organization"
                autoCapitalize="words"
                {...getNextFieldProps(form, 'displayName')}
            />
            <FormTextField
                control={form.control}
                name="displayName"
                label={t('fields.displayName')}
                maxCharacters={TEXT_LIMITS.name}
                enterKeyHint="go"
                onSubmitEditing={() => submitForm()}
                {...NAME_INPUT_PROPS}
            />
            <RowGroup footer={t('create.timezoneHint')}>
                <Row
                    icon="globe"
                    title={t('create.timezone')}
                    value={getTimeZoneCity(timezoneController.field.value, language)}
                    onPress={() => setIsTimeZoneSheetOpen(true)}
                />
            </RowGroup>
            <FieldError message={timezoneController.fieldState.error?.message} />

            <TimeZoneSheet
                isOpen={isTimeZoneSheetOpen}
                value={timezoneController.field.value}
                onSelect={timezoneController.field.onChange}
                onClose={() => setIsTimeZoneSheetOpen(false)}
            />
        </Screen>
    );
}
