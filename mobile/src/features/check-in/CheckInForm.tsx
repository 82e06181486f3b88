import { checkInInputSchema, TEXT_LIMITS, type CheckInInput } from '@nookwell/contract';
import { useDiscardGuard } from '@shared/hooks/forms/use-discard-guard';
import { useSchemaForm } from '@shared/hooks/forms/use-schema-form';
import { Button, FieldError, FormTextField, Hint, Screen, SegmentedControl, Text } from '@shared/ui';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MoodPicker } from './MoodPicker';

const formSchema = checkInInputSchema.pick({ mood: true, workingSafely: true, note: true });

export type CheckInValues = Pick<CheckInInput, 'mood' | 'workingSafely' | 'note'>;

interface CheckInFormProps {
    initialValues: Partial<CheckInValues>;
    onSubmit: (values: CheckInValues) => void;
}

export function CheckInForm({ initialValues, onSubmit }: CheckInFormProps) {
    const { t } = useTranslation(['checkIn', 'common']);
    const { control, handleSubmit, formState } = useSchemaForm(formSchema, {
        mood: initialValues.mood,
        workingSafely: initialValues.workingSafely ?? null,
        note: initialValues.note ?? '',
    });
    // Only the note is guarded: the other fields take one tap to set again.
    useDiscardGuard(formState.dirtyFields.note === true);

    const safetyOptions = [
        { value: true, label: t('common:yes') },
        { value: false, label: t('common:no') },
    ];

    return (
        <Screen
            title={t('title')}
            leading="close"
            footer={
                <>
                    <FieldError message={formState.errors.mood && t('form.moodRequired')} />
                    <Button
                        label={t('form.submit')}
                        disabled={formState.isSubmitting}
                        onPress={handleSubmit(onSubmit)}
                    />
                </>
            }
        >
            <Text variant="heading" className="pt-2 text-center">
                {t('question')}
            </Text>
            <Controller
                control={control}
                name="mood"
                render={({ field }) => <MoodPicker value={field.value} onChange={field.onChange} />}
            />
            <Text variant="footnote" tone="muted" className="px-1 pb-1 text-center">
                {t('form.rule')}
            </Text>
            <View className="gap-2">
                <Text variant="strong">{t('form.workingSafely')}</Text>
                <Controller
                    control={control}
                    name="workingSafely"
                    render={({ field }) => (
                        <SegmentedControl
                            label={t('form.workingSafely')}
                            options={safetyOptions}
                            value={field.value}
                            // The answer is optional, so a second tap clears it.
                            onChange={value => field.onChange(value === field.value ? null : value)}
                        />
                    )}
                />
            </View>
            <FormTextField
                control={control}
                name="note"
                label={t('form.note')}
                multiline
                maxCharacters={TEXT_LIMITS.checkInNote}
            />
            <Hint text={t('form.readers')} />
        </Screen>
    );
}
