import { Circle, G, Path } from 'react-native-svg';

import type { DrawingProps } from '../drawing-props';
import { getAngle, movePoint } from './geometry';
import { Limb } from './limb';
import { getJoints, type Pose } from './poses';

interface SideFigureProps extends DrawingProps {
    pose: Pose;
    /** Tells a second person from the first. */
    hasShortHair?: boolean;
}

/** The origin is the base of the neck. */
function Head({ colours, hasShortHair }: Omit<SideFigureProps, 'pose'>) {
    return (
        <>
            <Path d="M-3.5 2L-3-9h7l-.5 11z" fill={colours.background} />
            {!hasShortHair && <Circle cx={-11} cy={-22} r={4} fill={colours.foreground} />}
            <Path
                d="M-9-16c0-7 5-11 11-11s10 4 10 10l2.5 5-2.5 1c0 4-2 6.5-6 6.5C-2-4.5-9-8-9-16z"
                fill={colours.background}
                strokeWidth={1.8}
            />
            <Path d="M-6-9c-7-8-2-19 8-18.5 5 0 9 2.5 10 6.5-5 0-8-.5-10-2 0 6-3 11-8 14z" fill={colours.foreground} />
            <Path d="M8-16.5v.8" strokeWidth={1.8} />
        </>
    );
}

/** The one person of all posture drawings. Bones have fixed lengths, so every `pose` has true proportions. */
export function SideFigure({ pose, colours, hasShortHair }: SideFigureProps) {
    const { hip, shoulder, elbow, wrist, knee, ankle, handAngle } = getJoints(pose);
    const calf = movePoint(knee, 14, getAngle(knee, ankle));
    const hem = movePoint(ankle, 2, getAngle(ankle, knee));
    const cuff = movePoint(wrist, 4, getAngle(wrist, elbow));
    const knuckle = movePoint(wrist, 8, handAngle);
    const fingertip = movePoint(knuckle, 8, handAngle + 14);

    return (
        <>
            <Limb
                chains={[
                    [
                        [...hip, 8.5],
                        [...knee, 5],
                        [...calf, 4.8],
                        [...hem, 3],
                    ],
                ]}
                fill={colours.background}
            />
            <Path
                d="M-4 0h8c3 2 9 3 13 4.5q2 1 2 2.5H-5z"
                fill={colours.foreground}
                transform={`translate(${ankle.join(' ')}) rotate(${pose.footAngle})`}
            />
            <G transform={`translate(${hip.join(' ')}) rotate(${pose.leanAngle})`}>
                <G transform={`translate(1 -53) rotate(${-pose.leanAngle})`}>
                    <Head colours={colours} hasShortHair={hasShortHair} />
                </G>
                <Path
                    d="M-10-3c1-5 2-9 2-14 0-7-3-12-3-20 0-8 3-13 7-17l9 2c4 5 7 11 7 18 0 8-2 14-2 20l.5 7C4-4-3-3-10-3z"
                    fill={colours.muted}
                />
            </G>
            <Limb
                chains={[
                    [
                        [...cuff, 2],
                        [...wrist, 1.8],
                        [...knuckle, 2.3],
                        [...fingertip, 1],
                    ],
                ]}
                fill={colours.background}
            />
            <Limb
                chains={[
                    [
                        [...shoulder, 4.2],
                        [...elbow, 3.3],
                        [...cuff, 2.4],
                    ],
                ]}
                fill={colours.muted}
            />
        </>
    );
}
