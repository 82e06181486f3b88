import { formatNumberedList, type FieldDescriptions } from '@features/editors/ConflictChoices';
import { EditorScreen } from '@features/editors/EditorScreen';
import { TEXT_LIMITS, type Organisation } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useScreenEditor } from '@shared/hooks/editors/use-screen-editor';
import { useContactCountryName } from '@shared/hooks/manage/use-contact-country-name';
import { organisationApi } from '@shared/hooks/manage/use-organisation-mutations';
import { useMe } from '@shared/hooks/session';
import { FormTextField, Row, RowGroup } from '@shared/ui';
import { useTranslation } from 'react-i18next';

import { ContactList } from './ContactList';
import { createOrganisationValues, organisationFormSchema, type createContactValues } from './organisation-values';

type ContactValues = ReturnType<typeof createContactValues>;
type ConflictValues = ReturnType<typeof createOrganisationValues> & Omit<ContactValues, 'id'>;

export function OrganisationForm({ organisation }: { organisation: Organisation }) {
    const { t } = useTranslation(['manage', 'crisis', 'privacy', 'people']);
    const getContactCountryName = useContactCountryName();
    const navigation = useNavigation();
    const { user } = useMe();
    const editor = useScreenEditor({
        record: organisation,
        api: organisationApi,
        schema: organisationFormSchema,
        getValues: createOrganisationValues,
        formatMessages: { name: t('crisis:contacts.nameOrPhone'), phone: t('organisation.invalidPhone') },
        savedMessage: t('organisation.saved'),
    });
    const { form } = editor;
    const { control } = form;
    const formatContact = ({ name, phone, countryCode }: ContactValues) =>
        `${name || phone} (${getContactCountryName(countryCode)})`;
    const fields: FieldDescriptions<ConflictValues> = {
        // Both the organisation and each contact have a name.
        name: { label: t('crisis:contacts.name') },
        assessmentValidityDays: { label: t('organisation.validity') },
        supportContacts: {
            label: t('crisis:contacts.heading'),
            format: contacts => formatNumberedList(contacts.map(formatContact)),
        },
        phone: { label: t('organisation.contactPhone') },
        hours: { label: t('crisis:contacts.hours') },
        countryCode: { label: t('crisis:contacts.country'), format: getContactCountryName },
        supportResponseHours: { label: t('organisation.responseHours') },
    };

    function getContactTitle(contactId: string): string {
        const index = form.getValues('supportContacts').findIndex(({ id }) => id === contactId);
        return t('crisis:contacts.title', { number: index + 1 });
    }

    return (
        <EditorScreen title={t('organisation.title')} editor={editor} fields={fields} getItemName={getContactTitle}>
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
            <FormTextField
                control={control}
                name="supportResponseHours"
                label={t('organisation.responseHours')}
                hint={t('organisation.supportHint')}
                placeholder={t('organisation.responseHoursExample')}
                maxCharacters={TEXT_LIMITS.contact}
                enterKeyHint="done"
            />

            <ContactList form={form} />

            <RowGroup title={t('organisation.data')}>
                <Row
                    icon="shield"
                    title={t('organisation.deletionCount')}
                    value={String(organisation.dataDeletionCount)}
                />
                {user.role === 'owner' && (
                    <Row
                        icon="archive"
                        title={t('privacy:retention.title')}
                        onPress={() => navigation.navigate('Retention')}
                    />
                )}
                {user.role === 'owner' && (
                    <Row
                        icon="key"
                        title={t('people:transfer.action')}
                        onPress={() => navigation.navigate('TransferOwnership')}
                    />
                )}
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
