import { apiRoutes } from '@nookwell/contract';
import { openManageEntry } from '../support/administration.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { dismissAlert, getTextbox, pressButtons } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRoute } from '../support/network.ts';
import { sendUrgentRequest } from '../support/wellbeing.ts';

const CONTACTS = [
    { id: 'a', name: 'People team', phone: '020 7946 0000', hours: 'Monday to Friday, 09:00 to 17:00' },
    { id: 'b', name: 'Employee assistance programme', phone: '0808 157 0000', countryCode: 'GB' },
];

function saveContacts(owner, supportContacts, version = 1) {
    const settings = { name: 'Example Ltd', assessmentValidityDays: 365, supportResponseHours: 'Weekdays' };
    return owner.callApi(apiRoutes.updateOrganisation, { body: { ...settings, supportContacts, version } });
}

test("crisis lines with the employer's contacts", async ({ owner, employee, openApp }) => {
    await saveContacts(owner, CONTACTS);
    const page = await openApp(employee);
    await pressButtons(page, /^I need support/);
    await captureScreen(page, 'crisis/form-contacts', { height: 1150 });

    await pressButtons(page, 'Talk to someone now');
    await captureScreen(page, 'crisis/lines', { height: 950 });
});

test('choosing a country while signed out', async ({ openApp }) => {
    const page = await openApp(undefined, { timezoneId: 'UTC', locale: 'en' });
    await pressButtons(page, 'Need to talk to someone now?');
    await captureScreen(page, 'crisis/country-unknown');

    await pressButtons(page, 'Choose your country');
    const searchField = page.getByLabel('Search countries');
    await searchField.fill('xyz');
    await captureScreen(page, 'crisis/country-no-match');
    await searchField.fill('bel');
    await captureScreen(page, 'crisis/country-search');

    await page.getByRole('radio', { name: 'Belgium' }).click();
    await captureScreen(page, 'crisis/two-lines');
});

test('a country without a general number or a crisis line', async ({ employee, openApp }) => {
    const page = await openApp(employee, { timezoneId: 'Asia/Tokyo' });
    await pressButtons(page, /^I need support/);
    await captureScreen(page, 'crisis/form-separate-numbers');

    await pressButtons(page, 'Talk to someone now');
    await captureScreen(page, 'crisis/directory');
    await pressButtons(page, /Change country/);
    await captureScreen(page, 'crisis/country-suggestions');
});

test('contact editor', async ({ owner, openApp }) => {
    await saveContacts(owner, CONTACTS);
    const page = await openApp(owner);
    await openManageEntry(page, 'Organisation');
    await getTextbox(page, 'Name or team').first().waitFor();
    await captureScreen(page, 'crisis/contact-editor', { height: 1750 });

    await pressButtons(page, /^Shown in United Kingdom/);
    await captureScreen(page, 'crisis/contact-country');
    await page.getByRole('radio', { name: 'All countries' }).click();

    await saveContacts(owner, CONTACTS.slice(0, 1), 2);
    await pressButtons(page, 'Save');
    await page.getByRole('radio').first().waitFor();
    await captureScreen(page, 'crisis/contact-conflict');
});

test('unsent notification', async ({ employee, openApp }) => {
    const page = await openApp(undefined, { beforeLoad: page => page.clock.install() });
    await page.evaluate(() => window.nookwellPreview.setNotificationPermission('undetermined'));
    await page.evaluate(token => window.nookwellPreview.startSession(token), employee.token);
    await failRoute(page, apiRoutes.createSupportRequest);
    await sendUrgentRequest(page);
    await dismissAlert(page);
    await expect(page.getByText('Get a reminder if this stays unsent')).toBeVisible();
    await captureScreen(page, 'crisis/unsent-permission');

    await pressButtons(page, 'Allow');
    await page.clock.fastForward('05:01');
    await page.getByRole('region', { name: 'Notification' }).getByText('Something has not been sent').click();
    await captureScreen(page, 'crisis/unsent-outbox');
});
