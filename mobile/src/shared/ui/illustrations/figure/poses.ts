import { getAngle, interpolateNumber, movePoint, solveLimb, type Point } from './geometry';

/** In centimetres, of an adult who is 172 tall. One unit of the view box is one centimetre. */
const LENGTHS = { spine: 47, arm: [28, 25], leg: [42, 42] } as const;

/** A person who faces right. Elbows and knees follow from the positions of the wrist and the ankle. */
export interface Pose {
    hipX: number;
    hipY: number;
    /** Of the torso, forwards from upright. */
    leanAngle: number;
    shoulderOffsetX: number;
    shoulderOffsetY: number;
    wristX: number;
    wristY: number;
    /** Of the hand, from the line of the forearm. */
    wristAngle: number;
    ankleX: number;
    ankleY: number;
    /** Positive with the heel raised. */
    footAngle: number;
}

/** Back supported, upper arms vertical, forearms and thighs level, feet flat. The furniture's defaults fit it. */
export const TYPING_POSE: Pose = {
    hipX: 108,
    hipY: 108,
    leanAngle: -3,
    shoulderOffsetX: 0,
    shoulderOffsetY: 0,
    wristX: 133,
    wristY: 88.5,
    wristAngle: 0,
    ankleX: 151,
    ankleY: 154,
    footAngle: 0,
};

/** With the hands in the lap. */
export const SEATED_POSE: Pose = { ...TYPING_POSE, wristX: 129, wristY: 97.5, wristAngle: -8 };

export const REACHING_POSE: Pose = { ...TYPING_POSE, wristX: 162, wristY: 60 };

/** How far the seat and the desk are raised for `FOOTREST_POSE`. */
export const FOOTREST_LIFT = 8;

export const FOOTREST_POSE: Pose = {
    ...TYPING_POSE,
    hipY: TYPING_POSE.hipY - FOOTREST_LIFT,
    wristY: TYPING_POSE.wristY - FOOTREST_LIFT,
    ankleX: 155,
    ankleY: 146.5,
    footAngle: -10,
};

export const STANDING_POSE: Pose = {
    ...TYPING_POSE,
    hipX: 150,
    hipY: 70.1,
    leanAngle: 0,
    wristX: 153,
    wristY: 75.5,
    ankleX: 148,
};

export function interpolatePose(start: Pose, end: Pose, progress: number): Pose {
    const pose = { ...start };
    for (const key of Object.keys(pose) as (keyof Pose)[])
        pose[key] = interpolateNumber(start[key], end[key], progress);
    return pose;
}

export function getJoints(pose: Pose) {
    const hip: Point = [pose.hipX, pose.hipY];
    const [spineX, spineY] = movePoint(hip, LENGTHS.spine, pose.leanAngle - 90);
    const shoulder: Point = [spineX + pose.shoulderOffsetX, spineY + pose.shoulderOffsetY];
    const { middle: elbow, end: wrist } = solveLimb(shoulder, [pose.wristX, pose.wristY], LENGTHS.arm, 1);
    const { middle: knee, end: ankle } = solveLimb(hip, [pose.ankleX, pose.ankleY], LENGTHS.leg, -1);
    return { hip, shoulder, elbow, wrist, knee, ankle, handAngle: getAngle(elbow, wrist) + pose.wristAngle };
}
