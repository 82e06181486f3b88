import { sortWorkplaceItems, type AssessmentDetail, type RiskColour, type RiskItem } from '@nookwell/contract';

export interface WorkplaceItem {
    id: string;
    section: string;
    title: string;
    /** Green for a resolved item, as in `countOpenItems`. */
    colour: RiskColour;
    /** Null for a green answer, which is not a risk item. */
    status: RiskItem['status'] | null;
}

/** The rows of My Workplace: the open risk items, then the resolved ones, then the green answers. */
export function getWorkplaceItems({ riskItems, answers }: AssessmentDetail): WorkplaceItem[] {
    const sortedItems = sortWorkplaceItems(riskItems);
    const greenAnswers = sortWorkplaceItems(answers.filter(({ colour }) => colour === 'green'));
    return [
        ...sortedItems.filter(({ status }) => status === 'open'),
        ...sortedItems
            .filter(({ status }) => status === 'resolved')
            .map(item => ({ ...item, colour: 'green' as const })),
        ...greenAnswers.map(answer => ({ ...answer, id: answer.questionId, status: null })),
    ];
}

/** `nextItem` is the most serious open risk item, if there is one. */
export function getWorkplaceProgress({ riskItems }: AssessmentDetail) {
    const openItems = sortWorkplaceItems(riskItems.filter(({ status }) => status === 'open'));
    return { riskCount: riskItems.length, resolvedCount: riskItems.length - openItems.length, nextItem: openItems[0] };
}

/** The open risk items by colour. `green` counts the green answers and the resolved items. */
export function countOpenItems({ riskItems, answers }: AssessmentDetail): Record<RiskColour, number> {
    const openItems = riskItems.filter(({ status }) => status === 'open');
    const redCount = openItems.filter(({ colour }) => colour === 'red').length;
    return { red: redCount, amber: openItems.length - redCount, green: answers.length - openItems.length };
}
