import { apiRoutes } from '@nookwell/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import { createOrganisationWithRisk } from '../../../test/assessment-fixtures.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createCheckIn } from '../../../test/wellbeing-requests.ts';
import { enqueueReminders } from '../assessments/reassessment/jobs.ts';

const server = await startTestServer();

// A Monday.
beforeEach(() => server.clock.setTime('2027-01-11T10:00:00Z'));

/** One of the two employees has checked in. */
async function createOrganisation() {
    const organisation = await server.createOrganisation();
    const [present, absent] = await Promise.all([organisation.addEmployee(), organisation.addEmployee()]);
    await createCheckIn(present);
    return { ...organisation, present, absent };
}

function setWorkingDays(member, body) {
    return member.callApi(apiRoutes.updateWorkingDays, { body });
}

async function getWeeklyRate(owner, weekStart = '2027-01-11') {
    const { weeks } = await owner.callApi(apiRoutes.getInsights);
    return weeks.find(week => week.weekStart === weekStart).checkInRate;
}

describe('the Dashboard', () => {
    it('leaves someone who is away out of the check-in rate only', async () => {
        const { owner, absent } = await createOrganisation();
        await setWorkingDays(absent, { awayUntil: '2027-01-11' });
        expect(await owner.callApi(apiRoutes.getDashboard)).toMatchObject({
            employeeCount: 2,
            workingTodayCount: 1,
            checkedInTodayCount: 1,
        });
    });

    it("does not count Sydney's check-in of tomorrow for today", async () => {
        const { owner, organisation, absent } = await createOrganisation();
        const body = { ...organisation.checkInSchedule, isLocalTime: true, version: 1 };
        await owner.callApi(apiRoutes.updateSchedule, { body });
        server.clock.setTime('2027-01-11T22:00:00Z');
        await createCheckIn(absent, { timezone: 'Australia/Sydney' });
        expect((await owner.callApi(apiRoutes.getDashboard)).checkedInTodayCount).toBe(1);
    });
});

describe('the weekly check-in rate', () => {
    it.each([
        [{ awayUntil: '2027-01-17' }, 1],
        [{ awayUntil: '2027-01-15', weekdays: [1, 2, 3, 4, 5] }, 1],
        [{ awayUntil: '2027-01-14', weekdays: [1, 2, 3, 4, 5] }, 0.5],
        [{ weekdays: [5] }, 0.5],
    ])('with %j for the absent employee is %d', async (body, expectedRate) => {
        const { owner, absent } = await createOrganisation();
        await setWorkingDays(absent, body);
        expect(await getWeeklyRate(owner)).toBe(expectedRate);
    });

    it('leaves out the check-in of someone who is away all week', async () => {
        const { owner, present } = await createOrganisation();
        await setWorkingDays(present, { awayUntil: '2027-01-17' });
        expect(await getWeeklyRate(owner)).toBe(0);
    });

    it('leaves someone out of each week of a long absence', async () => {
        const { owner, present, absent } = await createOrganisation();
        await setWorkingDays(absent, { awayUntil: '2027-03-01' });
        server.clock.advance({ weeks: 2 });
        await createCheckIn(present);
        expect(await getWeeklyRate(owner, '2027-01-25')).toBe(1);
    });

    it.each([
        [{}, { awayUntil: '2027-03-01' }, 0.5],
        [{ awayUntil: '2027-03-01' }, { awayUntil: null }, 1],
    ])('of a week with %j stays after a later change to %j', async (firstChange, laterChange, expectedRate) => {
        const { owner, absent } = await createOrganisation();
        await setWorkingDays(absent, firstChange);
        server.clock.advance({ weeks: 1 });
        await setWorkingDays(absent, laterChange);
        expect(await getWeeklyRate(owner)).toBe(expectedRate);
    });
});

it('holds a reassessment reminder until the day after an absence', async () => {
    const { employee } = await createOrganisationWithRisk(server);
    await setWorkingDays(employee, { awayUntil: '2028-01-20' });
    const mailCounts = [];

    for (const time of ['2028-01-20T23:00:00Z', '2028-01-21T00:05:00Z']) {
        server.clock.setTime(time);
        await enqueueReminders(server.dependencies);
        await server.waitForJobs();
        mailCounts.push(server.mailer.getMailsTo(employee.email).length);
    }

    expect(mailCounts).toEqual([0, 1]);
});
