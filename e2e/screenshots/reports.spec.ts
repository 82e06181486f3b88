import { apiRoutes } from '@nookwell/contract';
import { addMember as addMemberWithEmail, createOrganisation } from '../../dev/server/api-client.ts';
import { captureQueryStates } from '../support/capture-query-states.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { openTab, pressButtons } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { createCheckIn } from '../support/wellbeing.ts';

test('check-in review', async ({ openApp, owner, employee, addMember }) => {
    await createCheckIn(employee, {
        mood: 2,
        workingSafely: false,
        note: 'The heating is off and my back is sore from the kitchen chair.',
    });
    await createCheckIn(await addMember('Employee 2'), { mood: 4, workingSafely: true });
    await createCheckIn(await addMember('Employee 3'), { mood: 5, note: 'The new screen has arrived.' });
    await addMember('Employee 4 with a very long double-barrelled name');
    const page = await openApp(owner);
    await pressButtons(page, 'Checked in today');
    await page.getByText('Low mood').waitFor();
    await captureScreen(page, 'reports/check-ins', { height: 1000 });

    await page.evaluate(() => window.nookwellPreview.setFontScale(2));
    await page.getByText('People can see when you open').scrollIntoViewIfNeeded();
    await expect(page.getByRole('button', { name: 'Previous day' })).not.toBeInViewport();

    await page.getByRole('radio', { name: 'Not checked in' }).click();
    await page.getByRole('button', { name: 'Employee 4' }).waitFor();
    await captureScreen(page, 'reports/check-ins-absent');

    await page.getByRole('radio', { name: 'Checked in', exact: true }).click();
    await pressButtons(page, 'Previous day');
    await page.getByText('No check-ins on this day').waitFor();
    await captureScreen(page, 'reports/check-ins-empty');
});

test('filled reports', async ({ openApp, seededOrganisation }) => {
    const page = await openApp(seededOrganisation.owner);
    await pressButtons(page, 'See all risks');
    await page
        .getByRole('button', { name: /Employee \d+ · / })
        .first()
        .waitFor();
    await captureScreen(page, 'reports/open-risks');

    await pressButtons(page, /^Back$/, 'Insights');
    await page.getByText('Most common risks').waitFor();
    await captureScreen(page, 'reports/insights', { height: 1500 });

    await pressButtons(page, /^Back$/);
    await openTab(page, 'Manage');
    await pressButtons(page, 'Audit log');
    await page.getByText('Assessment signed off').first().waitFor();
    await captureScreen(page, 'reports/audit-log');
});

test('empty reports', async ({ openApp, owner }) => {
    const page = await openApp(owner);
    await pressButtons(page, 'Open red items');
    await page.getByText('No open risks here').waitFor();
    await captureScreen(page, 'reports/open-risks-empty');

    await pressButtons(page, /^Back$/);
    await captureQueryStates(page, 'reports/insights', apiRoutes.getInsights, () => pressButtons(page, 'Insights'));
    await page.getByText('Nothing to show yet').waitFor();
    await captureScreen(page, 'reports/insights-empty');

    await pressButtons(page, /^Back$/);
    await openTab(page, 'Manage');
    await pressButtons(page, 'Audit log');
    await page.getByText('Nothing logged yet').waitFor();
    await captureScreen(page, 'reports/audit-log-empty');
});

test('insights of a small organisation', async ({ openApp, owner, employee }) => {
    await createCheckIn(employee);
    const page = await openApp(owner);
    await pressButtons(page, 'Insights');
    await page.getByText('Withheld', { exact: true }).waitFor();
    await captureScreen(page, 'reports/insights-mood-withheld', { height: 1000 });
});

test('insights of a new organisation', async ({ openApp, server, serverClock, createEmail }) => {
    const owner = await serverClock.runInPast({ days: 21 }, () =>
        createOrganisation(server, createEmail('owner'), 'Owner')
    );
    const invite = { email: createEmail('Employee 1'), role: 'employee', displayName: 'Employee 1' };
    await createCheckIn(await addMemberWithEmail(server, owner, invite));
    const page = await openApp(owner);
    await pressButtons(page, 'Insights');
    await page.getByText('Last 4 weeks').first().waitFor();
    await captureScreen(page, 'reports/insights-new-organisation');
});
