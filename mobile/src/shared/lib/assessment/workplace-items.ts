import { sortWorkplaceItems, type AssessmentDetail, type RiskColour, type RiskItem } from '@nookwell/contract';

export interface WorkplaceItem {
    id: string;
    section: string;
    title: string;
    colour: RiskColour;
    severity: number;
    /** Null for a green answer, which is not a risk item. */
    status: RiskItem['status'] | null;
}

/** The risk items and the green answers of an assessment, in the order of My Workplace. */
export function getWorkplaceItems({ riskItems, answers }: AssessmentDetail): WorkplaceItem[] {
    const greenItems = answers
        .filter(({ colour }) => colour === 'green')
        .map(answer => ({ ...answer, id: answer.questionId, status: null }));
    return sortWorkplaceItems<WorkplaceItem>([...riskItems, ...greenItems]);
}

/** The open risk items by colour. `green` counts the green answers and the resolved items. */
export function countOpenItems({ riskItems, answers }: AssessmentDetail): Record<RiskColour, number> {
    const openItems = riskItems.filter(({ status }) => status === 'open');
    const redCount = openItems.filter(({ colour }) => colour === 'red').length;
    return { red: redCount, amber: openItems.length - redCount, green: answers.length - openItems.length };
}
