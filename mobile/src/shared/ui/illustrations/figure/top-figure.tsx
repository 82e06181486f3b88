import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { DrawingProps } from '../drawing-props';
import { Placement, type ScaledPartProps } from '../parts/placement';
import { getAngle, getLimbPath, type Point } from './geometry';
import { FlatHand } from './hands';

function RightArm({ wristX, colours }: DrawingProps & { wristX: number }) {
    const elbow: Point = [29, -14];
    const wrist: Point = [wristX, -44];
    return (
        <>
            <FlatHand wrist={wrist} angle={getAngle(elbow, wrist)} colours={colours} />
            <Path d={getLimbPath([25, 1, 7], [...elbow, 6.5], [...wrist, 4.8])} fill={colours.muted} />
        </>
    );
}

/** The person of `SideFigure` from above, typing and facing up. `x` and `y` locate the middle of the shoulders. */
export function TopFigure({ x, y, scale, rightWristX = 20, colours }: ScaledPartProps & { rightWristX?: number }) {
    return (
        <Placement x={x} y={y} scale={scale}>
            {/* Thighs, which end under the desk, and backrest */}
            <Rect x={-19} y={-26} width={38} height={30} fill={colours.mutedInverse} />
            <Path d="M0-26v20" />
            <Path d="M-25 16q25 10 50 0" strokeWidth={6} />
            <Path d="M-32 1c0-9 14-12 32-12S32-8 32 1 18 13 0 13-32 10-32 1z" fill={colours.muted} />
            <RightArm wristX={rightWristX} colours={colours} />
            <G transform="scale(-1 1)">
                <RightArm wristX={20} colours={colours} />
            </G>
            <Path d="M-9-11q3-6 6-6.5l3-3 3 3q3 .5 6 6.5z" fill={colours.background} />
            <Ellipse cx={0} cy={-2} rx={11} ry={11.5} fill={colours.foreground} />
            <Circle cx={0} cy={10} r={4.5} fill={colours.foreground} stroke={colours.muted} strokeWidth={1} />
        </Placement>
    );
}
