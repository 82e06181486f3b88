import type { RiskItem } from '@nookwell/contract';
import { Badge } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RiskColourBadge } from './RiskBadges';

/** The colour of an open risk item, or that it is resolved. `isCurrent` is false where nobody can check it any more. */
export function RiskStatusBadges({ riskItem, isCurrent }: { riskItem: RiskItem; isCurrent: boolean }) {
    const { t } = useTranslation(['assessment', 'compliance']);
    const { colour, status, confirmedAt } = riskItem;
    if (status === 'open') return <RiskColourBadge colour={colour} />;
    return (
        <View className="shrink flex-row flex-wrap gap-1.5">
            <Badge tone="success" icon="check" label={t('risk.resolved')} />
            {confirmedAt && <Badge tone="success" icon="shield" label={t('compliance:check.confirmed')} />}
            {!confirmedAt && colour === 'red' && isCurrent && (
                <Badge icon="clock" label={t('compliance:check.awaiting')} />
            )}
        </View>
    );
}
