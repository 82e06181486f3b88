import { RiskColourBadge } from '@entities/risk/RiskBadges';
import { SeverityBars } from '@entities/risk/SeverityBars';
import { getGroupProps } from '@shared/lib/accessibility';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { Icon, Text } from '@shared/ui';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { OptionFields } from './OptionFields';
import type { QuestionFormApi } from './question-values';

interface OptionCardProps {
    form: QuestionFormApi;
    index: number;
    name: string;
    /** The actions under the fields. */
    children: ReactNode;
}

/** One answer as a summary that expands to its fields. A new answer, and one with an error, is expanded. */
export function OptionCard({ form, index, name, children }: OptionCardProps) {
    const option = useWatch({ control: form.control, name: `options.${index}` });
    const hasError = useFormState({ control: form.control }).errors.options?.[index] !== undefined;
    const [isExpanded, setIsExpanded] = useState(option.id === undefined);
    if (hasError && !isExpanded) setIsExpanded(true);

    return (
        <View {...getGroupProps(name)} className="rounded-card border-[1.5px] border-muted">
            <Pressable
                role="button"
                aria-expanded={isExpanded}
                className="min-h-14 flex-row items-center gap-3 px-4 py-3.5 active:opacity-60"
                onPress={() => setIsExpanded(!isExpanded)}
            >
                <View
                    className={mergeClassNames(
                        'flex-1 gap-2',
                        isExpanded && 'flex-row flex-wrap items-center justify-between'
                    )}
                >
                    <Text variant="strong">{(!isExpanded && option.label.trim()) || name}</Text>
                    <View className="flex-row items-center gap-3">
                        <RiskColourBadge colour={option.riskColour} />
                        {!isExpanded && option.riskColour !== 'green' && (
                            <SeverityBars colour={option.riskColour} severity={option.severity} />
                        )}
                    </View>
                </View>
                <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="muted" />
            </Pressable>
            {isExpanded && (
                <View className="gap-3 px-3 pb-3">
                    <OptionFields form={form} index={index} option={option} />
                    {children}
                </View>
            )}
        </View>
    );
}
