import { createQuestion } from './assessment.ts';
import { createCheckIn } from './wellbeing.ts';

const DAY_MS = 24 * 60 * 60 * 1000;

export const STRUGGLING_LABEL = "I'm struggling now and would like help";

/** Gives `member` one check-in for each `[days ago, mood, note]`. */
export async function createPastCheckIns(member, checkIns) {
    for (const [dayCount, mood, note] of checkIns) {
        await createCheckIn(member, { mood, note, createdAt: new Date(Date.now() - dayCount * DAY_MS).toISOString() });
    }
}

export function createWellbeingQuestion(administrator) {
    return createQuestion(administrator, 'wellbeing', 'How are you coping?', [
        { label: 'Well', riskColour: 'green', severity: 1 },
        { label: 'Some days are hard', riskColour: 'amber', severity: 2, riskTitle: 'Some hard days' },
        {
            label: STRUGGLING_LABEL,
            riskColour: 'red',
            severity: 5,
            riskTitle: 'You would like help now',
            advice: 'You do not have to manage this alone.',
        },
    ]);
}
