import type { RiskItem } from '@nookwell/contract';
import { Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RiskStatusBadges } from './RiskStatusBadges';
import { SeverityBars } from './SeverityBars';

/** The status of a risk item with its severity. */
export function RiskRating({ riskItem, isCurrent = true }: { riskItem: RiskItem; isCurrent?: boolean }) {
    const { t } = useTranslation('assessment');
    const { colour, severity, status } = riskItem;
    return (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
            <RiskStatusBadges riskItem={riskItem} isCurrent={isCurrent} />
            <View className="flex-row items-center gap-2">
                <Text aria-hidden={status === 'open'} variant="caption" tone="muted">
                    {status === 'resolved' ? t(`colour.${colour}`) : t('severity', { severity })}
                </Text>
                <SeverityBars colour={colour} severity={severity} />
            </View>
        </View>
    );
}
