import { Circle, Ellipse, G, Path } from 'react-native-svg';

import type { DrawingProps } from '../drawing-props';
import { Placement, type ScaledPartProps } from '../parts/placement';
import { getLimbPath, movePoint, type Point } from './geometry';
import { FlatHand } from './hands';

interface FrontFigureProps extends ScaledPartProps {
    /** From -1, facing left, to 1, facing right. */
    headTurn?: number;
    hasShortHair?: boolean;
}

function Head({ headTurn = 0, hasShortHair, colours }: Omit<FrontFigureProps, 'x' | 'y'>) {
    const faceX = headTurn * 9;
    return (
        <>
            <Path d="M-8-72v15c3 7 13 7 16 0v-15z" fill={colours.background} />
            {!hasShortHair && <Circle cx={-faceX} cy={-112} r={7} fill={colours.foreground} />}
            <Ellipse cx={0} cy={-86} rx={19} ry={22} fill={colours.background} />
            <Path
                d={`M-19-84c-4-34 42-34 38 0Q${12 + faceX / 2}-92 ${faceX}-100Q${faceX / 2 - 12}-92-19-84z`}
                fill={colours.foreground}
            />
            <Path
                d={`M${faceX - 7}-85v1.5M${faceX + 7 - headTurn * 2}-85v1.5M${faceX}-82l${headTurn * 3} 4H${faceX}M${faceX * 0.7 - 4}-73q4 3 8 0`}
            />
        </>
    );
}

/** The head and shoulders of the person of `SideFigure`, at twice that scale. */
export function FrontFigure({ x, y, scale, ...headProps }: FrontFigureProps) {
    return (
        <Placement x={x} y={y} scale={scale}>
            <Path d="M-44 0c0-34 4-48 18-52l18-5H8l18 5c14 4 18 18 18 52z" fill={headProps.colours.muted} />
            <Path d="M-29 0v-26M29 0v-26" />
            <Head {...headProps} />
        </Placement>
    );
}

interface ArmProps extends DrawingProps {
    /** Of the upper arm. 0 is level, and a negative angle is above. */
    armAngle: number;
    /** Of the forearm, from the line of the upper arm. */
    elbowAngle: number;
}

function Arm({ armAngle, elbowAngle, colours }: ArmProps) {
    const shoulder: Point = [22, -42];
    const elbow = movePoint(shoulder, 48, armAngle);
    const wrist = movePoint(elbow, 40, armAngle + elbowAngle);
    return (
        <>
            <FlatHand wrist={wrist} angle={armAngle + elbowAngle} colours={colours} />
            <Path d={getLimbPath([...shoulder, 10], [...elbow, 8], [...wrist, 6])} fill={colours.muted} />
        </>
    );
}

/** `FrontFigure` down to the hips, with both arms out to the sides. `x` and `y` locate the middle of the hem. */
export function UpperBodyFigure({ x, y, scale, ...armProps }: ScaledPartProps & ArmProps) {
    const { colours } = armProps;
    return (
        <Placement x={x} y={y} scale={scale}>
            <G transform="translate(0 -34)">
                <Path
                    d="M-27 34c3-22 1-44-4-72q-2-11 7-14l16-5H8l16 5q9 3 7 14c-5 28-7 50-4 72z"
                    fill={colours.muted}
                />
                <Arm {...armProps} />
                <G transform="scale(-1 1)">
                    <Arm {...armProps} />
                </G>
                {/* Covers the ends of the sleeves' outlines */}
                <Path d="M-25-20v-29l17-6H8l17 6v29z" fill={colours.muted} stroke="none" />
                <Head colours={colours} />
            </G>
        </Placement>
    );
}
