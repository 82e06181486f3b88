import { MoodFace } from '@entities/check-in/MoodFace';
import { getMoodKey } from '@entities/check-in/moods';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { Button, Card, ProgressBar, SectionHeading, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface MoodDistributionProps {
    moodCounts: readonly { mood: number; count: number }[];
    onShowNames: () => void;
}

/** The check-ins of a day that are neither flagged nor have a note, without names. */
export function MoodDistribution({ moodCounts, onShowNames }: MoodDistributionProps) {
    const { t } = useTranslation('checkIn');
    const { formatNumber } = useFormatters();
    const totalCount = moodCounts.reduce((sum, { count }) => sum + count, 0);
    return (
        <>
            <SectionHeading title={t('review.otherHeading')} />
            <Card className="gap-4">
                {moodCounts.map(({ mood, count }) => (
                    <View key={mood} className="flex-row items-center gap-3">
                        <MoodFace mood={mood} size={36} />
                        <View className="flex-1 gap-1.5">
                            <View className="flex-row justify-between gap-2">
                                <Text variant="strong">{t(getMoodKey(mood))}</Text>
                                <Text tone="muted">{formatNumber(count)}</Text>
                            </View>
                            <ProgressBar progress={count / totalCount} label={t(getMoodKey(mood))} />
                        </View>
                    </View>
                ))}
                <Button size="small" variant="surface" icon="eye" label={t('review.showNames')} onPress={onShowNames} />
            </Card>
        </>
    );
}
