import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { triggerSelectionHaptic } from '@shared/lib/haptics';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { Hint, Icon, Text } from '@shared/ui';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';
import { MoveButtons } from './MoveButtons';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 24 };
const CELL_ANIMATIONS = { opacity: 0.9 };

interface ReorderItem {
    id: string;
    title: string;
    subtitle?: string;
}

interface ReorderListProps {
    items: ReorderItem[];
    onMove: (fromIndex: number, toIndex: number) => void;
}

function ReorderRow({
    item,
    ...moveProps
}: { item: ReorderItem; index: number; itemCount: number } & Pick<ReorderListProps, 'onMove'>) {
    const isLargeText = useIsLargeText();
    const drag = useReorderableDrag();

    function startDrag() {
        triggerSelectionHaptic();
        drag();
    }

    return (
        <View className="pb-2">
            <View
                className={mergeClassNames(
                    'rounded-input bg-card pr-1.5',
                    isLargeText ? 'items-end' : 'flex-row items-center'
                )}
            >
                <View className={mergeClassNames('min-h-16 flex-row', isLargeText ? 'self-stretch' : 'flex-1')}>
                    <Pressable
                        aria-hidden
                        accessible={false}
                        tabIndex={-1}
                        testID={`drag-handle-${moveProps.index}`}
                        className="w-13 items-center justify-center"
                        onPressIn={startDrag}
                    >
                        <Icon name="menu" tone="muted" />
                    </Pressable>
                    <Pressable
                        accessible={false}
                        tabIndex={-1}
                        className="flex-1 justify-center py-3"
                        onLongPress={startDrag}
                    >
                        <Text variant="strong">{item.title}</Text>
                        {item.subtitle ? (
                            <Text variant="caption" tone="muted">
                                {item.subtitle}
                            </Text>
                        ) : null}
                    </Pressable>
                </View>
                <MoveButtons name={item.title} {...moveProps} />
            </View>
        </View>
    );
}

export function ReorderList({ items, onMove }: ReorderListProps) {
    const { t } = useTranslation('editors');
    // `activeOffsetX` lets the navigator's iOS back swipe activate first.
    const panGesture = useMemo(() => Gesture.Pan().activeOffsetX([-20, 20]).activeOffsetY([0, 0]), []);
    return (
        <ReorderableList
            data={items}
            keyExtractor={item => item.id}
            renderItem={({ item, index }) => (
                <ReorderRow item={item} index={index} itemCount={items.length} onMove={onMove} />
            )}
            onReorder={({ from, to }) => onMove(from, to)}
            // @ts-expect-error The list takes a Gesture.Pan(), but types it with a name that Gesture Handler 3 reassigned.
            panGesture={panGesture}
            cellAnimations={CELL_ANIMATIONS}
            contentContainerStyle={CONTENT_STYLE}
            ListFooterComponent={<Hint icon="move" text={t('order.hint')} />}
        />
    );
}
