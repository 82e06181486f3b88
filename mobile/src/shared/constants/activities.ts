import type { ActivityName } from '@nookwell/contract';
import type { SceneName } from '@shared/ui/illustrations';

export interface Activity {
    /** Each also names the step's texts in the `activities` namespace. */
    steps: readonly SceneName[];
    secondsPerStep: number;
    /** Whether a step waits for Next when its time is up. */
    isSelfPaced: boolean;
}

export const ACTIVITIES: Record<ActivityName, Activity> = {
    deskSetup: {
        steps: ['sitBack', 'seatHeight', 'feet', 'backrest', 'keyboard', 'screenDistance', 'screenHeight'],
        secondsPerStep: 30,
        isSelfPaced: true,
    },
    movementBreak: {
        steps: ['shoulders', 'neck', 'hands', 'reach', 'heels', 'eyes'],
        secondsPerStep: 20,
        isSelfPaced: false,
    },
};
