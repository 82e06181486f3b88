import { Circle, G, Path, Rect } from 'react-native-svg';

import type { SceneProps } from '../drawing-props';
import { FrontFigure, UpperBodyFigure } from '../figure/front-figure';
import { interpolateNumber, movePoint } from '../figure/geometry';
import { RaisedHand } from '../figure/hands';
import { getJoints, SEATED_POSE, STANDING_POSE } from '../figure/poses';
import { SideFigure } from '../figure/side-figure';
import { Arrow, Focus } from '../parts/annotations';
import { Placement } from '../parts/placement';
import { DiningChair, OfficeChair } from '../parts/workstation';

export function ShoulderRollScene({ phase, colours }: SceneProps) {
    const [shoulderOffsetX, shoulderOffsetY] = movePoint([0, 0], 4, 90 - phase * 360);
    const pose = { ...SEATED_POSE, leanAngle: 2, hipX: 112, wristX: 133, shoulderOffsetX, shoulderOffsetY };
    const [shoulderX, shoulderY] = getJoints(pose).shoulder;
    return (
        <>
            <Placement x={-62} y={-34} scale={2}>
                <SideFigure pose={pose} colours={colours} />
                <Focus x={shoulderX} y={shoulderY} radius={7} colours={colours} />
            </Placement>
            {/* Crops the figure at the floor line */}
            <Rect x={0} y={162} width={300} height={12} fill={colours.background} stroke="none" />
            <Path d="M18 162h264" />
            <Path d="M120 88a24 24 0 1 0-24 24M89 105l8 7-8 7" stroke={colours.accent} />
        </>
    );
}

export function HeadTurnScene({ phase, colours }: SceneProps) {
    return (
        <>
            <FrontFigure x={150} y={162} scale={1.15} headTurn={Math.sin(phase * 2 * Math.PI)} colours={colours} />
            <Arrow start={[114, 64]} end={[88, 64]} colours={colours} />
            <Arrow start={[186, 64]} end={[212, 64]} colours={colours} />
        </>
    );
}

export function HandsScene({ progress, colours }: SceneProps) {
    return (
        <>
            <RaisedHand x={98} y={162} openness={progress} isMirrored colours={colours} />
            <RaisedHand x={202} y={162} openness={progress} colours={colours} />
            <Arrow start={[150, 56]} end={[150, 92]} isTwoWay colours={colours} />
        </>
    );
}

export function ArmReachScene({ progress, colours }: SceneProps) {
    return (
        <>
            <UpperBodyFigure
                x={150}
                y={162}
                scale={0.8}
                armAngle={interpolateNumber(36, -62, progress)}
                elbowAngle={-12}
                colours={colours}
            />
            <Path d="M34 92q2-36 28-62M54 31l8-1-1 8M266 92q-2-36-28-62M246 31l-8-1 1 8" stroke={colours.accent} />
        </>
    );
}

export function HeelRaiseScene({ progress, colours }: SceneProps) {
    const footAngle = progress * 28;
    const [ankleX, ankleY] = movePoint([165, 161], Math.hypot(17, 7), 202.4 + footAngle);
    const pose = {
        ...STANDING_POSE,
        footAngle,
        ankleX,
        ankleY,
        hipX: ankleX + 2,
        hipY: ankleY - 84,
        wristX: 177,
        wristY: 61,
        wristAngle: -20 - footAngle / 2,
    };
    return (
        <>
            <Placement x={20} y={35.5} scale={0.78}>
                <Placement x={100} y={0}>
                    <DiningChair colours={colours} />
                </Placement>
                <SideFigure pose={pose} colours={colours} />
            </Placement>
            <Arrow start={[112, 156]} end={[112, 130]} colours={colours} />
        </>
    );
}

export function DistantGazeScene({ progress, colours }: SceneProps) {
    return (
        <>
            <G transform="translate(-34 0)">
                <OfficeChair colours={colours} />
                <SideFigure pose={SEATED_POSE} colours={colours} />
            </G>
            <Rect x={190} y={18} width={80} height={84} rx={3} fill={colours.background} />
            <Path d="M190 84c16-18 30-16 44-4 12-10 24-12 36-6v28h-80z" fill={colours.muted} />
            <Circle cx={246} cy={48} r={12} fill={colours.muted} />
            <Path d="M246 75V50M246 58l5-5" />
            <Path d="M186 103h88" strokeWidth={4} />
            <Path
                d={`M92 38.5H${interpolateNumber(110, 228, progress)}`}
                stroke={colours.accent}
                strokeDasharray="2 5"
            />
        </>
    );
}
