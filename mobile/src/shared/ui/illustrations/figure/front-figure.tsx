import { Circle, Ellipse, Path } from 'react-native-svg';

import type { DrawingProps } from '../drawing-props';
import { Placement, type ScaledPartProps } from '../parts/placement';
import { movePoint, type Joint, type Point } from './geometry';
import { Limb } from './limb';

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

/** Fits the raised arms in the view box. */
const REACH_SCALE = 0.74;

/** From the waist up, with both arms out to the sides. An `armAngle` of 0 is level, and a negative one is above. */
export function ReachingFigure({ armAngle, colours }: DrawingProps & { armAngle: number }) {
    const shoulder: Point = [25, -43];
    const elbow = movePoint(shoulder, 50, armAngle);
    const wrist = movePoint(elbow, 42, armAngle - 10);
    const palm = movePoint(wrist, 12, armAngle - 10);
    const hand: Joint[] = [
        [...wrist, 4],
        [...palm, 5.5],
        [...movePoint(palm, 12, armAngle - 12), 3.5],
    ];
    const thumb: Joint[] = [
        [...wrist, 2.5],
        [...movePoint(wrist, 16, armAngle - 48), 2],
    ];
    const sleeve: Joint[] = [
        [...shoulder, 10],
        [...elbow, 7.5],
        [...wrist, 5.5],
    ];
    const mirrorChain = (chain: Joint[]) => chain.map(([x, y, radius]): Joint => [-x, y, radius]);
    const torso: Joint[][] = [
        [
            [-25, -43, 10],
            [25, -43, 10],
        ],
        [
            [0, -26, 29],
            [0, 12, 24],
        ],
        [
            [-19, -20, 8],
            [-19, 31, 6],
            [19, 31, 6],
            [19, -20, 8],
        ],
    ];
    return (
        <Placement x={150} y={133.5} scale={REACH_SCALE}>
            <Limb
                chains={[hand, thumb, mirrorChain(hand), mirrorChain(thumb)]}
                fill={colours.background}
                scale={REACH_SCALE}
            />
            <Limb chains={[sleeve, mirrorChain(sleeve), ...torso]} fill={colours.muted} scale={REACH_SCALE} />
            <Head colours={colours} />
        </Placement>
    );
}
