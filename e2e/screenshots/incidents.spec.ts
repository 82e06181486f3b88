import { addCalendarDays, apiRoutes } from '@nookwell/contract';
import { createIncident } from '../../server/test/incident-requests.ts';
import { captureQueryStates } from '../support/capture-query-states.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { getTextbox, openTab, pressButtons, pressExactButton } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';
import { DESCRIPTION, fillReport } from '../support/incidents.ts';
import { failRoute, suspendRoute } from '../support/network.ts';

const getPastDate = dayCount => addCalendarDays(new Date().toISOString().slice(0, 10), -dayCount);

function createInjury(member) {
    return createIncident(member, {
        occurredAt: `${getPastDate(10)}T10:15:00Z`,
        location: 'Study at home',
        description: DESCRIPTION,
        injury: 'Broken left wrist',
    });
}

test('report steps', async ({ openApp, employee }) => {
    const page = await openApp(employee);
    await pressButtons(page, 'I need support');
    await page.getByRole('radio', { name: 'Physical safety' }).click();
    await captureScreen(page, 'incidents/support-entry');

    await pressButtons(page, /^Report an accident or near miss.+record/, 'Next');
    await captureScreen(page, 'incidents/circumstances-invalid');

    await fillReport(page);
    await captureScreen(page, 'incidents/review');

    await pressButtons(page, 'Previous step');
    await captureScreen(page, 'incidents/description');
});

test('confirmations', async ({ openApp, employee }) => {
    const page = await openApp(employee);
    await pressButtons(page, 'Report an accident or near miss');
    await fillReport(page);
    const restoreRoute = await failRoute(page, apiRoutes.createIncident, 400, 'invalid_request');
    await page.context().setOffline(true);
    await pressButtons(page, 'Send report');
    await page.getByText('The report was not recorded').waitFor();
    await captureScreen(page, 'incidents/rejected');

    await restoreRoute();
    await pressButtons(page, 'Send again');
    await page.getByRole('heading', { name: 'Not sent yet' }).waitFor();
    await captureScreen(page, 'incidents/queued');

    await page.context().setOffline(false);
    await page.getByText('Report recorded').waitFor();
    await captureScreen(page, 'incidents/sent');
});

test('sending', async ({ openApp, employee }) => {
    const page = await openApp(employee);
    await pressButtons(page, 'Report an accident or near miss');
    await fillReport(page);
    await suspendRoute(page, apiRoutes.createIncident);
    await pressButtons(page, 'Send report');
    await page.getByText('Sending your report').waitFor();
    await captureScreen(page, 'incidents/sending');
});

test('own reports', async ({ openApp, owner, employee }) => {
    const { id, version } = await createInjury(employee);
    const body = { version, firstDayOff: getPastDate(9), actionTaken: 'Sent a cable cover.' };
    await owner.callApi(apiRoutes.updateIncident, { params: { id }, body });
    const page = await openApp(employee);
    await page.getByText('Your accident reports').waitFor();
    await page.context().setOffline(true);
    await pressButtons(page, 'Report an accident or near miss');
    await fillReport(page);
    await pressButtons(page, 'Send report', 'Done', 'Your accident reports');
    await page.getByText('Followed up').waitFor();
    await captureScreen(page, 'incidents/own', { height: 1100 });
});

test('list states and choice of person', async ({ openApp, owner, employee }) => {
    const page = await openApp(owner);
    await openTab(page, 'Manage');
    await captureQueryStates(page, 'incidents/list', apiRoutes.listIncidents, () => pressButtons(page, /^Accidents/));
    await page.getByText('No accidents recorded').waitFor();
    await captureScreen(page, 'incidents/list-empty');

    await page.getByRole('radio', { name: 'New' }).click();
    await page.getByText('Nothing to follow up').waitFor();
    await captureScreen(page, 'incidents/list-empty-new');

    await pressButtons(page, 'Record for someone');
    await page.getByText(employee.user.displayName).waitFor();
    await captureScreen(page, 'incidents/person');

    await page.context().setOffline(true);
    await pressButtons(page, /^Employee 1/);
    await fillReport(page);
    await captureScreen(page, 'incidents/review-for-person');

    await pressButtons(page, 'Send report', 'Done');
    await captureScreen(page, 'incidents/list-unsent');
});

