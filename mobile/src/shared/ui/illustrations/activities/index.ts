import {
    BackrestScene,
    FeetScene,
    KeyboardScene,
    ScreenDistanceScene,
    ScreenHeightScene,
    SeatHeightScene,
    SitBackScene,
} from './desk-scenes';
import {
    ArmReachScene,
    DistantGazeScene,
    HandsScene,
    HeadTurnScene,
    HeelRaiseScene,
    ShoulderRollScene,
} from './movement-scenes';

/** An adjustment moves, holds and starts again, so that it never shows the way back to the wrong position. */
function getAdjustmentProgress(phase: number): number {
    return getExerciseProgress(Math.min(Math.max(phase - 0.1, 0) / 0.7, 0.5));
}

/** An exercise goes there and back. */
function getExerciseProgress(phase: number): number {
    return (1 - Math.cos(phase * 2 * Math.PI)) / 2;
}

const ADJUSTMENT = { cycleMs: 5000, getProgress: getAdjustmentProgress };
const EXERCISE = { getProgress: getExerciseProgress };

export const SCENES = {
    sitBack: { Scene: SitBackScene, ...ADJUSTMENT },
    seatHeight: { Scene: SeatHeightScene, ...ADJUSTMENT },
    feet: { Scene: FeetScene, ...ADJUSTMENT },
    backrest: { Scene: BackrestScene, ...ADJUSTMENT },
    keyboard: { Scene: KeyboardScene, ...ADJUSTMENT },
    screenDistance: { Scene: ScreenDistanceScene, ...ADJUSTMENT },
    screenHeight: { Scene: ScreenHeightScene, ...ADJUSTMENT },
    shoulders: { Scene: ShoulderRollScene, cycleMs: 4000, ...EXERCISE },
    neck: { Scene: HeadTurnScene, cycleMs: 6667, ...EXERCISE },
    hands: { Scene: HandsScene, cycleMs: 4000, ...EXERCISE },
    reach: { Scene: ArmReachScene, cycleMs: 10_000, ...EXERCISE },
    heels: { Scene: HeelRaiseScene, cycleMs: 2000, ...EXERCISE },
    eyes: { Scene: DistantGazeScene, ...ADJUSTMENT },
};

export type SceneName = keyof typeof SCENES;
