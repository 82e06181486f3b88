import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { DrawingProps } from './drawing-props';

const VIEW_BOX_WIDTH = 300;
const VIEW_BOX_HEIGHT = 170;
export const DRAWING_ASPECT_RATIO = VIEW_BOX_WIDTH / VIEW_BOX_HEIGHT;

interface DrawingCanvasProps extends DrawingProps {
    hasFloor?: boolean;
    children: ReactNode;
}

/** Fills its parent with the backdrop, the floor and the default stroke that all drawings share. */
export function DrawingCanvas({ hasFloor = true, colours, children }: DrawingCanvasProps) {
    return (
        <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
            <Circle cx={150} cy={88} r={74} fill={colours.card} />
            <G fill="none" stroke={colours.foreground} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
                {hasFloor && <Path d="M18 162h264" />}
                {children}
            </G>
        </Svg>
    );
}
