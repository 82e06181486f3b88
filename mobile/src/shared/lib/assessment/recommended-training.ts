import { sortWorkplaceItems, type RiskItem, type TrainingSummary } from '@nookwell/contract';

/** The training of the open risk items, that of the most serious first. */
export function findRecommendedItems(
    library: readonly TrainingSummary[],
    riskItems: readonly RiskItem[]
): TrainingSummary[] {
    const openRiskItems = sortWorkplaceItems(riskItems.filter(({ status }) => status === 'open'));
    const trainingIds = new Set(openRiskItems.flatMap(riskItem => riskItem.trainingIds));
    return [...trainingIds].flatMap(trainingId => library.find(({ id }) => id === trainingId) ?? []);
}
