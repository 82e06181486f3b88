import { randomUUID } from 'node:crypto';
import { addCalendarDays, apiRoutes, sortWorkplaceItems, type Question, type RiskItem } from '@nookwell/contract';
import type { Member } from './api-client.ts';
import { getSeededFraction, selectSeededItem } from './seeded-random.ts';

const RISK_PROBABILITIES = [0.24, 0.08, 0, 0.12, 0.05];
const RESOLUTION_NOTES = ['Followed the guide.', 'Sorted it out at the weekend.', 'Rearranged my desk.', null];
const SIGN_OFF_COMMENTS = [
    'Thank you. Tell us if you need anything.',
    'Reviewed. Repeat it if you move your desk.',
    'Thanks for the careful answers.',
];
const ACTION_REQUESTS = [
    { kind: 'equipment', note: 'I cannot fix this with what I have at home.' },
    { kind: 'advice', note: 'My room is small. What would you suggest?' },
    { kind: 'equipment', note: 'Could I borrow something from the office?' },
] as const;

/** Confidential questions get no red answer, which would list its author under "May need support". */
export async function submitAssessment(employee: Member, questions: Question[], riskProbability: number) {
    const name = employee.user.displayName;
    const answers = questions.map(({ id, section, text, options }) => {
        const hasRisk = getSeededFraction(name, text) < riskProbability;
        const riskOptions = options.filter(
            ({ riskColour }) => riskColour === 'amber' || (riskColour === 'red' && section !== 'wellbeing')
        );
        const candidates =
            hasRisk && riskOptions.length > 0
                ? riskOptions
                : options.filter(({ riskColour }) => riskColour === 'green');
        return { questionId: id, optionId: selectSeededItem(candidates, 'option', name, text).id };
    });
    return employee.callApi(apiRoutes.submitAssessment, { body: { localId: randomUUID(), answers } });
}

async function resolveRisk(employee: Member, { id, title, trainingIds }: RiskItem): Promise<void> {
    await employee.callApi(apiRoutes.updateRiskItem, {
        params: { id },
        body: {
            status: 'resolved',
            resolvedNote: selectSeededItem(RESOLUTION_NOTES, employee.user.displayName, title),
        },
    });
    for (const trainingId of trainingIds.slice(0, 1)) {
        await employee.callApi(apiRoutes.setTrainingCompletion, {
            params: { id: trainingId },
            body: { isCompleted: true },
        });
    }
}

export async function seedAssessment(employee: Member, index: number, administrator: Member, questions: Question[]) {
    const riskProbability = RISK_PROBABILITIES[index % RISK_PROBABILITIES.length]!;
    const { id, riskItems, submittedAt } = await submitAssessment(employee, questions, riskProbability);
    const [actionRisk, ...otherRisks] = sortWorkplaceItems(riskItems).filter(({ section }) => section !== 'wellbeing');

    for (const risk of otherRisks.slice(0, index === 0 ? 3 : index % 3)) await resolveRisk(employee, risk);
    if (actionRisk && otherRisks.length > 1) {
        const action = await employee.callApi(apiRoutes.requestAction, {
            params: { id: actionRisk.id },
            body: selectSeededItem(ACTION_REQUESTS, 'action', index),
        });
        await administrator.callApi(apiRoutes.updateAction, {
            params: { id: action.id },
            body: {
                assigneeId: administrator.user.id,
                dueDate: addCalendarDays(submittedAt!.slice(0, 10), 21),
                isCompleted: index % 2 === 1,
                version: 1,
            },
        });
    }
    const assignedRisk = otherRisks.slice(index % 3).at(-1);
    if (assignedRisk && index % 5 === 3) {
        await administrator.callApi(apiRoutes.assignAction, {
            params: { id: assignedRisk.id },
            body: {
                instruction: 'Please follow the linked guide, and tell us if it does not help.',
                assigneeId: employee.user.id,
                dueDate: addCalendarDays(submittedAt!.slice(0, 10), 60),
            },
        });
    }
    if (index % 4 !== 3) {
        await administrator.callApi(apiRoutes.signOffAssessment, {
            params: { id },
            body: { comment: selectSeededItem(SIGN_OFF_COMMENTS, 'comment', index) },
        });
    }
}
