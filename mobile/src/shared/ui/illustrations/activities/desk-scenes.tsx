import { G, Path } from 'react-native-svg';

import type { SceneProps } from '../drawing-props';
import { interpolateNumber } from '../figure/geometry';
import { FOOTREST_LIFT, FOOTREST_POSE, interpolatePose, REACHING_POSE, TYPING_POSE } from '../figure/poses';
import { SideFigure } from '../figure/side-figure';
import { Arrow, Focus } from '../parts/annotations';
import { EquippedDesk, Footrest, OfficeChair, Workstation } from '../parts/workstation';

// In each scene, `progress` runs from 0, before the adjustment, to 1, when it is complete.

const PERCHED_POSE = { ...TYPING_POSE, hipX: 122, leanAngle: 8 };
const DANGLING_POSE = { ...FOOTREST_POSE, ankleX: 151, ankleY: 146, footAngle: 18 };
const LOW_SEAT_LIFT = -9;

export function SitBackScene({ progress, colours }: SceneProps) {
    // The person slides back in the first half, and pulls the chair in during the second.
    const slideProgress = Math.min(progress * 2, 1);
    const pose = interpolatePose(PERCHED_POSE, TYPING_POSE, slideProgress);
    const deskDistance = interpolateNumber(14, 0, Math.max(progress * 2 - 1, 0));
    return (
        <>
            <EquippedDesk colours={colours} />
            <G transform={`translate(${-deskDistance} 0)`}>
                <OfficeChair colours={colours} />
                <SideFigure
                    pose={{
                        ...pose,
                        wristX: pose.wristX + deskDistance,
                        wristAngle: -deskDistance * slideProgress,
                        ankleX: pose.ankleX + deskDistance / 2,
                    }}
                    colours={colours}
                />
                <Focus x={97} y={107} radius={9} colours={colours} />
                <Arrow start={[78, 107]} end={[56, 107]} colours={colours} />
            </G>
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
            <Path d="M54 95h72" stroke={colours.accent} strokeDasharray="2 5" />
            <Arrow start={[70, 150]} end={[70, 120]} colours={colours} />
        </>
    );
}

export function FeetScene({ progress, colours }: SceneProps) {
    return (
        <>
            <Footrest offsetX={interpolateNumber(26, 0, progress)} colours={colours} />
            <Workstation
                deskLift={FOOTREST_LIFT}
                seatLift={FOOTREST_LIFT}
                pose={interpolatePose(DANGLING_POSE, FOOTREST_POSE, progress)}
                colours={colours}
            />
            <Arrow start={[204, 138]} end={[180, 138]} colours={colours} />
        </>
    );
}

export function BackrestScene({ progress, colours }: SceneProps) {
    return (
        <>
            <Workstation backrestLift={interpolateNumber(14, 0, progress)} colours={colours} />
            <Focus x={98} y={91} radius={10} colours={colours} />
            <Arrow start={[70, 64]} end={[70, 100]} isTwoWay colours={colours} />
        </>
    );
}

export function KeyboardScene({ progress, colours }: SceneProps) {
    const distance = interpolateNumber(14, 0, progress);
    return (
        <>
            <Workstation
                keyboardOffsetX={distance}
                pose={{
                    ...TYPING_POSE,
                    wristX: TYPING_POSE.wristX + distance,
                    wristAngle: -distance / 2,
                    leanAngle: TYPING_POSE.leanAngle + distance / 3,
                }}
                colours={colours}
            />
            <Arrow start={[168, 74]} end={[144, 74]} colours={colours} />
        </>
    );
}

export function ScreenDistanceScene({ progress, colours }: SceneProps) {
    return (
        <>
            <Workstation
                screenOffsetX={interpolateNumber(10, 0, progress)}
                pose={interpolatePose(TYPING_POSE, REACHING_POSE, progress)}
                colours={colours}
            />
            <Arrow start={[168, 26]} end={[194, 26]} isTwoWay colours={colours} />
        </>
    );
}

export function ScreenHeightScene({ progress, colours }: SceneProps) {
    return (
        <>
            <Workstation screenLift={interpolateNumber(-16, 0, progress)} colours={colours} />
            <Path d="M126 38.5h48" stroke={colours.accent} strokeDasharray="2 5" />
            <Arrow start={[201, 56]} end={[201, 32]} colours={colours} />
        </>
    );
}
