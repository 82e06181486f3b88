import { announceMessage } from '@shared/lib/accessibility';
import { IconButton } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface MoveButtonsProps {
    /** The item's name in the accessible labels. */
    name: string;
    index: number;
    itemCount: number;
    onMove: (fromIndex: number, toIndex: number) => void;
}

/** Reorders an item without dragging. */
export function MoveButtons({ name, index, itemCount, onMove }: MoveButtonsProps) {
    const { t } = useTranslation('editors');

    function moveItem(toIndex: number) {
        onMove(index, toIndex);
        announceMessage(t('order.moved', { position: toIndex + 1, totalCount: itemCount }));
    }

    return (
        <View className="flex-row">
            <IconButton
                variant="ghost"
                icon="arrow-up"
                label={t('order.moveUp', { name })}
                disabled={index === 0}
                onPress={() => moveItem(index - 1)}
            />
            <IconButton
                variant="ghost"
                icon="arrow-down"
                label={t('order.moveDown', { name })}
                disabled={index === itemCount - 1}
                onPress={() => moveItem(index + 1)}
            />
        </View>
    );
}
