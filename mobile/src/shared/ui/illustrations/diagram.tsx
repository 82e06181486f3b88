import type { DiagramName } from '@nookwell/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { TYPE_SCALE } from '@shared/constants/type-scale';
import { useTheme } from '@shared/hooks/theme/use-theme';

import { Text } from '../text';
import { DIAGRAMS, FLOORLESS_DIAGRAM_NAMES } from './diagrams';
import { DRAWING_ASPECT_RATIO, DrawingCanvas } from './drawing-canvas';

/** The picture of a diagram, as wide as its parent. */
export const DiagramPicture = memo(function DiagramPicture({ name }: { name: DiagramName }) {
    const { colours } = useTheme();
    const Drawing = DIAGRAMS[name];
    return (
        <View aria-hidden className="w-full max-w-md self-center" style={{ aspectRatio: DRAWING_ASPECT_RATIO }}>
            <DrawingCanvas hasFloor={!FLOORLESS_DIAGRAM_NAMES.includes(name)} colours={colours}>
                <Drawing colours={colours} />
            </DrawingCanvas>
        </View>
    );
});

/** The labels are a legend under the picture, so that they wrap, follow the text size and reach screen readers. */
export function Diagram({ name, caption }: { name: DiagramName; caption?: string }) {
    const { t } = useTranslation('drawings');
    const labels = t(`diagrams.${name}.labels`, { returnObjects: true });
    const { fontScale } = useWindowDimensions();
    const markerSize = TYPE_SCALE.caption.lineHeight * Math.min(fontScale, TYPE_SCALE.caption.maxScale);
    return (
        <View className="my-1 gap-3 rounded-card border border-muted px-3 pb-4 pt-3">
            <View accessible role="img" aria-label={t(`diagrams.${name}.description`)}>
                <DiagramPicture name={name} />
            </View>
            <View className="gap-1.5 px-1.5">
                {caption ? <Text variant="label">{caption}</Text> : null}
                {Object.entries(labels).map(([letter, label]) => (
                    <View key={letter} accessible className="flex-row items-start gap-2.5">
                        <View className="rounded-full bg-accent" style={{ minWidth: markerSize }}>
                            <Text variant="caption" tone="inverse" className="text-center font-bold">
                                {letter}
                            </Text>
                        </View>
                        <Text variant="caption" className="flex-1">
                            {label}
                        </Text>
                    </View>
                ))}
            </View>
        </View>
    );
}
