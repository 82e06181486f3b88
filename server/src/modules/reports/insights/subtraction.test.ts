import { apiRoutes } from '@nookwell/contract';
import { beforeEach, expect, it } from 'vitest';
import { createRollout } from '../../../../test/rollout-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';
import { createCheckIn, submitColours } from '../../../../test/wellbeing-requests.ts';

// The organisation's figure less those of its shown teams must not be the figure of 1 to 4 people.

const server = await startTestServer();

beforeEach(() => server.clock.setTime('2027-01-13T10:00:00Z'));

/** `getFigures` calls a route for the organisation, and then for each team in the order of `teamSizes`. */
async function createTeams(...teamSizes) {
    const { owner, question, addEmployee, createTeam } = await createRollout(server);
    const teamIds = [];
    const employees = [];
    for (const [index, teamSize] of teamSizes.entries()) {
        const { id: teamId } = await createTeam(`Team ${index}`);
        teamIds.push(teamId);
        employees.push(...(await Promise.all(Array.from({ length: teamSize }, () => addEmployee({ teamId })))));
    }
    const getFigures = (route, params?) =>
        Promise.all([undefined, ...teamIds].map(teamId => owner.callApi(route, { params, query: { teamId } })));

    async function submitConfidentialRisks(members) {
        await server.database
            .updateTable('questions')
            .set({ isConfidential: true })
            .where('id', '=', question.id)
            .execute();
        for (const member of members) await submitColours(member, [question, 'red']);
    }

    return { owner, employees, getFigures, submitConfidentialRisks };
}

it("withholds a second team's weekly mood when one person of a third checked in", async () => {
    const { employees, getFigures } = await createTeams(6, 5, 5);
    for (const employee of employees.slice(0, 12)) await createCheckIn(employee, { mood: 4 });

    const insights = await getFigures(apiRoutes.getInsights);

    expect(insights.map(({ weeks }) => weeks.at(-1).averageMood)).toEqual([4, 4, null, null]);
});

it("withholds a second team's moods of a day beside a team of two", async () => {
    const { employees, getFigures } = await createTeams(6, 5, 2);
    for (const employee of employees) await createCheckIn(employee, { mood: 4 });

    const days = await getFigures(apiRoutes.getCheckInDay, { date: '2027-01-13' });

    expect(days.map(day => day.otherMoods[0]?.count)).toEqual([13, 6, undefined, undefined]);
    expect(days.map(day => day.areMoodsWithheld)).toEqual([false, false, true, true]);
});

it("omits a second team's confidential risks from its trend beside a team of two", async () => {
    const { employees, getFigures, submitConfidentialRisks } = await createTeams(6, 5, 2);
    await submitConfidentialRisks(employees);

    const insights = await getFigures(apiRoutes.getInsights);

    expect(insights.map(({ weeks }) => weeks.at(-1).openRiskCount)).toEqual([13, 6, 0, 0]);
});

it("withholds a team's confidential risk that one administrator outside it shares", async () => {
    const { owner, employees, getFigures, submitConfidentialRisks } = await createTeams(5);
    await submitConfidentialRisks([...employees, owner]);

    const insights = await getFigures(apiRoutes.getInsights);

    expect(insights.map(({ commonRisks }) => commonRisks)).toMatchObject([[{ personCount: 6 }], []]);
});
