import { Circle, G, Path, Rect } from 'react-native-svg';

import { FloorPlant } from '../drawing-parts';
import type { SceneProps } from '../drawing-props';
import { FrontFigure, ReachingFigure } from '../figure/front-figure';
import { interpolateNumber, movePoint } from '../figure/geometry';
import { Palm } from '../figure/hands';
import { SEATED_POSE, STANDING_POSE } from '../figure/poses';
import { SideFigure } from '../figure/side-figure';
import { Arrow } from '../parts/annotations';
import { DiningChair, OfficeChair } from '../parts/furniture';
import { Placement } from '../parts/placement';

export function ShoulderRollScene({ phase, colours }: SceneProps) {
    const [shoulderOffsetX, shoulderOffsetY] = movePoint([0, -2], 3.5, 90 - phase * 360);
    return (
        <>
            <G transform="translate(34 0)">
                <DiningChair colours={colours} />
                <SideFigure
                    pose={{ ...SEATED_POSE, leanAngle: 2, hipX: 112, wristX: 133, shoulderOffsetX, shoulderOffsetY }}
                    colours={colours}
                />
                <Path d="M84 60a13 13 0 1 0-13 8M65 62l6 6-7 4" stroke={colours.accent} />
            </G>
            <FloorPlant x={242} y={162} colours={colours} />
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
            <Palm x={98} y={162} openness={progress} isMirrored colours={colours} />
            <Palm x={202} y={162} openness={progress} colours={colours} />
            <Path d="M64 52l-6-8M98 44V34M236 52l6-8M202 44V34" stroke={colours.accent} />
        </>
    );
}

export function ArmReachScene({ progress, colours }: SceneProps) {
    return (
        <>
            <ReachingFigure armAngle={interpolateNumber(34, -66, progress)} colours={colours} />
            <Path d="M58 76q6-24 22-40M72 37l8-1-1 8M242 76q-6-24-22-40M228 37l-8-1 1 8" stroke={colours.accent} />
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
        wristY: 60,
        wristAngle: -20,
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
            <Path d={`M96 41H${interpolateNumber(110, 228, progress)}`} stroke={colours.accent} strokeDasharray="2 5" />
        </>
    );
}
