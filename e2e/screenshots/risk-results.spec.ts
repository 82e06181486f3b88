import { apiRoutes } from '@nookwell/contract';
import { createThreeQuestions, openRiskAssessment, submitLabels, submitOptions } from '../support/assessment.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { openTab, pressButtons } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';

const RED_RISK_PATTERN = /^Damaged plug|smoke alarm/i;
const AMBER_INDEXES = [4, 11, 20];

function findOption(options, colour) {
    return (
        options.find(({ riskColour }) => riskColour === colour) ??
        options.find(({ riskColour }) => riskColour === 'green')
    );
}

test('result and history', async ({ openApp, owner, employee, serverClock }) => {
    await owner.callApi(apiRoutes.importStarterSet);
    await serverClock.runInPast({ days: 40 }, () =>
        submitOptions(employee, (options, index) => findOption(options, index % 4 ? 'green' : 'amber'))
    );
    const { id } = await submitOptions(employee, (options, index) => {
        const isRed = options.some(({ riskTitle }) => RED_RISK_PATTERN.test(riskTitle));
        return findOption(options, isRed ? 'red' : AMBER_INDEXES.includes(index) ? 'amber' : 'green');
    });
    await owner.callApi(apiRoutes.signOffAssessment, {
        params: { id },
        body: { comment: 'Please start with the red items this week.' },
    });
    const page = await openApp(employee);

    await openTab(page, 'My Workplace');
    await captureScreen(page, 'assessment/workplace');
    await pressButtons(page, /^1, .*, Red/);
    await captureScreen(page, 'assessment/risk-item');

    await pressButtons(page, /^I need help with this/, 'Ask for help');
    await captureScreen(page, 'assessment/help-sheet-invalid');
    await page.getByRole('radio', { name: 'Equipment' }).click();
    await page.getByLabel('Add details').fill('Could you send a replacement?');
    await pressButtons(page, 'Ask for help', /^Mark as resolved/);
    await page.getByLabel('What did you change?').fill('Replaced it with a spare from the office.');
    await captureScreen(page, 'assessment/resolve-sheet');
    await page.context().setOffline(true);
    await pressButtons(page, 'Save');
    await captureScreen(page, 'assessment/risk-item-resolved-offline');
    await page.context().setOffline(false);

    await pressButtons(page, /^Back$/, /^Risk assessment/);
    await captureScreen(page, 'assessment/result', { height: 1300 });
    await pressButtons(page, /things have improved/);
    await captureScreen(page, 'assessment/result-improvements');
    await pressButtons(page, 'Your answers');
    await captureScreen(page, 'assessment/detail-answers');
    await pressButtons(page, /^Back$/);
    await pressButtons(page, 'Past assessments');
    await page.getByRole('button', { name: /Signed off/ }).waitFor();
    await captureScreen(page, 'assessment/history');
    await page.getByRole('button', { name: /amber/ }).last().click();
    await page.getByText('A newer assessment has replaced this one.').waitFor();
    await captureScreen(page, 'assessment/detail-superseded');
});

test('everything resolved', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    const { riskItems } = await submitLabels(employee);
    for (const { id } of riskItems) {
        await employee.callApi(apiRoutes.updateRiskItem, { params: { id }, body: { status: 'resolved' } });
    }
    const page = await openApp(employee);
    await openRiskAssessment(page);
    await page.getByText('Everything is resolved').waitFor();
    await captureScreen(page, 'assessment/result-all-resolved');
});

test('no risks', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    await submitLabels(employee, ['At eye level', 'On every floor', 'All day']);
    await owner.callApi(apiRoutes.requestReassessment, { params: { id: employee.user.id } });
    const page = await openApp(employee);
    await openRiskAssessment(page);
    await captureScreen(page, 'assessment/result-no-risks-due');
    await pressButtons(page, /^Back$/);
    await page.getByRole('radio', { name: 'Red 0' }).click();
    await captureScreen(page, 'assessment/workplace-filter-empty');
});

test('before the first assessment', async ({ openApp, owner, employee }) => {
    const emptyPage = await openApp(employee);
    await openTab(emptyPage, 'My Workplace');
    await emptyPage.getByRole('heading', { name: 'Your employer has not set up' }).waitFor();
    await captureScreen(emptyPage, 'assessment/not-set-up');

    await createThreeQuestions(owner);
    const page = await openApp(employee);
    await openTab(page, 'My Workplace');
    await page.getByText('How is your workspace?').waitFor();
    await captureScreen(page, 'assessment/workplace-empty');
});

test('open actions of an earlier assessment', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    const [firstRisk, secondRisk] = (await submitLabels(employee)).riskItems;
    await employee.callApi(apiRoutes.requestAction, { params: { id: firstRisk.id }, body: { kind: 'equipment' } });
    const { id } = await employee.callApi(apiRoutes.requestAction, {
        params: { id: secondRisk.id },
        body: { kind: 'eye_test' },
    });
    await owner.callApi(apiRoutes.updateAction, {
        params: { id },
        body: { assigneeId: owner.user.id, dueDate: null, isCompleted: false, version: 1 },
    });
    await submitLabels(employee, ['At eye level', 'On every floor', 'Not really']);
    const page = await openApp(employee);

    await openTab(page, 'My Workplace');
    await page.getByRole('button', { name: /^Equipment request/ }).waitFor();
    await captureScreen(page, 'assessment/workplace-earlier-actions');
    await pressButtons(page, /^Risk assessment/);
    await captureScreen(page, 'assessment/result-earlier-actions', { height: 1100 });
});

test('mixed comparison', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    await submitLabels(employee, ['Well below', 'On every floor', 'All day']);
    await submitLabels(employee, ['Well above', 'There is none', 'Not really']);
    const page = await openApp(employee);
    await openRiskAssessment(page);
    await pressButtons(page, /^2 things have got worse/);
    await captureScreen(page, 'drafts/comparison');
});

test('my workplace with a fixed item', async ({ seededOrganisation, openApp }) => {
    const page = await openApp(seededOrganisation.employees[0]);
    await openTab(page, 'My Workplace');
    await expect(page.getByText('Improve soon')).toBeVisible();
    await captureScreen(page, 'home/workplace', { height: 1100 });
});
