import { Path } from 'react-native-svg';

import { PottedPlant } from '../drawing-parts';
import type { SceneProps } from '../drawing-props';
import { interpolateNumber } from '../figure/geometry';
import { interpolatePose, REACHING_POSE, TYPING_POSE } from '../figure/poses';
import { SideFigure } from '../figure/side-figure';
import { Arrow } from '../parts/annotations';
import { Desk, OfficeChair, SideMonitor, Workstation } from '../parts/furniture';

// In each scene, `progress` runs from 0, before the adjustment, to 1, when it is right.

const PERCHED_POSE = { ...TYPING_POSE, hipX: 119, leanAngle: 4, wristX: 140 };
const LOW_SEAT_LIFT = -9;

export function SitBackScene({ progress, colours }: SceneProps) {
    return (
        <>
            <Workstation pose={interpolatePose(PERCHED_POSE, TYPING_POSE, progress)} colours={colours} />
            <Arrow start={[78, 108]} end={[54, 108]} colours={colours} />
        </>
    );
}

export function SeatHeightScene({ progress, colours }: SceneProps) {
    const seatLift = interpolateNumber(LOW_SEAT_LIFT, 0, progress);
    return (
        <>
            <Workstation
                seatLift={seatLift}
                pose={{ ...TYPING_POSE, hipY: TYPING_POSE.hipY - seatLift, wristAngle: -seatLift * 2 }}
                colours={colours}
            />
            <Path d="M44 93h34" stroke={colours.accent} strokeDasharray="2 5" />
            <Arrow start={[70, 150]} end={[70, 120]} colours={colours} />
        </>
    );
}

export function FeetScene({ progress, colours }: SceneProps) {
    return (
        <>
            <Workstation
                pose={interpolatePose(
                    { ...TYPING_POSE, ankleX: 133, ankleY: 145, footAngle: 32 },
                    TYPING_POSE,
                    progress
                )}
                colours={colours}
            />
            <Arrow start={[182, 124]} end={[182, 150]} colours={colours} />
        </>
    );
}

export function BackrestScene({ progress, colours }: SceneProps) {
    return (
        <>
            <Workstation backrestLift={interpolateNumber(14, 0, progress)} colours={colours} />
            <Arrow start={[50, 92]} end={[78, 92]} colours={colours} />
        </>
    );
}

export function KeyboardScene({ progress, colours }: SceneProps) {
    const distance = interpolateNumber(16, 0, progress);
    return (
        <>
            <Desk colours={colours} />
            <SideMonitor x={177} y={95} colours={colours} />
            <Path d={`M${142 + distance} 93h18`} strokeWidth={3} />
            <PottedPlant x={221} y={95} colours={colours} />
            <OfficeChair colours={colours} />
            <SideFigure
                pose={{
                    ...TYPING_POSE,
                    wristX: TYPING_POSE.wristX + distance,
                    leanAngle: TYPING_POSE.leanAngle + distance / 3,
                }}
                colours={colours}
            />
            <Arrow start={[168, 76]} end={[144, 76]} colours={colours} />
        </>
    );
}

export function ScreenDistanceScene({ progress, colours }: SceneProps) {
    return (
        <>
            <Workstation pose={interpolatePose(TYPING_POSE, REACHING_POSE, progress)} colours={colours} />
            <Arrow start={[130, 30]} end={[176, 30]} isTwoWay colours={colours} />
        </>
    );
}

export function ScreenHeightScene({ progress, colours }: SceneProps) {
    return (
        <>
            <Workstation screenLift={interpolateNumber(-16, 0, progress)} colours={colours} />
            <Path d="M130 40h42" stroke={colours.accent} strokeDasharray="2 5" />
            <Arrow start={[204, 62]} end={[204, 36]} colours={colours} />
        </>
    );
}
