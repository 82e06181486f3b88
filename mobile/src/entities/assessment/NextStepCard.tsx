import type { RiskItem } from '@nookwell/contract';
import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { Card, Icon, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function NextStepCard({ riskItem: { title }, onPress }: { riskItem: RiskItem; onPress: () => void }) {
    const { t } = useTranslation('assessment');
    const isLargeText = useIsLargeText();
    return (
        <Card
            tone="inverse"
            label={[t('result.nextStep'), title, t('result.showFix')].join(' ')}
            onPress={onPress}
            className="gap-4 p-5"
        >
            <View className="gap-1">
                <Text variant="caption" tone="mutedInverse">
                    {t('result.nextStep')}
                </Text>
                <Text variant={isLargeText ? 'title' : 'subheading'} role={undefined} tone="inverse">
                    {title}
                </Text>
            </View>
            <View className="min-h-11 flex-row items-center gap-2 self-start rounded-[22px] bg-background px-4.5 py-2">
                <Text variant="strong" className="shrink">
                    {t('result.showFix')}
                </Text>
                {!isLargeText && <Icon name="arrow-right" size={18} />}
            </View>
        </Card>
    );
}
