import { apiRoutes } from '@nookwell/contract';
import { createQuestion, createVideo, serveVideo, submitLabels, submitOptions } from '../support/assessment.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { openTab, pressButtons } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';

const POLICY_MARKDOWN = [
    'We want you to be **safe and comfortable** at home. Write to [the people team](mailto:people@example.com) at *any* time.',
    '## If you have an accident',
    '1. Make yourself safe.\n2. Tell your manager the same day, with:\n   - what happened\n   - when and where',
    '> Call emergency services first if anyone is hurt.',
    '### Allowances',
    '| Item | Limit |\n| --- | --- |\n| Chair | £250 |\n| Screen and keyboard | £200 |',
    '![A well arranged desk](https://media.example.com/desk.png)',
    'Quote `HOME-1` on your claim.',
].join('\n\n');

test('library and guide', async ({ openApp, owner, employee }) => {
    await owner.callApi(apiRoutes.importStarterSet);
    const getColour = index => (index % 12 === 0 ? 'amber' : 'green');
    await submitOptions(
        employee,
        (options, index) => options.find(({ riskColour }) => riskColour === getColour(index)) ?? options[0]
    );
    const page = await openApp(employee);
    await openTab(page, 'Training');
    await page
        .getByRole('button', { name: /Guide ·/ })
        .first()
        .click();
    await page.getByRole('button', { name: 'Mark as completed' }).waitFor();
    await captureScreen(page, 'training/guide');
    await pressButtons(page, 'Mark as completed');
    await captureScreen(page, 'training/guide-completed');
    await pressButtons(page, /^Back$/);
    await captureScreen(page, 'training/library');
});

test('videos', async ({ openApp, owner, employee }) => {
    const video = await createVideo(owner);
    await createQuestion(owner, 'electrical', 'What state are your cables in?', [
        { label: 'Good', riskColour: 'green', severity: 1 },
        { label: 'Frayed', riskColour: 'red', severity: 4, riskTitle: 'Damaged power cable', trainingIds: [video.id] },
    ]);
    await submitLabels(employee, ['Frayed']);
    await createVideo(owner, { title: 'Stretches at your desk', videoUrl: 'https://media.example.com/watch?v=1' });
    await createVideo(owner, { title: 'Lifting boxes', videoUrl: 'https://media.example.com/missing.mp4' });
    const page = await openApp(employee);
    await page.route('https://media.example.com/**', route => route.fulfill({ status: 404 }));
    await serveVideo(page);
    await openTab(page, 'Training');

    await pressButtons(page, /^Checking plugs/);
    await captureScreen(page, 'training/video');
    await pressButtons(page, /^Stretches/);
    await captureScreen(page, 'training/video-web-page');
    await pressButtons(page, /^Back$/, /^Lifting/);
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    await captureScreen(page, 'training/video-error');
    await page.context().setOffline(true);
    await page.getByText('Videos need a connection').waitFor();
    await captureScreen(page, 'training/video-offline');
});

test('information', async ({ openApp, owner, employee }) => {
    const pages = [
        { title: 'Working from home', markdown: POLICY_MARKDOWN },
        {
            title: 'Equipment, eye tests and other costs that we pay for',
            markdown: 'We pay for an eye test every year.',
        },
    ];
    for (const body of pages) await owner.callApi(apiRoutes.createInfoPage, { body });
    const page = await openApp(employee);
    await openTab(page, 'Information');
    await page.getByRole('button', { name: 'Working from home' }).waitFor();
    await captureScreen(page, 'info/list');
    await pressButtons(page, 'Working from home');
    await captureScreen(page, 'info/page', { height: 1000 });
});

test('empty states', async ({ openApp, owner }) => {
    const page = await openApp(owner);
    await openTab(page, 'My home');
    await pressButtons(page, /^Training/);
    await page.getByText('No training yet').waitFor();
    await captureScreen(page, 'training/library-empty');
    await pressButtons(page, /^Back$/, /Information/);
    await page.getByText('No information yet').waitFor();
    await captureScreen(page, 'info/list-empty');
});
