import { memo } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { useTheme } from '@shared/hooks/theme/use-theme';

import { DRAWING_ASPECT_RATIO, DrawingCanvas } from './drawing-canvas';
import { DRAWINGS, FLOORLESS_DRAWING_NAMES, type IllustrationName } from './drawings';

/** Limits `height` with large text, to leave more of the viewport to the text. */
const MAX_LARGE_TEXT_HEIGHT = 96;

interface IllustrationProps {
    name: IllustrationName;
    height?: number;
}

/** A decorative line drawing, centred in its container and scaled down when the container is narrower. */
export const Illustration = memo(function Illustration({ name, height = 170 }: IllustrationProps) {
    const { colours } = useTheme();
    const Drawing = DRAWINGS[name];
    const drawingHeight = useIsLargeText() ? Math.min(height, MAX_LARGE_TEXT_HEIGHT) : height;

    return (
        <View
            aria-hidden
            className="max-w-full self-center"
            style={{ height: drawingHeight, width: drawingHeight * DRAWING_ASPECT_RATIO }}
        >
            <DrawingCanvas hasFloor={!FLOORLESS_DRAWING_NAMES.includes(name)} colours={colours}>
                <Drawing colours={colours} />
            </DrawingCanvas>
        </View>
    );
});
