import { findDrawingName, type TrainingSummary } from '@nookwell/contract';
import { Icon } from '@shared/ui';
import { Illustration } from '@shared/ui/illustrations';
import { View } from 'react-native';
import { getTrainingIcon } from './get-training-icon';

/** The cover of `item` with its margins cropped, or the icon of its type, and a tick once it is completed. */
export function TrainingThumbnail({ item }: { item: TrainingSummary }) {
    const cover = findDrawingName(item.cover);
    return (
        <View className="-my-1 -ml-1.5">
            <View className="h-[60px] w-[80px] items-center justify-center overflow-hidden rounded-[14px] bg-background">
                {cover ? (
                    <View className="w-[88px]">
                        <Illustration name={cover} height={50} />
                    </View>
                ) : (
                    <Icon name={getTrainingIcon(item)} size={24} />
                )}
            </View>
            {item.completedAt !== null && (
                <View className="absolute -bottom-1 -right-1 rounded-full bg-success p-1">
                    <Icon name="check" size={14} tone="inverse" />
                </View>
            )}
        </View>
    );
}
