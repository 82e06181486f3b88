import { COUNT_LIMITS } from '@nookwell/contract';
import { useConfirmation } from '@shared/hooks/use-confirmation';
import { Button, Hint, SectionHeading } from '@shared/ui';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoveButtons } from './MoveButtons';
import { OptionCard } from './OptionCard';
import { createOptionValues, type QuestionFormApi } from './question-values';

const MIN_OPTION_COUNT = 2;

export function OptionList({ form }: { form: QuestionFormApi }) {
    const { t } = useTranslation(['editors', 'common']);
    const requestConfirmation = useConfirmation();
    const { fields, append, move, remove } = useFieldArray({ control: form.control, name: 'options' });

    async function removeOption(index: number) {
        const { label, riskTitle, advice } = form.getValues(`options.${index}`);
        const isBlank = !label && !riskTitle && !advice;
        const isConfirmed =
            isBlank ||
            (await requestConfirmation({
                title: t('option.removeTitle'),
                message: t('option.removeMessage'),
                confirmLabel: t('common:actions.remove'),
                isDestructive: true,
            }));
        if (isConfirmed) remove(index);
    }

    return (
        <>
            <SectionHeading title={t('question.answers')} />
            {fields.map((field, index) => {
                const name = t('option.name', { number: index + 1 });
                return (
                    <OptionCard key={field.id} form={form} index={index} name={name}>
                        <View className="flex-row flex-wrap items-center justify-between">
                            <MoveButtons name={name} index={index} itemCount={fields.length} onMove={move} />
                            {fields.length > MIN_OPTION_COUNT && (
                                <Button
                                    size="small"
                                    variant="dangerSoft"
                                    label={t('common:actions.remove')}
                                    accessibilityLabel={t('option.remove', { name })}
                                    onPress={() => removeOption(index)}
                                />
                            )}
                        </View>
                    </OptionCard>
                );
            })}
            {fields.length < COUNT_LIMITS.optionsPerQuestion ? (
                <Button
                    variant="secondary"
                    icon="plus"
                    label={t('option.add')}
                    onPress={() => append(createOptionValues('green'), { focusName: `options.${fields.length}.label` })}
                />
            ) : (
                <Hint icon="info" text={t('option.limit', { maximum: COUNT_LIMITS.optionsPerQuestion })} />
            )}
        </>
    );
}
