import type { FieldDescriptions } from '@features/editors/ConflictChoices';
import { EditorScreen } from '@features/editors/EditorScreen';
import { organisationSettingsSchema, TEXT_LIMITS, type Organisation } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useScreenEditor } from '@shared/hooks/editors/use-screen-editor';
import { organisationApi } from '@shared/hooks/manage/use-organisation-mutations';
import { useMe } from '@shared/hooks/session';
import { getNextFieldProps } from '@shared/lib/get-next-field-props';
import { parseIntegerInput } from '@shared/lib/parse-integer-input';
import { FormTextField, Row, RowGroup, SectionHeading, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

const organisationFormSchema = organisationSettingsSchema.extend({
    assessmentValidityDays: z
        .string()
        .transform(parseIntegerInput)
        .pipe(organisationSettingsSchema.shape.assessmentValidityDays),
});

function createOrganisationValues(organisation: Organisation) {
    return {
        name: organisation.name,
        assessmentValidityDays: String(organisation.assessmentValidityDays),
        supportContactName: organisation.supportContactName ?? '',
        supportContactPhone: organisation.supportContactPhone ?? '',
        supportResponseHours: organisation.supportResponseHours ?? '',
    };
}

export function OrganisationForm({ organisation }: { organisation: Organisation }) {
    const { t } = useTranslation('manage');
    const navigation = useNavigation();
    const { user } = useMe();
    const editor = useScreenEditor({
        record: organisation,
        api: organisationApi,
        schema: organisationFormSchema,
        getValues: createOrganisationValues,
        formatMessages: { supportContactPhone: t('organisation.invalidPhone') },
        savedMessage: t('organisation.saved'),
    });
    const { form } = editor;
    const { control } = form;
    const fields: FieldDescriptions<ReturnType<typeof createOrganisationValues>> = {
        name: { label: t('organisation.name') },
        assessmentValidityDays: { label: t('organisation.validity') },
        supportContactName: { label: t('organisation.contactName') },
        supportContactPhone: { label: t('organisation.contactPhone') },
        supportResponseHours: { label: t('organisation.responseHours') },
    };

    return (
        <EditorScreen title={t('organisation.title')} editor={editor} fields={fields}>
            <FormTextField
                control={control}
                name="name"
                label={t('organisation.name')}
                maxCharacters={TEXT_LIMITS.name}
                autoCapitalize="words"
                textContentType="organizationName"
                enterKeyHint="done"
            />
            <FormTextField
                control={control}
                name="assessmentValidityDays"
                label={t('organisation.validity')}
                hint={t('organisation.validityHint')}
                inputMode="numeric"
                enterKeyHint="done"
            />

            <SectionHeading title={t('organisation.support')} />
            <Text variant="caption" tone="muted" className="-mt-2">
                {t('organisation.supportHint')}
            </Text>
            <FormTextField
                control={control}
                name="supportContactName"
                label={t('organisation.contactName')}
                placeholder={t('organisation.contactNameExample')}
                maxCharacters={TEXT_LIMITS.contact}
                autoComplete="off"
                {...getNextFieldProps(form, 'supportContactPhone')}
            />
            <FormTextField
                control={control}
                name="supportContactPhone"
                label={t('organisation.contactPhone')}
                // The phone pad has no letters for an extension, and no brackets on iOS.
                keyboardType="numbers-and-punctuation"
                autoCapitalize="none"
                autoCorrect={false}
                autoComplete="off"
                {...getNextFieldProps(form, 'supportResponseHours')}
            />
            <FormTextField
                control={control}
                name="supportResponseHours"
                label={t('organisation.responseHours')}
                placeholder={t('organisation.responseHoursExample')}
                maxCharacters={TEXT_LIMITS.contact}
                enterKeyHint="done"
            />

            <RowGroup title={t('organisation.data')}>
                <Row
                    icon="shield"
                    title={t('organisation.deletionCount')}
                    value={String(organisation.dataDeletionCount)}
                />
                {user.role === 'owner' && (
                    <Row
                        icon="trash-2"
                        tone="danger"
                        title={t('deletion.title')}
                        onPress={() => navigation.navigate('DeleteOrganisation')}
                    />
                )}
            </RowGroup>
        </EditorScreen>
    );
}
