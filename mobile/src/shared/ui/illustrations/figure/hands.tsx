import { Circle, G, Path, Rect } from 'react-native-svg';

import type { PartProps } from '../drawing-parts';
import type { DrawingProps } from '../drawing-props';
import { Placement } from '../parts/placement';
import { interpolateNumber, movePoint, type Point } from './geometry';

/** A close-up from the side. `x` and `y` locate the wrist, and a negative `wristAngle` bends the hand up. */
export function Forearm({ x, y, wristAngle = 0, colours }: PartProps & { wristAngle?: number }) {
    return (
        <Placement x={x} y={y}>
            <Path d="M-40-10L0-8a8 8 0 0 1 0 16l-40 2z" fill={colours.background} />
            <G transform={`rotate(${wristAngle})`}>
                <Path d="M30-10.5c12-1 20 1 26 6.5l9 13c2 4-3 6-5 3L48 0z" fill={colours.background} />
                <Path
                    d="M1-8c10-.5 19-2.5 28-2.5 8 0 14 2 19 6.5l8 14c2 4-4 6-6 3L42 2c-3-2-7-2-10 0l9 6c3 3 0 7-4 5l-17-3C12 10 6 8 0 8"
                    fill={colours.background}
                />
            </G>
            <Circle cx={0} cy={0} r={7} fill={colours.background} stroke="none" />
            <Path d="M-72-13l40 2v22l-40 2c-8-6-8-20 0-26z" fill={colours.muted} />
        </Placement>
    );
}

/** A small hand that points along `angle` from `wrist`, with the thumb anticlockwise of the fingers. */
export function FlatHand({ wrist, angle, colours }: DrawingProps & { wrist: Point; angle: number }) {
    return (
        <G transform={`translate(${wrist.join(' ')}) rotate(${angle})`} strokeWidth={1.7}>
            <Path
                d="M-2-4c4 0 5-2 7-4l5-3c2-1 4 1 2 3l-3 2.5L19-6c6 0 7 4 6 7s-3 5-7 5H7C4 6 2 4-2 4z"
                fill={colours.background}
            />
            <Path d="M16-2l8.5-.3M16 2l8 .3" strokeWidth={1} />
        </G>
    );
}

/** An outlined line through `points`. */
function Finger({ points, colours }: DrawingProps & { points: Point[] }) {
    const path = `M${points.join('L')}`;
    return (
        <>
            <Path d={path} strokeWidth={13} />
            <Path d={path} strokeWidth={9} stroke={colours.background} />
        </>
    );
}

const FINGERS = [
    { knuckle: [16.5, -55], length: 27, spreadAngle: 26 },
    { knuckle: [5.5, -60], length: 35, spreadAngle: 10 },
    { knuckle: [-5.5, -62], length: 38, spreadAngle: -3 },
    { knuckle: [-16.5, -60], length: 34, spreadAngle: -15 },
] as const;

/** A close-up of the back of a right hand. `openness` runs from 0, a loose fist, to 1, with the fingers spread. */
export function RaisedHand({
    x,
    y,
    isMirrored,
    openness,
    colours,
}: PartProps & { isMirrored?: boolean; openness: number }) {
    const thumbBase: Point = [-9, -27];
    const thumbJoint = movePoint(thumbBase, 22, interpolateNumber(-138, -148, openness));
    const thumbTip = movePoint(thumbJoint, 15, interpolateNumber(-80, -135, openness));
    return (
        <Placement x={x} y={y} isMirrored={isMirrored}>
            <Finger points={[thumbBase, thumbJoint, thumbTip]} colours={colours} />
            {FINGERS.map(({ knuckle, length, spreadAngle }) => {
                const tip = movePoint(knuckle, interpolateNumber(7, length, openness), spreadAngle * openness - 90);
                return <Finger key={length} points={[knuckle, tip]} colours={colours} />;
            })}
            <Path d="M-21-59l21-1 21 5c0 16-3 26-9 34v7h-24v-9l-7-21z" fill={colours.background} stroke="none" />
            <Path d="M-22-60c0 6 0 11 1 16M22-54c0 15-3 25-9 33v6M-13-15v-8" />
            <Rect x={-16} y={-16} width={32} height={16} rx={2} fill={colours.muted} />
        </Placement>
    );
}
