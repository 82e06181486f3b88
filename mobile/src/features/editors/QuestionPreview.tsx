import { QuestionView } from '@entities/assessment/QuestionView';
import { RiskColourBadge } from '@entities/risk/RiskBadges';
import { SeverityBars } from '@entities/risk/SeverityBars';
import { TrainingRow } from '@entities/training/TrainingRow';
import { useTrainingLibrary } from '@shared/hooks/training/use-training';
import { Card, Hint, SectionHeading, Text } from '@shared/ui';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyPreview } from './ContentPreview';
import type { OptionValues, QuestionFormApi } from './question-values';

function OptionResult({ option }: { option: OptionValues }) {
    const library = useTrainingLibrary();
    const { riskColour } = option;
    const linkedItems = (library.data ?? []).filter(item => option.trainingIds?.includes(item.id));
    return (
        <Card className="gap-3">
            <View className="flex-row items-center justify-between">
                <RiskColourBadge colour={riskColour} />
                {riskColour !== 'green' && <SeverityBars colour={riskColour} severity={option.severity} />}
            </View>
            <Text variant="title">{option.riskTitle || option.label}</Text>
            {riskColour !== 'green' && option.advice ? <Text tone="muted">{option.advice}</Text> : null}
            {riskColour !== 'green' &&
                linkedItems.map(item => (
                    <View key={item.id} className="rounded-input bg-background">
                        <TrainingRow item={{ ...item, completedAt: null }} />
                    </View>
                ))}
        </Card>
    );
}

/** The unsaved question as an employee sees it, and the result of the answer that is tapped. */
export function QuestionPreview({ form: { control } }: { form: QuestionFormApi }) {
    const { t } = useTranslation('editors');
    const [section, drawing, text, required, optionValues] = useWatch({
        control,
        name: ['section', 'drawing', 'text', 'required', 'options'],
    });
    const [selectedOptionId, setSelectedOptionId] = useState<string>();
    if (text.trim() === '') return <EmptyPreview />;

    const options = optionValues.map((option, index) => ({
        ...option,
        id: String(index),
        label: option.label.trim() || t('option.name', { number: index + 1 }),
    }));
    const selectedOption = options.find(option => option.id === selectedOptionId);
    return (
        <>
            <QuestionView
                question={{ section, drawing, text, required, options }}
                selectedOptionId={selectedOptionId}
                onSelect={setSelectedOptionId}
            />
            {selectedOption ? (
                <>
                    <SectionHeading title={t('question.result')} />
                    <OptionResult option={selectedOption} />
                </>
            ) : (
                <Hint icon="eye" text={t('question.previewHint')} />
            )}
        </>
    );
}
