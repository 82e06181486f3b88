import { sortWorkplaceItems, type RiskItem, type TrainingSummary } from '@nookwell/contract';

/** The `library` items that open `riskItems` link to, ordered by risk colour and severity. */
export function findRecommendedItems(
    library: readonly TrainingSummary[],
    riskItems: readonly RiskItem[]
): TrainingSummary[] {
    const openRiskItems = sortWorkplaceItems(riskItems.filter(({ status }) => status === 'open'));
    const trainingIds = new Set(openRiskItems.flatMap(riskItem => riskItem.trainingIds));
    return [...trainingIds].flatMap(trainingId => library.find(({ id }) => id === trainingId) ?? []);
}
