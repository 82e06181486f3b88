import { apiRoutes } from '@nookwell/contract';
import { createThreeQuestions, submitLabels } from '../support/assessment.ts';
import { captureQueryStates } from '../support/capture-query-states.ts';
import { openTab, pressButtons } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';

/**
 * The loading, error and offline states of screens that need little set-up. The app starts with `route` already
 * suspended, because Home prefetches several of these queries. `buttons` navigate from `tab` to the screen.
 */
const EMPLOYEE_SCREENS = [
    { name: 'assessment/workplace', route: apiRoutes.getAssessmentState, tab: 'My Workplace' },
    { name: 'assessment/flow', route: apiRoutes.listQuestions, buttons: [/^Start assessment/] },
    { name: 'training/library', route: apiRoutes.listTraining, tab: 'Training' },
    { name: 'training/guide', route: apiRoutes.getTrainingItem, tab: 'Training', buttons: [/^Fire safety/] },
    { name: 'info/list', route: apiRoutes.listInfoPages, tab: 'Information' },
    { name: 'privacy/access-history', route: apiRoutes.listAccessEvents, buttons: ['Settings', 'Access history'] },
];

const OWNER_SCREENS = [
    { name: 'dashboard/dashboard', route: apiRoutes.getDashboard },
    { name: 'support-queue/queue', route: apiRoutes.listSupportRequests, tab: 'Support' },
    { name: 'editors/questions', route: apiRoutes.listQuestions, tab: 'Manage', buttons: [/^Questions/] },
    { name: 'editors/training', route: apiRoutes.listTraining, tab: 'Manage', buttons: [/^Training/] },
    { name: 'editors/guide', route: apiRoutes.getTrainingItem, tab: 'Manage', buttons: [/^Training/, /^Fire safety/] },
    { name: 'editors/pages', route: apiRoutes.listInfoPages, tab: 'Manage', buttons: [/^Information pages/] },
    { name: 'reports/audit-log', route: apiRoutes.listAuditEvents, tab: 'Manage', buttons: ['Audit log'] },
    { name: 'reports/check-ins', route: apiRoutes.listDayCheckIns, buttons: ['Checked in today'] },
    { name: 'reports/open-risks', route: apiRoutes.listOpenRisks, buttons: ['Open red items'] },
    {
        name: 'people/person-check-ins',
        route: apiRoutes.listPersonCheckIns,
        tab: 'People',
        buttons: [/^Employee 1/, /^Check-ins/],
    },
    {
        name: 'people/person-training',
        route: apiRoutes.listPersonTraining,
        tab: 'People',
        buttons: [/^Employee 1/, /^Training/],
    },
];

for (const screen of [...EMPLOYEE_SCREENS, ...OWNER_SCREENS]) {
    const { name, route, tab, buttons = [] } = screen;

    test(`query states of ${name}`, async ({ openApp, owner, employee }) => {
        await createThreeQuestions(owner);
        const member = OWNER_SCREENS.includes(screen) ? owner : employee;
        const page = await openApp();
        await captureQueryStates(page, name, route, async () => {
            await page.evaluate(token => window.nookwellPreview.startSession(token), member.token);
            if (tab) await openTab(page, tab);
            await pressButtons(page, ...buttons);
        });
    });
}

test('query states of assessment/history', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    await submitLabels(employee);
    const page = await openApp();
    await captureQueryStates(page, 'assessment/history', apiRoutes.listAssessments, async () => {
        await page.evaluate(token => window.nookwellPreview.startSession(token), employee.token);
        await openTab(page, 'My Workplace');
        await pressButtons(page, 'Past assessments');
    });
});