test('record and follow-up', async ({ openApp, owner, employee, addMember }) => {
    await createInjury(employee);
    await createIncident(await addMember('Employee 2 with a very long double-barrelled name'), { kind: 'near_miss' });
    const page = await openApp(owner);
    await pressButtons(page, '2 accident reports to follow up');
    await page.getByRole('button', { name: /^Employee 1/ }).waitFor();
    await captureScreen(page, 'incidents/list');

    await pressButtons(page, /^Employee 1/, 'Add follow-up');
    await page.getByRole('switch').waitFor();
    await captureScreen(page, 'incidents/follow-up-empty');

    await pressButtons(page, 'Correct type or time');
    await page.getByLabel('Happened on').fill(getPastDate(11));
    await page.getByRole('switch', { name: 'Time off normal work' }).click();
    await page.getByRole('switch', { name: 'Back at normal work' }).click();
    await getTextbox(page, 'Cause').fill('The cable crossed the floor.');
    await page.getByRole('radio', { name: 'Reported', exact: true }).click();
    await getTextbox(page, 'Reference').fill('AB-123456');
    await captureScreen(page, 'incidents/follow-up', { height: 1400 });

    await pressExactButton(page, 'Save');
    await page.getByRole('button', { name: 'Edit follow-up' }).waitFor();
    await captureScreen(page, 'incidents/record', { height: 1600 });
});

test('follow-up errors and conflict', async ({ openApp, owner, employee }) => {
    const { id, version } = await createInjury(employee);
    const page = await openApp(owner);
    await pressButtons(page, '1 accident report to follow up', /^Employee 1/, 'Add follow-up', 'Correct type or time');
    const dateInput = page.getByLabel('Happened on');
    await dateInput.fill(getPastDate(-2));
    await pressExactButton(page, 'Save');
    await captureScreen(page, 'incidents/follow-up-invalid-date');

    await dateInput.fill(getPastDate(11));
    await getTextbox(page, 'Cause').fill('A cable. '.repeat(120));
    await captureScreen(page, 'incidents/follow-up-invalid-text');

    await getTextbox(page, 'Cause').fill('The cable crossed the floor.');
    const body = { version, calendarDate: getPastDate(12), cause: 'A loose rug.' };
    await owner.callApi(apiRoutes.updateIncident, { params: { id }, body });
    await pressExactButton(page, 'Save');
    await page.getByText('This was also changed elsewhere').waitFor();
    await captureScreen(page, 'incidents/follow-up-conflict');
});

test('record query states', async ({ openApp, owner, employee }) => {
    await createInjury(employee);
    const page = await openApp(owner);
    await page.getByText('1 accident report to follow up').waitFor();
    await captureScreen(page, 'incidents/dashboard');

    await pressButtons(page, '1 accident report to follow up');
    await captureQueryStates(page, 'incidents/record', apiRoutes.getIncident, () => pressButtons(page, /^Employee 1/));
});

test('moving a record', async ({ openApp, owner, employee, addMember }) => {
    await addMember('Employee 2');
    const { id, version } = await createIncident(owner, { userId: employee.user.id });
    const page = await openApp(owner);
    await pressButtons(page, '1 accident report to follow up', /^Employee 1/);
    await page.getByText('Wrong person?').waitFor();
    await captureScreen(page, 'incidents/record-movable');

    await pressButtons(page, 'Wrong person?', /^Employee 2/);
    await captureScreen(page, 'incidents/move');

    await owner.callApi(apiRoutes.moveIncident, { params: { id }, body: { version, userId: owner.user.id } });
    await pressExactButton(page, 'Move');
    await page.getByText('It leaves the reports of Owner').waitFor();
    await captureScreen(page, 'incidents/move-conflict');
});
