import { TEXT_LIMITS, type RiskColour } from '@nookwell/contract';
import { FormTextField, SegmentedControl, Text } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DEFAULT_SEVERITIES, type OptionValues, type QuestionFormApi } from './question-values';
import { TrainingLinks } from './TrainingLinks';

const COLOURS: RiskColour[] = ['green', 'amber', 'red'];
const SEVERITY_OPTIONS = [1, 2, 3, 4, 5].map(value => ({ value, label: String(value) }));
const EDIT_OPTIONS = { shouldDirty: true };

interface OptionFieldsProps {
    form: QuestionFormApi;
    index: number;
    option: OptionValues;
}

export function OptionFields({ form: { control, setValue, clearErrors }, index, option }: OptionFieldsProps) {
    const { t } = useTranslation(['editors', 'assessment']);
    const path = `options.${index}` as const;
    const trainingIds = option.trainingIds ?? [];
    const isRisk = option.riskColour !== 'green';
    // A risk's title is false for a green answer, and the reverse. The hidden one returns if the colour changes back.
    const [hiddenTitle, setHiddenTitle] = useState('');

    function selectColour(colour: RiskColour) {
        if (option.severity === DEFAULT_SEVERITIES[option.riskColour]) {
            setValue(`${path}.severity`, DEFAULT_SEVERITIES[colour], EDIT_OPTIONS);
        }
        if (isRisk !== (colour !== 'green')) {
            setHiddenTitle(option.riskTitle ?? '');
            setValue(`${path}.riskTitle`, hiddenTitle, EDIT_OPTIONS);
        }
        setValue(`${path}.riskColour`, colour, EDIT_OPTIONS);
        clearErrors(`${path}.riskTitle`);
    }

    return (
        <>
            <FormTextField
                control={control}
                name={`${path}.label`}
                label={t('option.label')}
                maxCharacters={TEXT_LIMITS.optionLabel}
                enterKeyHint="done"
            />
            <SegmentedControl
                label={t('option.colour')}
                options={COLOURS.map(value => ({ value, label: t(`assessment:colour.${value}`) }))}
                value={option.riskColour}
                onChange={selectColour}
            />
            {isRisk && (
                <View className="gap-1.5">
                    <Text variant="footnote" tone="muted" className="px-4.5">
                        {t('option.severity')}
                    </Text>
                    <SegmentedControl
                        label={t('option.severity')}
                        options={SEVERITY_OPTIONS}
                        value={option.severity}
                        onChange={severity => setValue(`${path}.severity`, severity, EDIT_OPTIONS)}
                    />
                </View>
            )}
            <FormTextField
                control={control}
                name={`${path}.riskTitle`}
                label={t(isRisk ? 'option.riskTitle' : 'option.greenTitle')}
                hint={t(isRisk ? 'option.riskTitleHint' : 'option.greenTitleHint')}
                maxCharacters={TEXT_LIMITS.title}
                enterKeyHint="done"
            />
            {/* A green option shows `advice` and `trainingIds` only when set, because they are still saved. */}
            {(isRisk || Boolean(option.advice)) && (
                <FormTextField
                    multiline
                    control={control}
                    name={`${path}.advice`}
                    label={t('option.advice')}
                    maxCharacters={TEXT_LIMITS.advice}
                />
            )}
            {(isRisk || trainingIds.length > 0) && (
                <TrainingLinks
                    trainingIds={trainingIds}
                    onChange={ids => setValue(`${path}.trainingIds`, ids, EDIT_OPTIONS)}
                />
            )}
        </>
    );
}
