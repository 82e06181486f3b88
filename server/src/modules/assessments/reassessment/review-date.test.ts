import { apiRoutes } from '@nookwell/contract';
import { beforeEach, expect, it } from 'vitest';
import { startTestServer } from '../../../../test/test-server.ts';
import { createRatedQuestion, submitColours } from '../../../../test/wellbeing-requests.ts';
import { enqueueReminders } from './jobs.ts';

const server = await startTestServer();

beforeEach(() => server.clock.setTime('2027-01-13T10:00:00Z'));

/** An assessed employee in Los Angeles whose review date is 10 February 2027. */
async function createPerson() {
    const { owner, addEmployee } = await server.createOrganisation({ timezone: 'America/Los_Angeles' });
    const [employee, question] = [await addEmployee(), await createRatedQuestion(owner)];
    const params = { id: employee.user.id };
    const submitAssessment = () => submitColours(employee, [question, 'green']);
    const setDate = (date, previousDate) =>
        owner.callApi(apiRoutes.setReviewDate, { params, body: { date, previousDate } });
    await submitAssessment();
    await setDate('2027-02-10', null);
    return {
        employee,
        submitAssessment,
        setDate,
        getDate: async () => (await owner.callApi(apiRoutes.getReviewDate, { params })).date,
        isDue: async () => (await owner.callApi(apiRoutes.getPerson, { params })).isAssessmentDue,
    };
}

async function runRemindersAt(time) {
    server.clock.setTime(time);
    await enqueueReminders(server.dependencies);
    await server.waitForJobs();
}

it.each([
    ['2027-02-09T23:59:00-08:00', false],
    ['2027-02-10T00:01:00-08:00', true],
])('at %s gives isAssessmentDue %s', async (time, expectedIsDue) => {
    const { isDue } = await createPerson();
    server.clock.setTime(time);
    expect(await isDue()).toBe(expectedIsDue);
});

it('keeps the date through an earlier submission', async () => {
    const { submitAssessment, getDate } = await createPerson();
    server.clock.setTime('2027-02-01T10:00:00Z');
    await submitAssessment();
    expect(await getDate()).toBe('2027-02-10');
});

it('ends with a submission on the date', async () => {
    const { submitAssessment, getDate, isDue } = await createPerson();
    server.clock.setTime('2027-02-10T18:00:00Z');
    await submitAssessment();
    expect([await getDate(), await isDue()]).toEqual([null, false]);
});

it('is not due after the date is cleared', async () => {
    const { setDate, isDue } = await createPerson();
    await setDate(null, '2027-02-10');
    server.clock.setTime('2027-02-11T10:00:00Z');
    expect(await isDue()).toBe(false);
});

it('rejects a date that is not after today', async () => {
    const { setDate } = await createPerson();
    await expect(setDate('2027-01-13', '2027-02-10')).rejects.toThrow('must be after today');
});

it('rejects a change whose author has not seen the stored date', async () => {
    const { setDate } = await createPerson();
    await expect(setDate('2027-03-01', null)).rejects.toThrow('previousDate');
});

it('accepts a repeated request', async () => {
    const { setDate, getDate } = await createPerson();
    await setDate('2027-02-10', null);
    expect(await getDate()).toBe('2027-02-10');
});

it('reminds the person before and on the date, and again of a later date', async () => {
    const { employee, setDate } = await createPerson();

    await runRemindersAt('2027-02-01T18:00:00Z');
    await runRemindersAt('2027-02-10T18:00:00Z');
    await setDate('2027-02-17', '2027-02-10');
    await runRemindersAt('2027-02-11T18:00:00Z');

    expect(server.mailer.getMailsTo(employee.email).map(mail => mail.text)).toEqual([
        expect.stringMatching(/valid until .*10/),
        expect.stringMatching(/expired on .*10/),
        expect.stringMatching(/valid until .*17/),
    ]);
});
