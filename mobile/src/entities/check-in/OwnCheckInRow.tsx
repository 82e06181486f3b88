import type { CheckInEntry } from '@shared/hooks/check-in/use-check-ins';
import { useCheckInDates } from '@shared/hooks/check-in/use-check-in-dates';
import { Badge, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeliveryBadge } from './DeliveryBadge';
import { MoodFace } from './MoodFace';
import { getMoodKey } from './moods';

export function OwnCheckInRow({ checkIn }: { checkIn: CheckInEntry }) {
    const { t } = useTranslation('checkIn');
    const { formatDateTime } = useCheckInDates(checkIn.timezone);
    const { mood, note, workingSafely, createdAt, deliveryStatus } = checkIn;

    return (
        <View accessible className="flex-row gap-3.5 px-4.5 py-3.5">
            <MoodFace mood={mood} size={40} />
            <View className="flex-1 gap-2">
                <View className="flex-row flex-wrap items-center justify-between gap-2">
                    <View className="shrink">
                        <Text variant="strong">{t(getMoodKey(mood))}</Text>
                        <Text variant="caption" tone="muted">
                            {formatDateTime(createdAt)}
                        </Text>
                    </View>
                    {(deliveryStatus === 'queued' || deliveryStatus === 'sending') && (
                        <DeliveryBadge status={deliveryStatus} />
                    )}
                </View>
                {note ? <Text variant="caption">{note}</Text> : null}
                {workingSafely === false && <Badge tone="warning" icon="alert-triangle" label={t('history.notSafe')} />}
            </View>
        </View>
    );
}
