import { CountrySheet } from '@features/support/CountrySheet';
import { TEXT_LIMITS } from '@nookwell/contract';
import { useContactCountryName } from '@shared/hooks/manage/use-contact-country-name';
import { getGroupProps } from '@shared/lib/accessibility';
import { getNextFieldProps } from '@shared/lib/get-next-field-props';
import { Choice, FormTextField, IconButton, Row, RowGroup, Text } from '@shared/ui';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { OrganisationFormApi } from './organisation-values';

interface ContactProps {
    form: OrganisationFormApi;
    index: number;
}

function CountryField({ form, index }: ContactProps) {
    const { t } = useTranslation('crisis');
    const getContactCountryName = useContactCountryName();
    const { field } = useController({ control: form.control, name: `supportContacts.${index}.countryCode` });
    const countryCode = field.value ?? null;
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    function openSheet() {
        Keyboard.dismiss();
        setIsSheetOpen(true);
    }

    function selectAllCountries() {
        field.onChange(null);
        setIsSheetOpen(false);
    }

    return (
        <>
            <RowGroup>
                <Row
                    icon="globe"
                    title={t('contacts.country')}
                    value={getContactCountryName(countryCode)}
                    onPress={openSheet}
                />
            </RowGroup>
            {isSheetOpen && (
                <CountrySheet
                    title={t('contacts.country')}
                    value={countryCode}
                    onSelect={field.onChange}
                    onClose={() => setIsSheetOpen(false)}
                    firstChoice={
                        <Choice
                            label={t('contacts.allCountries')}
                            isSelected={countryCode === null}
                            onPress={selectAllCountries}
                        />
                    }
                />
            )}
        </>
    );
}

export function ContactCard({ form, index, onRemove }: ContactProps & { onRemove: () => void }) {
    const { t } = useTranslation(['crisis', 'manage']);
    const { control } = form;
    const path = `supportContacts.${index}` as const;
    const title = t('contacts.title', { number: index + 1 });

    return (
        <View {...getGroupProps(title)} className="gap-3 rounded-card border-[1.5px] border-muted p-3">
            <View className="flex-row items-center gap-3 pl-1">
                <Text variant="strong" className="flex-1">
                    {title}
                </Text>
                <IconButton icon="trash-2" label={t('contacts.remove', { number: index + 1 })} onPress={onRemove} />
            </View>
            <FormTextField
                control={control}
                name={`${path}.name`}
                label={t('manage:organisation.contactName')}
                placeholder={t('manage:organisation.contactNameExample')}
                maxCharacters={TEXT_LIMITS.contact}
                autoComplete="off"
                {...getNextFieldProps(form, `${path}.phone`)}
            />
            <FormTextField
                control={control}
                name={`${path}.phone`}
                label={t('manage:organisation.contactPhone')}
                // The phone pad has no letters for an extension, and no brackets on iOS.
                keyboardType="numbers-and-punctuation"
                autoCapitalize="none"
                autoCorrect={false}
                autoComplete="off"
                {...getNextFieldProps(form, `${path}.hours`)}
            />
            <FormTextField
                control={control}
                name={`${path}.hours`}
                label={t('contacts.hours')}
                placeholder={t('manage:organisation.responseHoursExample')}
                maxCharacters={TEXT_LIMITS.contact}
                enterKeyHint="done"
            />
            <CountryField form={form} index={index} />
        </View>
    );
}
