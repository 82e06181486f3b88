import { apiRoutes, COUNT_LIMITS } from '@nookwell/contract';
import {
    createGuide,
    createThreeQuestions,
    createVideo,
    openRiskAssessment,
    serveVideo,
    submitLabels,
} from './support/assessment.ts';
import { openTab, pressButtons } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { restartWithoutApi } from './support/restart.ts';

test('opens the guide that a risk links to', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    await submitLabels(employee);
    const page = await openApp(employee);
    await openRiskAssessment(page);

    await pressButtons(page, /^Fire safety at home/);

    await expect(page.getByText('Test the alarm monthly.')).toBeVisible();
});

test("marks a risk's guide as completed", async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    await submitLabels(employee);
    const page = await openApp(employee);
    await openRiskAssessment(page);

    await pressButtons(page, /^Fire safety at home/, 'Mark as completed', 'Back');

    await expect(page.getByRole('button', { name: /^Fire safety at home/ })).toContainText('Completed');
    await expect.poll(async () => (await employee.callApi(apiRoutes.listTraining)).items[0].completedAt).not.toBeNull();
});

test('keeps an opened guide readable after an offline restart', async ({ openApp, owner, employee, server }) => {
    await createGuide(owner);
    const page = await openApp(employee);
    await openTab(page, 'Training');
    await pressButtons(page, /^Fire safety at home/);
    await expect(page.getByText('Test the alarm monthly.')).toBeVisible();

    await restartWithoutApi(page, server);
    await openTab(page, 'Training');
    await pressButtons(page, /^Fire safety at home/);

    await expect(page.getByText('Test the alarm monthly.')).toBeVisible();
});

test('keeps General Information readable after an offline restart', async ({ openApp, owner, employee, server }) => {
    await owner.callApi(apiRoutes.createInfoPage, {
        body: { title: 'Accidents', markdown: '## First steps\n\nStay safe.' },
    });
    const page = await openApp(employee);
    await openTab(page, 'Information');
    await expect(page.getByRole('button', { name: 'Accidents' })).toBeVisible();

    await restartWithoutApi(page, server);
    await openTab(page, 'Information');
    await pressButtons(page, 'Accidents');

    await expect(page.getByRole('heading', { name: 'First steps' })).toBeVisible();
});

test('keeps the maximum amount of information readable after an offline restart', async ({
    openApp,
    owner,
    employee,
    server,
}) => {
    for (let pageNumber = 1; pageNumber <= COUNT_LIMITS.infoPages; pageNumber += 1) {
        const markdown = `${'Stay safe. '.repeat(1800)}\n\nEnd of page ${pageNumber}`;
        await owner.callApi(apiRoutes.createInfoPage, { body: { title: `Policy ${pageNumber}.`, markdown } });
    }
    const page = await openApp(employee);
    await openTab(page, 'Information');
    await expect(page.getByRole('button', { name: /^Policy 1\./ })).toBeVisible();

    await restartWithoutApi(page, server);
    await openTab(page, 'Information');
    await pressButtons(page, /^Policy 1\./);

    await expect(page.getByText('End of page 1')).toBeVisible();
});

test('plays a video file to its end, which records its completion', async ({ openApp, owner, employee }) => {
    await createVideo(owner);
    const page = await openApp(employee);
    await serveVideo(page);
    await openTab(page, 'Training');
    await pressButtons(page, /^Checking plugs and cables/);

    await page.locator('video').evaluate(video => video.play());

    await expect(page.locator('video')).toHaveJSProperty('ended', true);
    await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
    await expect.poll(async () => (await employee.callApi(apiRoutes.listTraining)).items[0].completedAt).not.toBeNull();
});

test('records an activity whose earlier completion another phone has undone', async ({ openApp, owner, employee }) => {
    await owner.callApi(apiRoutes.importStarterSet);
    const findActivity = async () =>
        (await employee.callApi(apiRoutes.listTraining)).items.find(({ activity }) => activity === 'movementBreak');
    const params = { id: (await findActivity()).id };
    await employee.callApi(apiRoutes.setTrainingCompletion, { params, body: { isCompleted: true } });
    const page = await openApp(employee);
    await openTab(page, 'Training');
    await pressButtons(page, /^Two-minute movement break.*Completed/, /^Start$/);
    await employee.callApi(apiRoutes.setTrainingCompletion, { params, body: { isCompleted: false } });

    for (let stepNumber = 1; stepNumber <= 6; stepNumber += 1) {
        await page.getByText(`Step ${stepNumber} of 6`, { exact: true }).waitFor();
        await page.getByRole('button', { name: /^(Next|Finish)$/ }).press('Enter');
    }

    await expect.poll(async () => (await findActivity()).completedAt).not.toBeNull();
});
