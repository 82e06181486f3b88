import { apiRoutes } from '@nookwell/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../../../test/test-server.ts';
import { createCheckIn, removePerson } from '../../../../test/wellbeing-requests.ts';
import { isWorkingAt } from './conditions.ts';

const server = await startTestServer();

const LOS_ANGELES = 'America/Los_Angeles';
const SYDNEY = 'Australia/Sydney';
const WEDNESDAY = '2027-01-13';

beforeEach(() => server.clock.setTime(`${WEDNESDAY}T10:00:00Z`));

/** The organisation is in London. */
async function createEmployee({ isLocalTime = false } = {}) {
    const organisation = await server.createOrganisation();
    await organisation.owner.callApi(apiRoutes.updateSchedule, {
        body: { ...organisation.organisation.checkInSchedule, isLocalTime, version: 1 },
    });
    return { ...organisation, employee: await organisation.addEmployee() };
}

function setWorkingDays(member, body) {
    return member.callApi(apiRoutes.updateWorkingDays, { body });
}

function getDay(owner, date) {
    return owner.callApi(apiRoutes.getCheckInDay, { params: { date } });
}

async function countAbsences(owner, date) {
    return (await owner.callApi(apiRoutes.listDayAbsences, { params: { date } })).items.length;
}

async function isWorking({ user }, time) {
    const query = server.database.selectFrom('users').select('id').where('id', '=', user.id);
    return (await query.where(isWorkingAt(new Date(time))).execute()).length > 0;
}

describe('working days', () => {
    it('are every day by default', async () => {
        const { employee } = await createEmployee();
        const expectedDays = { weekdays: [1, 2, 3, 4, 5, 6, 7], awayUntil: null };
        expect(await employee.callApi(apiRoutes.getWorkingDays)).toEqual(expectedDays);
    });

    it('keep a field that a later change omits', async () => {
        const { employee } = await createEmployee();
        await setWorkingDays(employee, { awayUntil: '2027-01-20' });
        server.clock.advance({ days: 1 });
        expect(await setWorkingDays(employee, { weekdays: [2, 1] })).toEqual({
            weekdays: [1, 2],
            awayUntil: '2027-01-20',
        });
    });

    it('must not be empty', async () => {
        const { employee } = await createEmployee();
        expect((await employee.requestRoute(apiRoutes.updateWorkingDays, { body: { weekdays: [] } })).status).toBe(400);
    });

    it('ignore an absence that ended before it was received', async () => {
        const { employee } = await createEmployee();
        expect((await setWorkingDays(employee, { awayUntil: '2027-01-12' })).awayUntil).toBeNull();
    });

    it('accept two changes at once', async () => {
        const { employee } = await createEmployee();
        const changes = { weekdays: [1], awayUntil: '2027-01-20' };
        await Promise.all(Object.entries(changes).map(([key, value]) => setWorkingDays(employee, { [key]: value })));
        expect(await employee.callApi(apiRoutes.getWorkingDays)).toEqual(changes);
    });

    it('store a change once when it is repeated after a lost response', async () => {
        const { employee } = await createEmployee();
        await setWorkingDays(employee, { awayUntil: '2027-01-20' });
        await setWorkingDays(employee, { awayUntil: '2027-01-20' });
        expect((await employee.callApi(apiRoutes.downloadMyData)).workingDays).toHaveLength(1);
    });

    it('reject a change by a removed person', async () => {
        const { owner, employee } = await createEmployee();
        await removePerson(owner, employee);
        const response = await employee.requestRoute(apiRoutes.updateWorkingDays, { body: { weekdays: [1] } });
        expect(response.body.code).toBe('user_removed');
    });

    it('accept a change after a move west across midnight', async () => {
        const { employee } = await createEmployee({ isLocalTime: true });
        server.clock.setTime(`${WEDNESDAY}T20:00:00Z`);
        await setWorkingDays(employee, { weekdays: [1], timezone: SYDNEY });
        await setWorkingDays(employee, { weekdays: [2], timezone: LOS_ANGELES });
        expect((await employee.callApi(apiRoutes.getWorkingDays)).weekdays).toEqual([2]);
    });

    it('are in the download', async () => {
        const { employee } = await createEmployee();
        await setWorkingDays(employee, { awayUntil: '2027-01-20', timezone: SYDNEY });
        expect((await employee.callApi(apiRoutes.downloadMyData)).workingDays).toMatchObject([
            { startDate: WEDNESDAY, awayUntil: '2027-01-20', timezone: SYDNEY },
        ]);
    });

    it('are deleted by "Delete my data"', async () => {
        const { employee } = await createEmployee();
        await setWorkingDays(employee, { awayUntil: '2027-01-20' });
        await employee.callApi(apiRoutes.deleteMyData);
        expect((await employee.callApi(apiRoutes.downloadMyData)).workingDays).toEqual([]);
    });
});

