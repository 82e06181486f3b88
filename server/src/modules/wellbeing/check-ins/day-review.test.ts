import { apiRoutes } from '@nookwell/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import { listAllPages } from '../../../../test/list-all-pages.ts';
import { startTestServer } from '../../../../test/test-server.ts';
import { createCheckIn, removePerson } from '../../../../test/wellbeing-requests.ts';

const server = await startTestServer();
const params = { date: '2027-01-13' };

beforeEach(() => server.clock.setTime('2027-01-13T10:00:00Z'));

describe('GET /checkin-days/:date', () => {
    it('counts an employee once, however often they check in', async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        const employee = await addEmployee();
        await addEmployee();
        await createCheckIn(employee);
        await createCheckIn(employee);
        const expectedCounts = { employeeCount: 2, checkedInCount: 1, flaggedCount: 0, notWorkingCount: 0 };
        expect(await owner.callApi(apiRoutes.getCheckInDay, { params })).toMatchObject(expectedCounts);
    });

    it("counts an administrator's flagged check-in, but not the administrator", async () => {
        const { owner, addAdministrator } = await server.createOrganisation();
        await createCheckIn(await addAdministrator(), { mood: 1 });
        const expectedCounts = { employeeCount: 0, checkedInCount: 0, flaggedCount: 1, notWorkingCount: 0 };
        expect(await owner.callApi(apiRoutes.getCheckInDay, { params })).toMatchObject(expectedCounts);
    });

    it('counts a check-in made at 23:50 and sent at 08:00 for the earlier day', async () => {
        const { owner, addEmployee } = await server.createOrganisation({ timezone: 'America/New_York' });
        const employee = await addEmployee();
        server.clock.setTime('2027-01-14T08:00:00-05:00');
        await createCheckIn(employee, { createdAt: '2027-01-13T23:50:00-05:00' });
        const earlierDay = await owner.callApi(apiRoutes.getCheckInDay, { params });
        const laterDay = await owner.callApi(apiRoutes.getCheckInDay, { params: { date: '2027-01-14' } });
        expect([earlierDay.checkedInCount, laterDay.checkedInCount]).toEqual([1, 0]);
    });

    it('omits a removed employee', async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        const employee = await addEmployee();
        await createCheckIn(employee, { mood: 1 });
        await removePerson(owner, employee);
        const expectedCounts = { employeeCount: 0, checkedInCount: 0, flaggedCount: 0, notWorkingCount: 0 };
        expect(await owner.callApi(apiRoutes.getCheckInDay, { params })).toMatchObject(expectedCounts);
    });
});

describe('GET /checkin-days/:date/checkins', () => {
    it('lists flagged check-ins first, then newest first', async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        const employee = await addEmployee();
        await createCheckIn(employee, { note: 'low mood', mood: 2, createdAt: '2027-01-13T06:00:00Z' });
        await createCheckIn(employee, { note: 'early', mood: 3, createdAt: '2027-01-13T07:00:00Z' });
        await createCheckIn(employee, { note: 'unsafe', workingSafely: false, createdAt: '2027-01-13T08:00:00Z' });
        await createCheckIn(employee, { note: 'late', createdAt: '2027-01-13T09:00:00Z' });
        await createCheckIn(employee, { note: 'previous day', mood: 1, createdAt: '2027-01-12T09:00:00Z' });
        const checkIns = await listAllPages(owner, apiRoutes.listDayCheckIns, { params });
        expect(checkIns.map(checkIn => checkIn.note)).toEqual(['unsafe', 'low mood', 'late', 'early']);
    });

    it('records the access only for the people on the returned page', async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        const [listedEmployee, unlistedEmployee] = [await addEmployee(), await addEmployee()];
        await createCheckIn(listedEmployee, { mood: 1 });
        await createCheckIn(unlistedEmployee, { mood: 5 });
        await owner.callApi(apiRoutes.listDayCheckIns, { params, query: { limit: 1 } });
        expect(await listAllPages(listedEmployee, apiRoutes.listAccessEvents)).toMatchObject([
            { recordType: 'check_ins' },
        ]);
        expect(await listAllPages(unlistedEmployee, apiRoutes.listAccessEvents)).toEqual([]);
    });
});

describe('GET /checkin-days/:date/absences', () => {
    it('lists by name the employees who have no check-in on that day', async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        const checkInDays = {
            'Employee D': [],
            'Employee C': [12],
            'Employee B': [13],
            'Employee A': [14],
            'Employee E': [13, 14],
        };
        for (const [displayName, days] of Object.entries(checkInDays)) {
            server.clock.setTime('2027-01-12T08:00:00Z');
            const employee = await addEmployee({ displayName });
            server.clock.setTime('2027-01-14T10:00:00Z');
            for (const day of days) await createCheckIn(employee, { createdAt: `2027-01-${day}T09:00:00Z` });
        }
        const people = await listAllPages(owner, apiRoutes.listDayAbsences, { params });
        expect(people.map(person => person.displayName)).toEqual(['Employee A', 'Employee C', 'Employee D']);
    });

    it('omits an employee who joined after that day', async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        await addEmployee();
        expect(await listAllPages(owner, apiRoutes.listDayAbsences, { params: { date: '2027-01-12' } })).toEqual([]);
    });
});
