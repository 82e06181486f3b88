import { Circle, Ellipse, G, Path } from 'react-native-svg';

import type { DrawingProps } from '../drawing-props';
import { getAngle, getLimbPath, movePoint } from './geometry';
import { getJoints, type Pose } from './poses';

interface SideFigureProps extends DrawingProps {
    pose: Pose;
    /** Distinguishes a second person from the first. */
    hasShortHair?: boolean;
}

/** The origin is the base of the neck. */
function Head({ colours, hasShortHair }: Omit<SideFigureProps, 'pose'>) {
    return (
        <>
            <Path d="M-5 3C-3-2-3-6-4-11h8L4 4z" fill={colours.background} />
            {!hasShortHair && <Circle cx={-10.5} cy={-22} r={4} fill={colours.foreground} />}
            <Path
                d="M-8-16c0-7 4-11 10-11s10 4 10 10l2 4q.4 1.2-2 1.6C12-7 10.5-4.5 7-4.5 5-4.5 3-5 1.5-6.5"
                fill={colours.background}
            />
            <Path
                d="M-4.5-9c-8-7-4-19 6.5-18.5 5 0 9 2.5 10 6.5-4 .3-7 0-9-1.5C2-16-1-12-4.5-9z"
                fill={colours.foreground}
            />
            <Ellipse cx={0.3} cy={-14.5} rx={2} ry={2.6} fill={colours.background} stroke="none" />
            <Path d="M8-16.5v.8" />
            <Path d="M8.3-9.3q1.5 1 3 .6" strokeWidth={1} />
        </>
    );
}

/** The one person of all posture drawings. Bones have fixed lengths, so every `pose` has true proportions. */
export function SideFigure({ pose, colours, hasShortHair }: SideFigureProps) {
    const { hip, shoulder, elbow, wrist, knee, ankle, handAngle } = getJoints(pose);
    const hem = movePoint(ankle, 1, getAngle(ankle, knee));
    const cuff = movePoint(wrist, 3, getAngle(wrist, elbow));

    return (
        <G strokeWidth={1.7}>
            <Path
                d="M-4-2h7.5C5 2 12 3 17 4.5q2 1 2 2.7H-4.5Q-5.5 3-4-2z"
                fill={colours.foreground}
                transform={`translate(${ankle.join(' ')}) rotate(${pose.footAngle})`}
            />
            <Circle cx={pose.hipX} cy={pose.hipY} r={9.5} fill={colours.mutedInverse} />
            <Path d={getLimbPath([...hip, 9.5], [...knee, 6], [...hem, 4.3])} fill={colours.mutedInverse} />
            <G transform={`translate(${hip.join(' ')}) rotate(${pose.leanAngle})`}>
                <G transform={`translate(1 -53) rotate(${-pose.leanAngle})`}>
                    <Head colours={colours} hasShortHair={hasShortHair} />
                </G>
                <Path
                    d="M-10-3c1-5 2-9 2-14 0-7-3-12-3-20 0-8 2.5-13 7-17 3 2 6 3 9.5 3 4 5 6.5 10 6.5 17 0 8-2 14-2 20l.5 7C4-4-3-3-10-3z"
                    fill={colours.muted}
                />
            </G>
            <Path
                d="M-5-2.4H0c3-.3 6-1.6 9-1.2 3 .5 5.5 2.6 7.2 4.8.8 1.5-.7 2.4-1.9 1.5L10.5.8c1 1.5 0 2.7-1.7 2.5C5 3.2 3 2.4 0 2.4h-5z"
                fill={colours.background}
                strokeWidth={1.3}
                transform={`translate(${wrist.join(' ')}) rotate(${handAngle})`}
            />
            <Path d={getLimbPath([...shoulder, 5], [...elbow, 4.2], [...cuff, 3.2])} fill={colours.muted} />
        </G>
    );
}
