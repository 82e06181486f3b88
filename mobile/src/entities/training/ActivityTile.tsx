import { findDrawingName, type TrainingSummary } from '@nookwell/contract';
import { Card, Icon, Text } from '@shared/ui';
import { Illustration } from '@shared/ui/illustrations';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function ActivityTile({ item, onPress }: { item: TrainingSummary; onPress: () => void }) {
    const { t } = useTranslation('training');
    const { durationMin } = item;
    const description = durationMin === null ? t('type.activity') : t('duration', { durationMin });
    const isCompleted = item.completedAt !== null;
    const label = [item.title, description, isCompleted && t('completed')].filter(Boolean).join(' ');
    return (
        <Card label={label} onPress={onPress} containerClassName="grow" className="gap-2.5 p-2 pb-3.5">
            <View className="rounded-input bg-background py-1.5">
                <Illustration name={findDrawingName(item.cover) ?? 'training'} height={92} />
            </View>
            <View className="grow justify-between gap-1 px-2.5">
                <Text variant="strong">{item.title}</Text>
                <View className="flex-row items-center gap-1.5">
                    <Icon
                        name={isCompleted ? 'check-circle' : 'play'}
                        size={14}
                        tone={isCompleted ? 'success' : 'muted'}
                    />
                    <Text variant="caption" tone="muted" className="shrink">
                        {description}
                    </Text>
                </View>
            </View>
        </Card>
    );
}
