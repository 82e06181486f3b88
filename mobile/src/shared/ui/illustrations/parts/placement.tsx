import type { ReactNode } from 'react';
import { G } from 'react-native-svg';

import type { PartProps } from '../drawing-parts';

interface PlacementProps {
    x: number;
    y: number;
    scale?: number;
    isMirrored?: boolean;
    children: ReactNode;
}

/** Moves the origin of `children` to `x` and `y`. Their default stroke keeps its width at any `scale`. */
export function Placement({ x, y, scale = 1, isMirrored = false, children }: PlacementProps) {
    return (
        <G transform={`translate(${x} ${y}) scale(${isMirrored ? -scale : scale} ${scale})`} strokeWidth={2 / scale}>
            {children}
        </G>
    );
}

export interface ScaledPartProps extends PartProps {
    scale?: number;
}
