import { CategoryPicker } from '@features/support/CategoryPicker';
import { CrisisLineList } from '@features/support/CrisisLineList';
import { EmergencyBanner } from '@features/support/EmergencyBanner';
import { EmployerContact } from '@features/support/EmployerContact';
import { SupportReadersHint } from '@features/support/SupportReadersHint';
import { supportRequestInputSchema, TEXT_LIMITS, urgencySchema } from '@nookwell/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useDiscardGuard } from '@shared/hooks/forms/use-discard-guard';
import { useSchemaForm } from '@shared/hooks/forms/use-schema-form';
import { useQueueItem } from '@shared/hooks/offline-queue';
import { useSendSupportRequest } from '@shared/hooks/support/use-send-support-request';
import { useSupportReaders } from '@shared/hooks/support/use-support-readers';
import { createLocalId } from '@shared/lib/local-id';
import { getCreationTimestamp } from '@shared/lib/offline-queue/offline-queue';
import { Banner, Button, FieldError, FormTextField, Screen, SegmentedControl, Text } from '@shared/ui';
import { useRef } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

const formSchema = supportRequestInputSchema.pick({ category: true, urgency: true, message: true });

/** `editLocalId` names a rejected request, which the new submission replaces in the queue. */
export function SupportForm({ editLocalId }: { editLocalId?: string }) {
    const { t } = useTranslation('support');
    const navigation = useNavigation();
    const sendSupportRequest = useSendSupportRequest();
    const { readers, isSoleAdministrator } = useSupportReaders();
    const rejectedBody = useQueueItem('supportRequest', editLocalId)?.request.body;
    const { control, handleSubmit, formState } = useSchemaForm(formSchema, {
        category: rejectedBody?.category,
        urgency: rejectedBody?.urgency ?? 'normal',
        message: rejectedBody?.message ?? '',
    });
    const { disableGuard } = useDiscardGuard(formState.dirtyFields.message === true);
    // A second tap can arrive before the render that disables the button.
    const hasSubmitted = useRef(false);

    function submitRequest(values: z.output<typeof formSchema>) {
        if (hasSubmitted.current) return;
        hasSubmitted.current = true;
        void sendSupportRequest({
            ...values,
            localId: editLocalId ?? createLocalId(),
            createdAt: getCreationTimestamp(),
        });
        disableGuard();
        navigation.dispatch(StackActions.popTo('SupportTracking'));
    }

    const urgencyOptions = urgencySchema.options.map(value => ({ value, label: t(`urgency.${value}`) }));

    return (
        <Screen
            title={t('title')}
            leading="close"
            action={{ icon: 'phone', label: t('crisis.title'), onPress: () => navigation.navigate('CrisisLines') }}
            footer={
                <>
                    <FieldError message={formState.errors.category && t('form.categoryRequired')} />
                    <Button
                        label={t('form.send')}
                        disabled={formState.isSubmitting || formState.isSubmitSuccessful}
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
                multiline
                maxCharacters={TEXT_LIMITS.supportMessage}
            />
            {!isSoleAdministrator && (
                <>
                    <EmergencyBanner />
                    <SupportReadersHint readers={readers} />
                    <EmployerContact />
                </>
            )}
        </Screen>
    );
}
