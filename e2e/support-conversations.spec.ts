import { apiRoutes } from '@nookwell/contract';
import { confirmDialog, dismissAlert, getTextbox, pressButtons, pressExactButton } from './support/controls.ts';
import {
    closeRequest,
    createReply,
    listSupportRequests,
    sendAuthorReply,
    sendReaderReply,
} from './support/conversations.ts';
import { expect, test } from './support/fixtures.ts';
import { dropNextResponse } from './support/network.ts';
import { createSupportRequest, fillUrgentRequest, QUEUED_REQUEST_TEXT } from './support/wellbeing.ts';

const REQUEST_ROW = /Employee 1.*Mental health/;

const listReplyTexts = async member => (await listSupportRequests(member))[0].replies.map(reply => reply.text);

test('a complaint that is written offline and excludes the owner reaches only the other administrator', async ({
    owner,
    employee,
    addMember,
    openApp,
}) => {
    const reader = await addMember('Reader', 'admin');
    const employeePage = await openApp(employee);
    await fillUrgentRequest(employeePage, 'The owner is bullying me.');
    await expect(employeePage.getByText('Goes only to Owner and Reader')).toBeVisible();
    await employeePage.context().setOffline(true);

    await pressButtons(employeePage, /^Who will read this/);
    await employeePage.getByRole('checkbox', { name: 'Owner' }).click();
    await pressButtons(employeePage, 'Done', 'Send request');
    await dismissAlert(employeePage);
    await employeePage.context().setOffline(false);
    await expect(employeePage.getByText('Only Reader can read this')).toBeVisible();

    const readerPage = await openApp(reader);
    await pressButtons(readerPage, REQUEST_ROW);
    await expect(readerPage.getByText('The owner is bullying me.')).toBeVisible();
    const ownerPage = await openApp(owner);
    await ownerPage.getByRole('tab', { name: 'Support', exact: true }).click();
    await expect(ownerPage.getByText('When someone asks you for support')).toBeVisible();
});

test('a reader replies, and the author answers offline', async ({ owner, employee, openApp }) => {
    await createSupportRequest(employee);
    const ownerPage = await openApp(owner);
    await pressButtons(ownerPage, REQUEST_ROW);
    await sendReaderReply(ownerPage, 'Can I call you at three?');
    await expect(ownerPage.getByText('Acknowledged by Owner')).toBeVisible();

    const employeePage = await openApp(employee);
    await pressButtons(employeePage, /^Your request.*New reply/);
    await expect(employeePage.getByText('Can I call you at three?')).toBeVisible();
    await employeePage.context().setOffline(true);
    await sendAuthorReply(employeePage, 'Yes, please.');
    await expect(employeePage.getByText(QUEUED_REQUEST_TEXT).last()).toBeVisible();
    await employeePage.context().setOffline(false);
    await expect.poll(() => listReplyTexts(employee)).toEqual(['Can I call you at three?', 'Yes, please.']);

    const secondOwnerPage = await openApp(owner);
    await pressButtons(secondOwnerPage, /New message, not answered yet/);
    await expect(secondOwnerPage.getByText('Yes, please.')).toBeVisible();
});

test("a reader's reply is stored once when its response is lost", async ({ owner, employee, openApp }) => {
    await createSupportRequest(employee);
    const page = await openApp(owner);
    await dropNextResponse(page, apiRoutes.createSupportReply);
    await pressButtons(page, REQUEST_ROW);

    await sendReaderReply(page, 'I will call.');

    await expect(page.getByText('Acknowledged by Owner')).toBeVisible();
    await expect(page.getByText('I will call.')).toHaveCount(1);
    expect(await listReplyTexts(employee)).toEqual(['I will call.']);
});

test('a reply that arrives after the closure becomes a new request to the same reader', async ({
    employee,
    addMember,
    openApp,
}) => {
    const reader = await addMember('Reader', 'admin');
    const request = await createSupportRequest(employee, { readerIds: [reader.user.id], isMailEnabled: false });
    const page = await openApp(employee);
    await pressButtons(page, /^Your request/);
    await page.context().setOffline(true);
    await sendAuthorReply(page, 'It happened again.');
    await closeRequest(reader, request);
    await page.context().setOffline(false);

    await pressButtons(page, 'Send as a new request');
    await expect(getTextbox(page, 'Tell us more (optional)')).toHaveValue('It happened again.');
    await pressButtons(page, 'Send request');
    await dismissAlert(page);

    expect((await listSupportRequests(employee))[0]).toMatchObject({
        message: 'It happened again.',
        readerIds: [reader.user.id],
        isMailEnabled: false,
    });
    await expect(page.getByRole('button', { name: 'Send as a new request' })).toHaveCount(0);
});

test('a closure stays on Home until it is seen, on every phone', async ({ owner, employee, openApp }) => {
    const request = await createSupportRequest(employee);
    await createReply(owner, request, 'Take care.');
    await closeRequest(owner, request);
    const page = await openApp(employee);

    await pressButtons(page, /^Your request.*Closed/);
    await expect(page.getByRole('listitem').filter({ hasText: 'Closed' })).toContainText('Owner');
    await pressExactButton(page, 'Back');

    await expect(page.getByRole('button', { name: 'Earlier requests' })).toBeVisible();
    await expect((await openApp(employee)).getByRole('button', { name: 'Earlier requests' })).toBeVisible();
});

test('the author chooses again when the only reader is removed', async ({ owner, employee, addMember, openApp }) => {
    const [reader, nextReader] = [await addMember('Reader', 'admin'), await addMember('Colleague', 'admin')];
    await createSupportRequest(employee, { readerIds: [reader.user.id] });
    await owner.callApi(apiRoutes.removePerson, { params: { id: reader.user.id } });
    const page = await openApp(employee);

    await pressButtons(page, /^Your request.*Nobody can read it/, 'Choose again');
    await page.getByRole('checkbox', { name: 'Colleague' }).click();
    await pressButtons(page, 'Send request');

    await expect(page.getByText('Only Colleague can read this')).toBeVisible();
    expect([(await listSupportRequests(nextReader)).length, (await listSupportRequests(owner)).length]).toEqual([1, 0]);
});

test("a complaint outlives the owner's deletion of its author until its reader closes it", async ({
    owner,
    employee,
    addMember,
    openApp,
}) => {
    const reader = await addMember('Reader', 'admin');
    await createSupportRequest(employee, { readerIds: [reader.user.id] });
    await owner.callApi(apiRoutes.removePerson, { params: { id: employee.user.id } });
    await owner.callApi(apiRoutes.deletePersonData, { params: { id: employee.user.id } });
    const page = await openApp(reader);

    await pressButtons(page, REQUEST_ROW, 'Close request');
    await confirmDialog(page, 'Close request');

    await expect(page.getByText('Request closed and deleted')).toBeVisible();
    expect(await listSupportRequests(reader)).toEqual([]);
});
