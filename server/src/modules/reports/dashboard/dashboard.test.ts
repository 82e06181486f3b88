import { apiRoutes } from '@nookwell/contract';
import { beforeEach, expect, it } from 'vitest';
import { createTestEmail, startTestServer } from '../../../../test/test-server.ts';
import {
    createCheckIn,
    createRatedQuestion,
    createSupportRequest,
    setRiskStatus,
    submitColours,
    updateSupportRequest,
} from '../../../../test/wellbeing-requests.ts';

const server = await startTestServer();

beforeEach(() => server.clock.setTime('2027-01-13T10:00:00Z'));

it('is all zeros for a new organisation', async () => {
    const { owner } = await server.createOrganisation();
    const { setup, openRisksBySection, ...counts } = await owner.callApi(apiRoutes.getDashboard);
    expect(new Set(Object.values(counts))).toEqual(new Set([0]));
    expect(new Set(Object.values(setup))).toEqual(new Set([false]));
    expect(openRisksBySection).toEqual([]);
});

it('counts each employee who checked in today once, and no administrator', async () => {
    const { owner, addEmployee } = await server.createOrganisation();
    const [employee, absentEmployee] = [await addEmployee(), await addEmployee()];
    for (const member of [employee, employee, owner]) await createCheckIn(member);
    await createCheckIn(absentEmployee, { createdAt: '2027-01-12T23:59:00Z' });
    expect(await owner.callApi(apiRoutes.getDashboard)).toMatchObject({ employeeCount: 2, checkedInTodayCount: 1 });
});

it("starts a new day at midnight in the organisation's time zone", async () => {
    const { owner, addEmployee } = await server.createOrganisation({ timezone: 'Asia/Kathmandu' });
    await createCheckIn(await addEmployee());
    server.clock.setTime('2027-01-13T23:59:59+05:45');
    expect(await owner.callApi(apiRoutes.getDashboard)).toMatchObject({ checkedInTodayCount: 1 });
    server.clock.advance({ seconds: 1 });
    expect(await owner.callApi(apiRoutes.getDashboard)).toMatchObject({ checkedInTodayCount: 0 });
});

it.each([
    ['2027-01-13T10:00:00.000Z', 1],
    ['2027-01-14T10:00:00.000Z', 1],
    ['2027-01-14T10:00:00.001Z', 0],
    ['2027-01-16T10:00:00.000Z', 0],
])('at %s counts %i current assessments that are valid for one day', async (now, currentAssessmentCount) => {
    const { owner, addEmployee } = await server.createOrganisation();
    await owner.callApi(apiRoutes.updateOrganisation, {
        body: { name: 'Example Ltd', assessmentValidityDays: 1, version: 1 },
    });
    await submitColours(await addEmployee(), [await createRatedQuestion(owner), 'green']);
    server.clock.setTime(now);
    expect(await owner.callApi(apiRoutes.getDashboard)).toMatchObject({ currentAssessmentCount });
});

it('counts open risks by section, most red items first', async () => {
    const { owner, addEmployee } = await server.createOrganisation();
    const [chair, desk] = [await createRatedQuestion(owner, 'chair'), await createRatedQuestion(owner, 'desk')];
    await submitColours(await addEmployee(), [chair, 'amber'], [desk, 'red']);
    await submitColours(owner, [chair, 'red'], [desk, 'red']);
    expect(await owner.callApi(apiRoutes.getDashboard)).toMatchObject({
        openRedCount: 3,
        openRisksBySection: [
            { section: 'desk', redCount: 2, amberCount: 0 },
            { section: 'chair', redCount: 1, amberCount: 1 },
        ],
    });
});

it('omits a section whose risks are all resolved', async () => {
    const { owner } = await server.createOrganisation();
    const { riskItems } = await submitColours(owner, [await createRatedQuestion(owner), 'red']);
    await setRiskStatus(owner, riskItems[0], 'resolved');
    expect(await owner.callApi(apiRoutes.getDashboard)).toMatchObject({ openRedCount: 0, openRisksBySection: [] });
});

it("counts unacknowledged requests, without the caller's own", async () => {
    const { owner, addEmployee } = await server.createOrganisation();
    const employee = await addEmployee();
    await createSupportRequest(owner, { urgency: 'urgent' });
    await createSupportRequest(employee, { urgency: 'urgent' });
    await createSupportRequest(employee, { urgency: 'normal' });
    await updateSupportRequest(owner, await createSupportRequest(employee, { urgency: 'urgent' }), {
        status: 'acknowledged',
    });
    expect(await owner.callApi(apiRoutes.getDashboard)).toMatchObject({
        openRequestCount: 2,
        openUrgentRequestCount: 1,
    });
});

it.each([
    ['2027-01-13', 0],
    ['2027-01-12', 1],
])('counts an action due on %s as %i overdue', async (dueDate, overdueActionCount) => {
    const { owner, addEmployee } = await server.createOrganisation();
    const employee = await addEmployee();
    const { riskItems } = await submitColours(employee, [await createRatedQuestion(owner), 'red']);
    const action = await employee.callApi(apiRoutes.requestAction, {
        params: { id: riskItems[0].id },
        body: { kind: 'advice' },
    });
    const body = { assigneeId: owner.user.id, dueDate, isCompleted: false, version: 1 };
    await owner.callApi(apiRoutes.updateAction, { params: { id: action.id }, body });
    expect(await owner.callApi(apiRoutes.getDashboard)).toMatchObject({ overdueActionCount });
});

it.each([
    [
        'hasQuestions',
        apiRoutes.createQuestion,
        {
            section: 'desk',
            text: 'Desk?',
            required: true,
            options: Array(2).fill({ label: 'Yes', riskColour: 'green', severity: 1 }),
        },
    ],
    ['hasInvitedPeople', apiRoutes.createInvite, { email: createTestEmail(), role: 'employee' }],
    [
        'hasSchedule',
        apiRoutes.updateSchedule,
        { enabled: true, time: '09:00', weekdays: [1], timezone: 'UTC', version: 1 },
    ],
    [
        'hasSupportContact',
        apiRoutes.updateOrganisation,
        { name: 'Example Ltd', assessmentValidityDays: 365, supportContacts: [{ id: 'hr', name: 'HR' }], version: 1 },
    ],
])('sets setup.%s', async (flag, route, body) => {
    const { owner } = await server.createOrganisation();
    await owner.callApi(route, { body });
    expect((await owner.callApi(apiRoutes.getDashboard)).setup[flag]).toBe(true);
});

it('sets setup.hasSecondAdministrator', async () => {
    const { owner, addAdministrator } = await server.createOrganisation();
    await addAdministrator();
    expect((await owner.callApi(apiRoutes.getDashboard)).setup.hasSecondAdministrator).toBe(true);
});
