import { randomUUID } from 'node:crypto';
import { addCalendarDays, apiRoutes, type Question, type SupportRequestInput } from '@nookwell/contract';
import { isWeekend } from 'date-fns/isWeekend';
import { subDays } from 'date-fns/subDays';
import type { Member } from './api-client.ts';
import type { OffsetClock } from './offset-clock.ts';
import { getSeededFraction, selectSeededItem } from './seeded-random.ts';

/** Shorter than the 90 days after which an unused session expires. */
export const HISTORY_DAY_COUNT = 84;

/** The number of employees, at the end of the list, who have no records. */
const NEW_EMPLOYEE_COUNT = 3;
const RECENT_DAY_COUNT = 14;
const RISK_PROBABILITIES = [0.2, 0.08, 0, 0.12, 0.05];
const MOODS = [2, 3, 3, 3, 4, 4, 4, 4, 4, 5, 5, 5];
const CHECK_IN_NOTES = ['Busy day, but going well.', 'My back is sore again.', 'The new lamp helps a lot.'];

async function submitAssessment(employee: Member, questions: Question[], riskProbability: number) {
    const name = employee.user.displayName;
    const answers = questions.map(({ id, text, options }) => {
        const hasRisk = getSeededFraction(name, text) < riskProbability;
        const candidates = options.filter(option => (option.riskColour !== 'green') === hasRisk);
        return { questionId: id, optionId: selectSeededItem(candidates, 'option', name, text).id };
    });
    return employee.callApi(apiRoutes.submitAssessment, { body: { localId: randomUUID(), answers } });
}

async function seedAssessment(employee: Member, index: number, administrator: Member, questions: Question[]) {
    const riskProbability = RISK_PROBABILITIES[index % RISK_PROBABILITIES.length]!;
    const { id, riskItems, submittedAt } = await submitAssessment(employee, questions, riskProbability);
    const [firstRisk, secondRisk] = riskItems.filter(
        ({ colour, section }) => colour === 'amber' && section !== 'wellbeing'
    );
    if (firstRisk) {
        await employee.callApi(apiRoutes.updateRiskItem, {
            params: { id: firstRisk.id },
            body: { status: 'resolved', resolvedNote: 'Followed the guide.' },
        });
        for (const trainingId of firstRisk.trainingIds) {
            await employee.callApi(apiRoutes.setTrainingCompletion, {
                params: { id: trainingId },
                body: { isCompleted: true },
            });
        }
    }
    if (secondRisk) {
        const action = await employee.callApi(apiRoutes.requestAction, {
            params: { id: secondRisk.id },
            body: { kind: 'equipment', note: 'I cannot fix this with what I have at home.' },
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
    if (index % 4 !== 3) {
        await administrator.callApi(apiRoutes.signOffAssessment, {
            params: { id },
            body: { comment: 'Thank you. Tell us if you need anything.' },
        });
    }
}

async function seedCheckIns(employee: Member): Promise<void> {
    const name = employee.user.displayName;
    for (let ageDays = HISTORY_DAY_COUNT; ageDays >= 0; ageDays -= 1) {
        const createdAt = subDays(new Date(), ageDays);
        const checkInProbability = ageDays < RECENT_DAY_COUNT ? 0.8 : 0.25;
        if ((ageDays > 0 && isWeekend(createdAt)) || getSeededFraction(name, ageDays) > checkInProbability) continue;
        const hasNote = getSeededFraction('note', name, ageDays) < 0.15;
        await employee.callApi(apiRoutes.createCheckIn, {
            body: {
                localId: randomUUID(),
                source: 'scheduled',
                mood: selectSeededItem(MOODS, 'mood', name, ageDays),
                workingSafely: ageDays >= 7 || getSeededFraction('safety', name, ageDays) > 0.03,
                note: hasNote ? selectSeededItem(CHECK_IN_NOTES, 'text', name, ageDays) : null,
                createdAt: createdAt.toISOString(),
            },
        });
    }
}

type SeededSupportRequest = Omit<SupportRequestInput, 'localId'> & {
    ageMinutes: number;
    status?: 'acknowledged' | 'closed';
};

const SUPPORT_REQUESTS: SeededSupportRequest[] = [
    {
        ageMinutes: 1500,
        category: 'workload',
        urgency: 'normal',
        message: 'Could we talk this week?',
        status: 'acknowledged',
    },
    { ageMinutes: 4, category: 'mental_health', urgency: 'urgent', message: 'I am not coping and need to talk today.' },
    { ageMinutes: 130, category: 'workload', urgency: 'normal', message: 'I have worked late every day this month.' },
    {
        ageMinutes: 9000,
        category: 'physical_safety',
        urgency: 'urgent',
        message: 'My charger sparked.',
        status: 'closed',
    },
];

async function seedSupportRequest(
    employee: Member,
    administrator: Member,
    request: SeededSupportRequest
): Promise<void> {
    const { category, urgency, message, status } = request;
    const { id } = await employee.callApi(apiRoutes.createSupportRequest, {
        body: { localId: randomUUID(), category, urgency, message },
    });
    if (status) {
        await administrator.callApi(apiRoutes.updateSupportRequest, {
            params: { id },
            body: { status, adminNote: 'Called, and agreed the next step.' },
        });
    }
}

export async function seedHistory(administrator: Member, employees: Member[], clock: OffsetClock) {
    const { items: questions } = await administrator.callApi(apiRoutes.listQuestions);
    const activeEmployees = employees.slice(0, -NEW_EMPLOYEE_COUNT);

    await clock.runInPast({ days: HISTORY_DAY_COUNT }, () => submitAssessment(employees[0]!, questions, 0.35));
    // Oldest first, because the audit log lists events in the order of their insertion.
    for (const [index, employee] of [...activeEmployees.entries()].reverse()) {
        await clock.runInPast({ days: 2 + index * 3 }, () => seedAssessment(employee, index, administrator, questions));
    }
    for (const [index, request] of SUPPORT_REQUESTS.entries()) {
        await clock.runInPast({ minutes: request.ageMinutes }, () =>
            seedSupportRequest(employees[index]!, administrator, request)
        );
    }
    await Promise.all(activeEmployees.map(seedCheckIns));
}
