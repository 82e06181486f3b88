import { apiRoutes } from '@nookwell/contract';
import { openManageEntry } from '../support/administration.ts';
import { createThreeQuestions, openRiskAssessment } from '../support/assessment.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { openTab, pressButtons } from '../support/controls.ts';
import { offerStarterSetAdditions, submitStarterSetRisk } from '../support/drawings.ts';
import { test } from '../support/fixtures.ts';

test('covers and diagrams', async ({ openApp, owner, employee }) => {
    await submitStarterSetRisk(owner, employee, 'Feet unsupported');
    const page = await openApp(employee);
    await openRiskAssessment(page);
    await page.getByRole('button', { name: /^Set up your desk Activity/ }).waitFor();
    await captureScreen(page, 'drawings/risk');
    await pressButtons(page, /^Adjust your chair/, 'Mark as completed');
    await captureScreen(page, 'drawings/guide', { height: 1700 });
});

test('activity', async ({ openApp, owner, employee }) => {
    await owner.callApi(apiRoutes.importStarterSet);
    const page = await openApp(employee);
    await openTab(page, 'Training');
    await pressButtons(page, /^Set up your desk 4 min/);
    await page.getByText('Seven steps take you').waitFor();
    await captureScreen(page, 'drawings/activity-introduction', { height: 1100 });
    await pressButtons(page, /^Start$/, /^Next$/, 'Pause');
    await captureScreen(page, 'drawings/activity-step');
    await captureScreen(page, 'drawings/activity-step-short', { height: 568 });
    for (let stepNumber = 2; stepNumber <= 7; stepNumber += 1) {
        await page.getByText(`Step ${stepNumber} of 7`, { exact: true }).waitFor();
        await page.getByRole('button', { name: /^(Next|Finish)$/ }).press('Enter');
    }
    await captureScreen(page, 'drawings/activity-finished');
    await pressButtons(page, /^Done$/, /^Back$/, /^Two-minute movement break/, /^Start$/, 'Pause');
    await captureScreen(page, 'drawings/movement-break');
});

test('editors', async ({ openApp, server, owner }) => {
    await createThreeQuestions(owner);
    await offerStarterSetAdditions(server, owner);
    const page = await openApp(owner);
    await openManageEntry(page, 'Questions');
    await captureScreen(page, 'drawings/additions-offer');
    await pressButtons(page, /^The starter set has new/);
    await captureScreen(page, 'drawings/additions');
    await pressButtons(page, 'Add them', /^How is your keyboard/, /^Drawing/);
    await captureScreen(page, 'drawings/drawing-sheet');
    await pressButtons(
        page,
        /^Close$/,
        /^Back$/,
        'Write a question',
        'Link training',
        'Add training',
        'Insert a drawing'
    );
    await captureScreen(page, 'drawings/diagram-sheet');
});
