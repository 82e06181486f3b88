import type { Dashboard } from '@nookwell/contract';
import { useSectionName } from '@shared/hooks/assessment/use-section-name';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { SpringPressable, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface SectionRiskBarProps {
    risks: Dashboard['openRisksBySection'][number];
    /** The number of risks that fills the bar. */
    maximumCount: number;
    onPress: () => void;
}

export function SectionRiskBar({
    risks: { section, redCount, amberCount },
    maximumCount,
    onPress,
}: SectionRiskBarProps) {
    const { t } = useTranslation('dashboard');
    const { formatNumber } = useFormatters();
    const name = useSectionName()(section);
    return (
        <SpringPressable
            label={t('risks.sectionLabel', { section: name, redCount, amberCount })}
            onPress={onPress}
            className="min-h-11 flex-row flex-wrap content-center items-center gap-x-3"
        >
            <Text variant="caption" tone="muted" numberOfLines={2} className="w-[6rem] max-w-full">
                {name}
            </Text>
            <View className="grow basis-[8rem] flex-row items-center gap-3">
                <View className="h-2.5 flex-1 flex-row gap-0.5">
                    {redCount > 0 && (
                        <View className="min-w-1.5 rounded-full bg-chart-red" style={{ flex: redCount }} />
                    )}
                    {amberCount > 0 && (
                        <View className="min-w-1.5 rounded-full bg-chart-amber" style={{ flex: amberCount }} />
                    )}
                    <View style={{ flex: maximumCount - redCount - amberCount }} />
                </View>
                <Text
                    variant="caption"
                    tone="muted"
                    className="min-w-[3rem] text-right"
                >{`${formatNumber(redCount)} · ${formatNumber(amberCount)}`}</Text>
            </View>
        </SpringPressable>
    );
}
