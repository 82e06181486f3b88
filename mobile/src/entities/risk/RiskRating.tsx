import type { RiskItem } from '@nookwell/contract';
import { Badge, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RiskColourBadge } from './RiskBadges';
import { SeverityBars } from './SeverityBars';

/** The colour and severity of a risk item, and whether it is resolved. */
export function RiskRating({ riskItem: { colour, severity, status } }: { riskItem: RiskItem }) {
    const { t } = useTranslation('assessment');
    return (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
            {status === 'resolved' ? (
                <Badge tone="success" icon="check" label={t('risk.resolved')} />
            ) : (
                <RiskColourBadge colour={colour} />
            )}
            <View className="flex-row items-center gap-2">
                <Text aria-hidden={status === 'open'} variant="caption" tone="muted">
                    {status === 'resolved' ? t(`colour.${colour}`) : t('severity', { severity })}
                </Text>
                <SeverityBars colour={colour} severity={severity} />
            </View>
        </View>
    );
}
