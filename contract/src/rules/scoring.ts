import type { Improvement, RatingChange, RecordedAnswer } from '../schemas/assessment.ts';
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

/** The colour decides, then the severity. A green answer is no risk, whatever its severity. */
function isMoreSerious(first: RatedItem, second: RatedItem): boolean {
    if (first.colour === 'green') return false;
    return (compareColours(first.colour, second.colour) || second.severity - first.severity) < 0;
}

/** The earlier risks whose question now has a less serious answer. */
export function findImprovements(
    previousAnswers: readonly RecordedAnswer[],
    answers: readonly RecordedAnswer[]
): Improvement[] {
    return sortWorkplaceItems(previousAnswers).flatMap(previous => {
        const answer = answers.find(({ questionId }) => questionId === previous.questionId);
        if (!answer || !isMoreSerious(previous, answer)) return [];
        const { questionId, title, colour: previousColour, severity: previousSeverity } = previous;
        return {
            questionId,
            title,
            previousColour,
            previousSeverity,
            colour: answer.colour,
            severity: answer.severity,
        };
    });
}

/** The risks whose question had a less serious answer before, or none. */
export function findRegressions(
    previousAnswers: readonly RecordedAnswer[],
    answers: readonly RecordedAnswer[]
): RatingChange[] {
    return sortWorkplaceItems(answers).flatMap(answer => {
        const { questionId, title, colour, severity } = answer;
        const previous = previousAnswers.find(previousAnswer => previousAnswer.questionId === questionId);
        if (previous ? !isMoreSerious(answer, previous) : colour === 'green') return [];
        const previousRating = {
            previousColour: previous?.colour ?? null,
            previousSeverity: previous?.severity ?? null,
        };
        return { questionId, title, ...previousRating, colour, severity };
    });
}
