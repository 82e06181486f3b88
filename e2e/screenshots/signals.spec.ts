import { apiRoutes } from '@nookwell/contract';
import { openRiskAssessment, submitLabels } from '../support/assessment.ts';
import { captureQueryStates } from '../support/capture-query-states.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { getTextbox, pressButtons, pressExactButton } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';
import { failRoute } from '../support/network.ts';
import { createPastCheckIns, createWellbeingQuestion, STRUGGLING_LABEL } from '../support/signals.ts';
import { createCheckIn } from '../support/wellbeing.ts';

test('list and entry', async ({ openApp, owner, employee, addMember }) => {
    await createPastCheckIns(employee, [
        [11, 4],
        [10, 4],
        [8, 3],
        [7, 3],
        [4, 2],
        [3, 1, 'I have not slept properly for a week.'],
        [1, 2],
    ]);
    await createWellbeingQuestion(owner);
    await submitLabels(employee, [STRUGGLING_LABEL]);
    for (const name of ['Employee 2 with a very long double-barrelled name', 'Employee 3', 'Employee 4']) {
        await createCheckIn(await addMember(name), { workingSafely: false });
    }
    const page = await openApp(owner);
    await page.getByRole('button', { name: /May need support.*Employee 1/s }).waitFor();
    await captureScreen(page, 'signals/dashboard');

    await pressButtons(page, 'May need support');
    await page.getByText('Employee 4').waitFor();
    await captureScreen(page, 'signals/list');

    await pressButtons(page, 'Employee 1');
    await page.getByText('Last 14 days').waitFor();
    await captureScreen(page, 'signals/entry', { height: 1250 });

    await pressExactButton(page, 'Mark as contacted');
    await getTextbox(page, 'What did you do or agree?').fill('Called, and agreed a lighter week.');
    await captureScreen(page, 'signals/contact');

    await pressExactButton(page, 'Save');
    await page.getByText('No longer on the list').waitFor();
    await captureScreen(page, 'signals/entry-contacted');
});

test('empty and unavailable list', async ({ openApp, owner }) => {
    const page = await openApp(owner);
    await pressButtons(page, 'Nobody is on the list');
    await page.getByRole('heading', { name: 'Nobody is on the list' }).waitFor();
    await captureScreen(page, 'signals/list-empty');

    await failRoute(page, apiRoutes.listSignals);
    await pressButtons(page, 'Back');
    await page.getByText("Couldn't check the list").waitFor();
    await captureScreen(page, 'signals/dashboard-error');
});

test('entry query states', async ({ openApp, owner, employee }) => {
    await createCheckIn(employee, { workingSafely: false });
    const page = await openApp(owner);
    await captureQueryStates(page, 'signals/entry', apiRoutes.getSignalEntry, () => pressButtons(page, 'Employee 1'));
});

test('help in the assessment', async ({ openApp, owner, employee }) => {
    await createWellbeingQuestion(owner);
    const page = await openApp(employee);
    await pressButtons(page, /^Start assessment/);
    await page.getByRole('radio', { name: STRUGGLING_LABEL }).click();
    await captureScreen(page, 'signals/red-answer');
});

test('confidential risk', async ({ openApp, owner, employee }) => {
    await createWellbeingQuestion(owner);
    await submitLabels(employee, [STRUGGLING_LABEL]);
    const page = await openApp(employee);
    await openRiskAssessment(page);
    await page.getByRole('button', { name: /^Talk to someone: / }).waitFor();
    await captureScreen(page, 'signals/risk-card');

    await pressButtons(page, 'Back', 'You would like help now');
    await page.getByRole('heading', { name: 'Your answer' }).waitFor();
    await captureScreen(page, 'signals/risk');
});
