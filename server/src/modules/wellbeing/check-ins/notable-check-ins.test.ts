import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { startTestServer } from '../../../../test/test-server.ts';
import { createCheckIn } from '../../../../test/wellbeing-requests.ts';

const server = await startTestServer();
const params = { date: '2027-01-13' };

async function createOrganisationWithCheckIns() {
    const { owner, addEmployee } = await server.createOrganisation();
    const [notableEmployee, otherEmployee] = [await addEmployee(), await addEmployee()];
    await createCheckIn(notableEmployee, { mood: 1 });
    await createCheckIn(notableEmployee, { mood: 4, note: 'Busy' });
    for (const mood of [3, 5, 5]) await createCheckIn(otherEmployee, { mood });
    return { owner, otherEmployee };
}

it('lists only flagged check-ins and those with a note', async () => {
    const { owner } = await createOrganisationWithCheckIns();

    const { items } = await owner.callApi(apiRoutes.listDayCheckIns, { params, query: { filter: 'notable' } });

    expect(items).toMatchObject([{ mood: 1 }, { note: 'Busy' }]);
});

it('counts the other check-ins of five people by mood', async () => {
    const { owner, addEmployee } = await server.createOrganisation();
    for (const mood of [1, 3, 5, 5, 5, 5]) await createCheckIn(await addEmployee(), { mood });

    expect((await owner.callApi(apiRoutes.getCheckInDay, { params })).otherMoods).toEqual([
        { mood: 5, count: 4 },
        { mood: 3, count: 1 },
    ]);
});

it('withholds the other moods of four people, however often they check in', async () => {
    const { owner, addEmployee } = await server.createOrganisation();
    const employees = await Promise.all([1, 2, 3, 4].map(() => addEmployee()));
    for (const employee of [...employees, ...employees]) await createCheckIn(employee, { mood: 4 });

    expect(await owner.callApi(apiRoutes.getCheckInDay, { params })).toMatchObject({
        otherMoods: [],
        areMoodsWithheld: true,
    });
});

it('records no access to a person who is only counted', async () => {
    const { owner, otherEmployee } = await createOrganisationWithCheckIns();

    await owner.callApi(apiRoutes.getCheckInDay, { params });
    await owner.callApi(apiRoutes.listDayCheckIns, { params, query: { filter: 'notable' } });

    expect((await otherEmployee.callApi(apiRoutes.listAccessEvents)).items).toEqual([]);
});
