import { apiRoutes } from '@nookwell/contract';
import { beforeEach, expect, it } from 'vitest';
import { startTestServer } from '../../../test/test-server.ts';
import {
    createCheckIn,
    createRatedQuestion,
    createSupportRequest,
    submitColours,
} from '../../../test/wellbeing-requests.ts';

const server = await startTestServer();
const params = { date: '2027-01-13' };

beforeEach(() => server.clock.setTime('2027-01-13T10:00:00Z'));

/** An organisation with a team of `memberCount` employees, and one employee outside it. */
async function createTeam(memberCount) {
    const { owner, addEmployee } = await server.createOrganisation();
    const { id: teamId } = await owner.callApi(apiRoutes.createTeam, { body: { name: 'Sales' } });
    const members = await Promise.all(Array.from({ length: memberCount }, () => addEmployee()));
    for (const { user } of members) {
        await owner.callApi(apiRoutes.setPersonTeam, {
            params: { id: user.id },
            body: { teamId, previousTeamId: null },
        });
    }
    return { owner, addEmployee, members, nonMember: await addEmployee(), query: { teamId } };
}

async function createConfidentialQuestion(owner) {
    const question = await createRatedQuestion(owner, 'wellbeing');
    await server.database
        .updateTable('questions')
        .set({ isConfidential: true })
        .where('id', '=', question.id)
        .execute();
    return question;
}

it("counts only the team's people on the dashboard", async () => {
    const { owner, members, nonMember, query } = await createTeam(5);
    const question = await createRatedQuestion(owner);
    for (const employee of [members[0], nonMember]) {
        await submitColours(employee, [question, 'red']);
        await createCheckIn(employee);
    }

    expect(await owner.callApi(apiRoutes.getDashboard, { query })).toMatchObject({
        employeeCount: 5,
        workingTodayCount: 5,
        checkedInTodayCount: 1,
        currentAssessmentCount: 1,
        openRedCount: 1,
        pendingReviewCount: 1,
    });
});

it("lists only the team's assessments for review", async () => {
    const { owner, members, nonMember, query } = await createTeam(1);
    const question = await createRatedQuestion(owner);
    for (const employee of [members[0], nonMember]) await submitColours(employee, [question, 'red']);

    expect((await owner.callApi(apiRoutes.listReviews, { query })).items).toMatchObject([
        { userId: members[0].user.id },
    ]);
});

it("lists only the team's check-ins of a day", async () => {
    const { owner, members, nonMember, query } = await createTeam(1);
    for (const employee of [members[0], nonMember]) await createCheckIn(employee);

    const { items } = await owner.callApi(apiRoutes.listDayCheckIns, { params, query });

    expect(items).toMatchObject([{ userId: members[0].user.id }]);
});

it("lists only the team's absences of a day", async () => {
    const { owner, members, query } = await createTeam(1);

    const { items } = await owner.callApi(apiRoutes.listDayAbsences, { params, query });

    expect(items).toMatchObject([{ id: members[0].user.id }]);
});

it('counts an urgent request from outside the team', async () => {
    const { owner, nonMember, query } = await createTeam(1);
    await createSupportRequest(nonMember, { urgency: 'urgent' });

    expect(await owner.callApi(apiRoutes.getDashboard, { query })).toMatchObject({ openUrgentRequestCount: 1 });
});

it("counts nobody for another organisation's team", async () => {
    const { query } = await createTeam(1);
    const { owner } = await createTeam(1);

    expect(await owner.callApi(apiRoutes.getDashboard, { query })).toMatchObject({ employeeCount: 0 });
});

it("computes the week's trends from the team's people", async () => {
    const { owner, addEmployee, members, query } = await createTeam(5);
    const nonMembers = await Promise.all(members.map(() => addEmployee()));
    const question = await createRatedQuestion(owner);
    for (const member of members) await createCheckIn(member, { mood: 5 });
    for (const employee of nonMembers) await createCheckIn(employee, { mood: 1 });
    for (const employee of [members[0], nonMembers[0]]) await submitColours(employee, [question, 'red']);

    const { weeks } = await owner.callApi(apiRoutes.getInsights, { query });

    expect(weeks.at(-1)).toMatchObject({ openRiskCount: 1, checkInRate: 1, averageMood: 5 });
});

it("withholds today's check-in count of a team of four", async () => {
    const { owner, members, query } = await createTeam(4);
    await createCheckIn(members[0]);

    expect((await owner.callApi(apiRoutes.getDashboard, { query })).checkedInTodayCount).toBeNull();
    expect((await owner.callApi(apiRoutes.getCheckInDay, { params, query })).checkedInCount).toBeNull();
});

it('withholds the wellbeing trends of a team of four', async () => {
    const { owner, members, query } = await createTeam(4);
    await createCheckIn(members[0]);
    await submitColours(members[0], [await createConfidentialQuestion(owner), 'red']);

    const { isSmallTeam, weeks } = await owner.callApi(apiRoutes.getInsights, { query });

    expect(isSmallTeam).toBe(true);
    expect(weeks.at(-1)).toMatchObject({ openRiskCount: 0, checkInRate: null, averageMood: null });
});

it.each([
    [4, []],
    [5, [{ personCount: 5 }]],
])('lists a confidential risk that %i people have as %j', async (personCount, expectedRisks) => {
    const { owner, members } = await createTeam(personCount);
    const question = await createConfidentialQuestion(owner);
    for (const member of members) await submitColours(member, [question, 'red']);

    expect((await owner.callApi(apiRoutes.getInsights)).commonRisks).toMatchObject(expectedRisks);
});
