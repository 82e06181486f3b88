import { createSmokeAlarmQuestion, submitOptions } from './assessment.ts';
import { importTeams } from './staff-list.ts';

/** Employee 1 is red and in Sales. Employees 2 and 3 are green and in Finance. */
export async function createReviewQueue(owner, addMember) {
    await createSmokeAlarmQuestion(owner);
    const employees = [];
    for (const [index, colour] of ['red', 'green', 'green'].entries()) {
        const employee = await addMember(`Employee ${index + 1}`);
        await submitOptions(employee, options => options.find(option => option.riskColour === colour));
        employees.push(employee);
    }
    await importTeams(
        owner,
        Object.fromEntries(employees.map(({ email }, index) => [email, index ? 'Finance' : 'Sales']))
    );
    return employees;
}
