import { useFormatters } from '@shared/hooks/locale/use-formatters';
import type { LocalRiskItem } from '@shared/lib/assessment/apply-pending-changes';
import { Badge, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Shows `resolvedAt` and `resolvedNote`, and a badge while the update is in the offline queue. */
export function ResolutionNote({
    riskItem: { resolvedAt, resolvedNote, isUpdateQueued },
}: {
    riskItem: LocalRiskItem;
}) {
    const { t } = useTranslation('assessment');
    const { formatDate } = useFormatters();
    if (resolvedAt === null && !isUpdateQueued) return null;
    return (
        <View className="gap-1.5">
            {resolvedNote !== null && <Text>{resolvedNote}</Text>}
            {resolvedAt !== null && (
                <Text variant="caption" tone="muted">
                    {t('risk.resolvedOn', { date: formatDate(resolvedAt) })}
                </Text>
            )}
            {isUpdateQueued && <Badge tone="warning" icon="wifi-off" label={t('willSend')} />}
        </View>
    );
}
