import { useRiskCountText } from '@entities/risk/use-risk-count-text';
import type { Dashboard } from '@nookwell/contract';
import { useSectionName } from '@shared/hooks/assessment/use-section-name';
import { SpringPressable, Text } from '@shared/ui';
import { View } from 'react-native';
import { RiskBar } from './RiskBar';

interface SectionRiskBarProps {
    risks: Dashboard['openRisksBySection'][number];
    /** The risk count at which the bar has its full width. */
    maximumCount: number;
    onPress: () => void;
}

export function SectionRiskBar({
    risks: { section, redCount, amberCount },
    maximumCount,
    onPress,
}: SectionRiskBarProps) {
    const name = useSectionName()(section);
    const countText = useRiskCountText({ redCount, amberCount });
    return (
        <SpringPressable label={`${name} ${countText}`} onPress={onPress} className="gap-1 pb-1.5 pt-2.5">
            <View className="flex-row flex-wrap justify-between gap-x-3">
                <Text variant="caption" className="shrink font-semibold">
                    {name}
                </Text>
                <Text variant="caption" tone="muted">
                    {countText}
                </Text>
            </View>
            <RiskBar redCount={redCount} amberCount={amberCount} maximumCount={maximumCount} />
        </SpringPressable>
    );
}
