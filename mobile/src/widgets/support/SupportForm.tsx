import { CategoryPicker } from '@features/support/CategoryPicker';
import { CrisisLineList } from '@features/support/CrisisLineList';
import { EmergencyBanner } from '@features/support/EmergencyBanner';
import { EmployerContact } from '@features/support/EmployerContact';
import { ReadersRow } from '@features/support/ReadersRow';
import { supportRequestInputSchema, TEXT_LIMITS, urgencySchema } from '@nookwell/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { SupportFormParams } from '@shared/config/navigation';
import { useDiscardGuard } from '@shared/hooks/forms/use-discard-guard';
import { useSchemaForm } from '@shared/hooks/forms/use-schema-form';
import { useCountryCode } from '@shared/hooks/support/use-country-code';
import { useSendSupportRequest } from '@shared/hooks/support/use-send-support-request';
import { useSupportFormDefaults } from '@shared/hooks/support/use-support-form-defaults';
import { getChosenReaders, useSupportReaders } from '@shared/hooks/support/use-support-readers';
import { createLocalId } from '@shared/lib/local-id';
import { discardItems, getCreationTimestamp } from '@shared/lib/offline-queue/offline-queue';
import {
    Banner,
    Button,
    FieldError,
    FormTextField,
    Row,
    RowGroup,
    Screen,
    SegmentedControl,
    SwitchRow,
    Text,
} from '@shared/ui';
import { useRef, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

const formSchema = supportRequestInputSchema.pick({
    category: true,
    urgency: true,
    message: true,
    callbackPhone: true,
    isMailEnabled: true,
});

export function SupportForm(params: SupportFormParams) {
    const { t } = useTranslation(['support', 'incidents', 'privacy']);
    const navigation = useNavigation();
    const sendSupportRequest = useSendSupportRequest();
    const { readers, isSoleAdministrator } = useSupportReaders();
    const countryCode = useCountryCode();
    const { readerIds: initialReaderIds, ...defaultValues } = useSupportFormDefaults(params);
    const [readerIds, setReaderIds] = useState(initialReaderIds);
    const { control, handleSubmit, formState, getValues } = useSchemaForm(formSchema, defaultValues, {
        callbackPhone: t('form.invalidPhone'),
    });
    const { disableGuard } = useDiscardGuard(formState.dirtyFields.message === true || Boolean(params.message));
    // Only a follow-up, or a list that has changed since the choice, can leave the form without a reader.
    const chosenCount = readers ? getChosenReaders(readers, readerIds).length : readerIds?.length;
    const needsReaders = chosenCount === 0 && !isSoleAdministrator;
    const [isSent, setIsSent] = useState(false);
    // A second tap can arrive before the render that disables the button.
    const hasSubmitted = useRef(false);

    function submitRequest(values: z.output<typeof formSchema>) {
        if (hasSubmitted.current || needsReaders) return;
        hasSubmitted.current = true;
        setIsSent(true);
        void sendSupportRequest({
            ...values,
            readerIds: readerIds?.length ? readerIds : null,
            countryCode,
            localId: params.editLocalId ?? createLocalId(),
            createdAt: getCreationTimestamp(),
        });
        if (params.replyLocalId) void discardItems('authorReply', params.replyLocalId);
        disableGuard();
        navigation.dispatch(StackActions.popTo('SupportTracking'));
    }

    const category = useWatch({ control, name: 'category' });
    const urgencyOptions = urgencySchema.options.map(value => ({ value, label: t(`urgency.${value}`) }));

    return (
        <Screen
            title={t('title')}
            leading="close"
            action={{ icon: 'phone', label: t('crisis.title'), onPress: () => navigation.navigate('CrisisLines') }}
            footer={
                <>
                    <FieldError message={needsReaders && formState.isSubmitted ? t('readers.required') : undefined} />
                    <Button
                        label={t('form.send')}
                        disabled={formState.isSubmitting || isSent}
                        onPress={() => handleSubmit(submitRequest)()}
                    />
                </>
            }
        >
            {isSoleAdministrator && (
                <>
                    <Banner
                        tone="warning"
                        icon="alert-triangle"
                        title={t('readers.nobodyTitle')}
                        message={t('readers.nobodyMessage')}
                    />
                    <CrisisLineList hasTitle={false} />
                </>
            )}
            <Text variant="heading" className="pt-1">
                {t('form.categoryQuestion')}
            </Text>
            <Controller
                control={control}
                name="category"
                render={({ field }) => <CategoryPicker value={field.value} onChange={field.onChange} />}
            />
            <FieldError message={formState.errors.category && t('form.categoryRequired')} />
            {category === 'physical_safety' && (
                <RowGroup>
                    <Row
                        icon="alert-octagon"
                        title={t('incidents:report.entry')}
                        subtitle={t('incidents:report.fromSupport')}
                        onPress={() =>
                            navigation.navigate('ReportIncident', { description: getValues('message') ?? '' })
                        }
                    />
                </RowGroup>
            )}
            <Controller
                control={control}
                name="urgency"
                render={({ field }) => (
                    <SegmentedControl
                        label={t('form.urgency')}
                        options={urgencyOptions}
                        value={field.value}
                        onChange={field.onChange}
                    />
                )}
            />
            <FormTextField
                control={control}
                name="message"
                label={t('form.message')}
                hint={t('privacy:messageExportHint')}
                multiline
                maxCharacters={TEXT_LIMITS.supportMessage}
            />
            {!isSoleAdministrator && (
                <>
                    <EmergencyBanner />
                    <RowGroup>
                        <ReadersRow readers={readers} readerIds={readerIds} onChange={setReaderIds} />
                        <Controller
                            control={control}
                            name="isMailEnabled"
                            render={({ field }) => (
                                <SwitchRow
                                    icon="mail"
                                    title={t('form.mail')}
                                    subtitle={t('form.mailExplanation')}
                                    value={field.value === true}
                                    onValueChange={field.onChange}
                                />
                            )}
                        />
                    </RowGroup>
                    <FormTextField
                        control={control}
                        name="callbackPhone"
                        label={t('form.callbackPhone')}
                        keyboardType="phone-pad"
                        autoComplete="tel"
                    />
                    <EmployerContact />
                </>
            )}
        </Screen>
    );
}
