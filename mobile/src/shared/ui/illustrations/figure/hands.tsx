import { Circle, G, Path, Rect } from 'react-native-svg';

import type { PartProps } from '../drawing-parts';
import { Placement } from '../parts/placement';
import { interpolateNumber, movePoint, type Joint } from './geometry';
import { Limb } from './limb';

/** A close-up from the side. `x` and `y` locate the wrist, and a negative `wristAngle` bends the hand up. */
export function Forearm({ x, y, wristAngle = 0, colours }: PartProps & { wristAngle?: number }) {
    return (
        <Placement x={x} y={y}>
            <Path d="M-40-10L3-8V8l-43 2z" fill={colours.background} />
            <G transform={`rotate(${wristAngle})`}>
                <Path d="M30-11c12-2 20 1 26 7l9 13c2 4-3 6-5 3L48 0z" fill={colours.background} />
                <Path
                    d="M0-8c10-1 20-4 29-4 8 0 14 3 19 8l8 14c2 4-4 6-6 3L42 2c-3-2-7-2-10 0l9 6c3 3 0 7-4 5l-17-3C12 10 6 8 0 8"
                    fill={colours.background}
                />
            </G>
            <Circle cx={0} cy={0} r={7} fill={colours.background} stroke="none" />
            <Path d="M-72-13l40 2v22l-40 2c-8-6-8-20 0-26z" fill={colours.muted} />
        </Placement>
    );
}

const FINGERS = [
    { x: -15, y: -58, length: 36, spreadAngle: -14 },
    { x: -4, y: -61, length: 40, spreadAngle: -3 },
    { x: 7, y: -59, length: 37, spreadAngle: 10 },
    { x: 16, y: -54, length: 28, spreadAngle: 26 },
];

/** `openness` runs from 0, a loose fist, to 1, with the fingers spread. */
export function Palm({ x, y, isMirrored, openness, colours }: PartProps & { isMirrored?: boolean; openness: number }) {
    const thumbJoint = movePoint([-12, -30], 17, interpolateNumber(-115, -148, openness));
    const thumbTip = movePoint(thumbJoint, 16, interpolateNumber(-50, -128, openness));
    const fingers = FINGERS.map((finger): Joint[] => [
        [finger.x, finger.y, 4.8],
        [
            ...movePoint(
                [finger.x, finger.y],
                interpolateNumber(6, finger.length, openness),
                finger.spreadAngle * openness - 90
            ),
            4,
        ],
    ]);
    return (
        <Placement x={x} y={y} isMirrored={isMirrored}>
            <Limb
                chains={[
                    [
                        [0, -12, 11],
                        [0, -30, 14],
                        [0, -46, 20],
                    ],
                    ...fingers,
                    [
                        [-8, -28, 8],
                        [...thumbJoint, 5.5],
                        [...thumbTip, 4.5],
                    ],
                ]}
                fill={colours.background}
            />
            {openness < 0.5 &&
                FINGERS.map(finger => (
                    <Limb
                        key={finger.x}
                        chains={[
                            [
                                [finger.x, finger.y - 6, 4],
                                [finger.x * 0.9, finger.y + interpolateNumber(14, -5, openness * 2), 4],
                            ],
                        ]}
                        fill={colours.background}
                    />
                ))}
            <Rect x={-16} y={-16} width={32} height={16} rx={2} fill={colours.muted} />
        </Placement>
    );
}
