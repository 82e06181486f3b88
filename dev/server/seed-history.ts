import { apiRoutes } from '@nookwell/contract';
import type { Member } from './api-client.ts';
import type { OffsetClock } from './offset-clock.ts';
import { seedAssessment, submitAssessment } from './seed-assessments.ts';
import { seedCheckIns } from './seed-check-ins.ts';
import { seedIncidents } from './seed-incidents.ts';
import { seedSupportRequests } from './seed-support.ts';

/** Shorter than the 90 days after which an unused session expires. */
export const HISTORY_DAY_COUNT = 84;

/** The number of employees, at the end of the list, who have no records. */
const NEW_EMPLOYEE_COUNT = 3;

export async function seedHistory(administrator: Member, employees: Member[], clock: OffsetClock) {
    const { items: questions } = await administrator.callApi(apiRoutes.listQuestions);
    const activeEmployees = employees.slice(0, -NEW_EMPLOYEE_COUNT);

    await clock.runInPast({ days: HISTORY_DAY_COUNT }, () => submitAssessment(employees[0]!, questions, 0.35));
    // Oldest first, because the audit log lists events in the order of their insertion.
    for (const [index, employee] of [...activeEmployees.entries()].reverse()) {
        await clock.runInPast({ days: 2 + index * 3 }, () => seedAssessment(employee, index, administrator, questions));
    }
    await seedIncidents(administrator, employees, clock);
    await seedSupportRequests(administrator, employees, clock);
    await Promise.all(
        activeEmployees.map((employee, index) => seedCheckIns(employee, index, HISTORY_DAY_COUNT, clock.now()))
    );
}
