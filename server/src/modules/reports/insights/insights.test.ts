import { apiRoutes } from '@nookwell/contract';
import { beforeEach, expect, it } from 'vitest';
import { startTestServer } from '../../../../test/test-server.ts';
import {
    createCheckIn,
    createRatedQuestion,
    removePerson,
    setRiskStatus,
    submitColours,
} from '../../../../test/wellbeing-requests.ts';

const server = await startTestServer();

beforeEach(() => server.clock.setTime('2027-01-13T10:00:00Z'));

async function getLatestWeeks(administrator, field, weekCount) {
    return (await administrator.callApi(apiRoutes.getInsights)).weeks.slice(-weekCount).map(week => week[field]);
}

it('returns 12 weeks up to the current one, and the 12 before them', async () => {
    const { owner } = await server.createOrganisation();
    const { weeks, previousWeeks } = await owner.callApi(apiRoutes.getInsights);
    expect([previousWeeks[0], previousWeeks[11], weeks[0], weeks[11]]).toEqual(
        ['2026-08-03', '2026-10-19', '2026-10-26', '2027-01-11'].map(weekStart => ({
            weekStart,
            openRiskCount: 0,
            checkInRate: 0,
            averageMood: null,
        }))
    );
});

it('ranks open risks by the number of people', async () => {
    const { owner, addEmployee } = await server.createOrganisation();
    const [chair, desk] = [await createRatedQuestion(owner, 'chair'), await createRatedQuestion(owner, 'desk')];
    await submitColours(await addEmployee(), [chair, 'red'], [desk, 'amber']);
    await submitColours(await addEmployee(), [chair, 'green'], [desk, 'amber']);
    expect((await owner.callApi(apiRoutes.getInsights)).commonRisks).toEqual([
        { title: 'desk amber', section: 'desk', colour: 'amber', personCount: 2 },
        { title: 'chair red', section: 'chair', colour: 'red', personCount: 1 },
    ]);
});

it.each([
    ['it is resolved', ({ employee, riskItems }) => setRiskStatus(employee, riskItems[0], 'resolved')],
    ['its assessment is superseded', ({ employee, question }) => submitColours(employee, [question, 'green'])],
    ['its user is removed', ({ owner, employee }) => removePerson(owner, employee)],
])('counts a risk as open until the week in which %s', async (_description, closeRisk) => {
    const { owner, addEmployee } = await server.createOrganisation();
    const [employee, question] = [await addEmployee(), await createRatedQuestion(owner)];
    const { riskItems } = await submitColours(employee, [question, 'red']);
    server.clock.advance({ weeks: 2 });
    await closeRisk({ owner, employee, question, riskItems });
    expect(await getLatestWeeks(owner, 'openRiskCount', 4)).toEqual([0, 1, 1, 0]);
});

it('divides the check-in rate by the employees who had joined by then', async () => {
    const { owner, addEmployee } = await server.createOrganisation();
    const employee = await addEmployee();
    await createCheckIn(employee);
    server.clock.advance({ weeks: 1 });
    await addEmployee();
    for (const member of [employee, employee, owner]) await createCheckIn(member);
    expect(await getLatestWeeks(owner, 'checkInRate', 2)).toEqual([1, 0.5]);
});

it("starts a week on Monday in the organisation's time zone", async () => {
    const { owner, addEmployee } = await server.createOrganisation({ timezone: 'America/Los_Angeles' });
    await createCheckIn(await addEmployee(), { createdAt: '2027-01-10T23:30:00-08:00' });
    expect(await getLatestWeeks(owner, 'checkInRate', 2)).toEqual([1, 0]);
});

it('withholds the average mood of four people, however often they check in', async () => {
    const { owner, addEmployee } = await server.createOrganisation();
    const employees = await Promise.all([1, 2, 3, 4].map(() => addEmployee()));
    for (const employee of [...employees, ...employees]) await createCheckIn(employee);
    expect(await getLatestWeeks(owner, 'averageMood', 1)).toEqual([null]);
});

it('weights each of five people equally in the average mood', async () => {
    const { owner, addEmployee } = await server.createOrganisation();
    for (const moods of [[1, 1, 1, 1], [5], [5], [5], [4, 5]]) {
        const employee = await addEmployee();
        for (const mood of moods) await createCheckIn(employee, { mood });
    }
    expect(await getLatestWeeks(owner, 'averageMood', 1)).toEqual([4.1]);
});
