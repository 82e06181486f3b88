import { apiRoutes } from '@nookwell/contract';
import { createSmokeAlarmQuestion, submitRedAssessment } from '../support/assessment.ts';
import { confirmDialog, openTab, pressButtons } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { signInThroughScreens } from '../support/sign-in.ts';
import { createCheckIn, createSupportRequest } from '../support/wellbeing.ts';

const CHECK_IN_NOTE = 'I slept badly.';
const RISK_TITLE = 'No working smoke alarm';

test("employee B signs in on employee A's phone and sees none of A's records", async ({
    openApp,
    server,
    owner,
    addMember,
}) => {
    const employeeA = await addMember('Employee A');
    const employeeB = await addMember('Employee B');
    await createCheckIn(employeeA, { note: CHECK_IN_NOTE });
    const request = await createSupportRequest(employeeA);
    const assessment = await submitRedAssessment(employeeA, await createSmokeAlarmQuestion(owner));
    const page = await openApp(employeeA);

    await test.step('A opens each record, which caches it, and signs out', async () => {
        await expect(page.getByRole('button', { name: /^Your request/ })).toBeVisible();
        await pressButtons(page, 'Your week', 'with a note');
        await expect(page.getByText(CHECK_IN_NOTE)).toBeVisible();
        await pressButtons(page, 'Close', 'Back');
        await openTab(page, 'My Workplace');
        await expect(page.getByText(RISK_TITLE, { exact: true })).toBeVisible();
        await openTab(page, 'Home');
        await pressButtons(page, 'Settings', 'Sign out');
        await confirmDialog(page, 'Sign out');
    });

    await test.step('B sees empty screens', async () => {
        await signInThroughScreens(page, server, employeeB.email);
        await expect(page.getByText('Not assessed yet')).toBeVisible();
        await expect(page.getByRole('button', { name: /^Your request/ })).toHaveCount(0);
        await openTab(page, 'My Workplace');
        await expect(page.getByText('How is your workspace?')).toBeVisible();
        await expect(page.getByText(RISK_TITLE)).toHaveCount(0);
        await openTab(page, 'Home');
        await pressButtons(page, 'Your week');
        await expect(page.getByRole('heading', { name: 'No check-ins yet' })).toBeVisible();
        await expect(page.getByText(CHECK_IN_NOTE)).toHaveCount(0);
    });

    await test.step("the API rejects B's requests for A's records", async () => {
        for (const route of [apiRoutes.listCheckIns, apiRoutes.listSupportRequests, apiRoutes.listAssessments]) {
            expect((await employeeB.callApi(route)).items).toEqual([]);
        }
        await expect(employeeB.callApi(apiRoutes.getSupportRequest, { params: { id: request.id } })).rejects.toThrow(
            'returned 404'
        );
        await expect(employeeB.callApi(apiRoutes.getAssessment, { params: { id: assessment.id } })).rejects.toThrow(
            'returned 404'
        );
        await expect(
            employeeB.callApi(apiRoutes.listPersonCheckIns, { params: { id: employeeA.user.id } })
        ).rejects.toThrow('returned 403');
    });
});