describe('the day review', () => {
    it.each([
        [{ weekdays: [1, 2] }, WEDNESDAY, 0],
        [{ weekdays: [1, 2] }, '2027-01-18', 1],
        [{ awayUntil: '2027-01-15' }, '2027-01-15', 0],
        [{ awayUntil: '2027-01-15' }, '2027-01-16', 1],
    ])('with %j expects on %s %i check-ins', async (body, date, expectedCount) => {
        const { owner, employee } = await createEmployee();
        await setWorkingDays(employee, body);
        expect(await getDay(owner, date)).toMatchObject({
            employeeCount: expectedCount,
            notWorkingCount: 1 - expectedCount,
        });
        expect(await countAbsences(owner, date)).toBe(expectedCount);
    });

    it('flags a check-in on a day off, and leaves it out of the rate', async () => {
        const { owner, employee } = await createEmployee();
        await setWorkingDays(employee, { weekdays: [1] });
        await createCheckIn(employee, { mood: 1 });
        expect(await getDay(owner, WEDNESDAY)).toMatchObject({ employeeCount: 0, checkedInCount: 0, flaggedCount: 1 });
    });

    it.each([
        [{}, { weekdays: [1] }],
        [{}, { awayUntil: '2027-02-01' }],
        [{ weekdays: [1] }, { weekdays: [3] }],
        [{ awayUntil: '2027-02-01' }, { awayUntil: null }],
    ])('keeps a day with %j after a later change to %j', async (firstChange, laterChange) => {
        const { owner, employee } = await createEmployee();
        await setWorkingDays(employee, firstChange);
        const expectedDay = await getDay(owner, WEDNESDAY);
        server.clock.advance({ days: 1 });

        await setWorkingDays(employee, laterChange);

        expect(await getDay(owner, WEDNESDAY)).toEqual(expectedDay);
    });
});

describe('a check-in', () => {
    it.each([
        [true, SYDNEY, '2027-01-13T22:00:00Z', '2027-01-14'],
        [true, LOS_ANGELES, '2027-01-14T01:00:00Z', '2027-01-13'],
        [true, undefined, '2027-01-13T22:00:00Z', '2027-01-13'],
        [true, 'Mars/Olympus', '2027-01-13T22:00:00Z', '2027-01-13'],
        [false, SYDNEY, '2027-01-13T22:00:00Z', '2027-01-13'],
    ])('with isLocalTime %s from %s at %s counts for %s', async (isLocalTime, timezone, time, expectedDate) => {
        const { owner, employee } = await createEmployee({ isLocalTime });
        server.clock.setTime(time);
        await createCheckIn(employee, { timezone });
        expect((await getDay(owner, expectedDate)).checkedInCount).toBe(1);
        expect(await countAbsences(owner, expectedDate)).toBe(0);
    });

    it("does not store the phone's zone unless the schedule is in local time", async () => {
        const { employee } = await createEmployee();
        await createCheckIn(employee, { timezone: SYDNEY });
        expect((await employee.callApi(apiRoutes.listCheckIns)).items).toMatchObject([{ timezone: null }]);
    });
});

it('keeps local time when a change of schedule omits it', async () => {
    const { owner } = await createEmployee({ isLocalTime: true });
    const body = { enabled: true, time: '10:00', weekdays: [1], timezone: 'UTC', version: 2 };
    expect((await owner.callApi(apiRoutes.updateSchedule, { body })).checkInSchedule.isLocalTime).toBe(true);
});

describe('isWorkingAt, for someone who works on Fridays', () => {
    it.each([
        [true, SYDNEY, '2027-01-14T14:00:00Z', true],
        [true, SYDNEY, '2027-01-15T14:00:00Z', false],
        [true, LOS_ANGELES, '2027-01-16T02:00:00Z', true],
        [false, SYDNEY, '2027-01-14T14:00:00Z', false],
    ])('with isLocalTime %s in %s at %s is %s', async (isLocalTime, timezone, time, expectedResult) => {
        const { employee } = await createEmployee({ isLocalTime });
        await setWorkingDays(employee, { weekdays: [5], timezone });
        expect(await isWorking(employee, time)).toBe(expectedResult);
    });
});
