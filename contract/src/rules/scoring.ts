import type { Improvement, RecordedAnswer } from '../schemas/assessment.ts';
import { RISK_COLOURS, type RiskColour } from '../schemas/common.ts';

type RatedItem = { colour: RiskColour; severity: number };

export function calculateOverallLevel(items: readonly { colour: RiskColour }[]): RiskColour {
    return RISK_COLOURS.find(colour => items.some(item => item.colour === colour)) ?? 'green';
}

/** The sum of severity over the red and amber items. */
export function calculateScore(items: readonly RatedItem[]): number {
    return items.filter(item => item.colour !== 'green').reduce((score, item) => score + item.severity, 0);
}

/** Negative when `first` is the more serious colour. */
function compareColours(first: RiskColour, second: RiskColour): number {
    return RISK_COLOURS.indexOf(first) - RISK_COLOURS.indexOf(second);
}

/** Red, amber, green; then the highest severity; then the title. */
export function sortWorkplaceItems<Item extends RatedItem & { title: string }>(items: readonly Item[]): Item[] {
    return [...items].sort(
        (first, second) =>
            compareColours(first.colour, second.colour) ||
            second.severity - first.severity ||
            first.title.localeCompare(second.title)
    );
}

/** The earlier risks whose question now has an answer of a less serious colour. */
export function findImprovements(
    previousAnswers: readonly RecordedAnswer[],
    answers: readonly RecordedAnswer[]
): Improvement[] {
    return sortWorkplaceItems(previousAnswers).flatMap(({ questionId, title, colour: previousColour }) => {
        const colour = answers.find(answer => answer.questionId === questionId)?.colour;
        return colour && compareColours(previousColour, colour) < 0
            ? [{ questionId, title, previousColour, colour }]
            : [];
    });
}
