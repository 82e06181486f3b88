import { MoodFace } from '@entities/check-in/MoodFace';
import { getMoodKey } from '@entities/check-in/moods';
import { MAX_FLAGGED_MOOD, type CheckIn } from '@nookwell/contract';
import { useCheckInDates } from '@shared/hooks/check-in/use-check-in-dates';
import { Badge, Row, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface ReviewedCheckInRowProps {
    checkIn: CheckIn;
    title: string;
    onPress?: () => void;
}

/** Another user's check-in, with its note and the reasons for which it is flagged. */
export function ReviewedCheckInRow({
    checkIn: { mood, workingSafely, note, createdAt, timezone },
    title,
    onPress,
}: ReviewedCheckInRowProps) {
    const { t } = useTranslation(['reports', 'checkIn']);
    const { formatTime } = useCheckInDates(timezone);
    const isMoodLow = mood <= MAX_FLAGGED_MOOD;
    const details = [t(`checkIn:${getMoodKey(mood)}`), workingSafely && t('checkIns.safe'), formatTime(createdAt)];
    return (
        <View>
            <Row
                title={title}
                subtitle={details.filter(Boolean).join(' · ')}
                leading={<MoodFace mood={mood} size={40} />}
                onPress={onPress}
            />
            {(isMoodLow || workingSafely === false || note) && (
                <View className="gap-2 px-4.5 pb-4">
                    {note && (
                        <View className="rounded-input bg-background px-3.5 py-2.5">
                            <Text selectable variant="caption">
                                {note}
                            </Text>
                        </View>
                    )}
                    {(isMoodLow || workingSafely === false) && (
                        <View className="flex-row flex-wrap gap-1.5">
                            {workingSafely === false && (
                                <Badge tone="danger" icon="alert-octagon" label={t('checkIns.notSafe')} />
                            )}
                            {isMoodLow && <Badge tone="warning" icon="flag" label={t('checkIns.lowMood')} />}
                        </View>
                    )}
                </View>
            )}
        </View>
    );
}
