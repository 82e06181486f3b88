import { apiRoutes } from '@nookwell/contract';
import { captureScreen } from '../support/capture-screen.ts';
import { confirmDialog, getTextbox, pressButtons, pressExactButton } from '../support/controls.ts';
import { closeRequest, createReply, sendAuthorReply, sendReaderReply } from '../support/conversations.ts';
import { test } from '../support/fixtures.ts';
import { createSupportRequest, fillUrgentRequest } from '../support/wellbeing.ts';

async function createConversation(employee, reader) {
    const request = await createSupportRequest(employee, {
        message: 'My manager shouts at me in meetings, and I dread every morning.',
        readerIds: [reader.user.id],
        callbackPhone: '07700 900123',
        isMailEnabled: false,
        countryCode: 'GB',
    });
    await createReply(
        reader,
        request,
        "Thank you for telling me. I'm sorry this is happening. Can I call you at three?"
    );
    await createReply(employee, request, 'Yes, please. After three is best.');
    return request;
}

test('choosing readers', async ({ employee, addMember, openApp }) => {
    await addMember('Administrator', 'admin');
    const page = await openApp(employee);
    await fillUrgentRequest(page);
    await pressButtons(page, /^Who will read this/);
    await page.getByRole('checkbox', { name: 'Owner' }).click();
    await page.getByRole('checkbox', { name: 'Administrator' }).click();
    await captureScreen(page, 'support/readers-chosen');
    await pressButtons(page, 'Done');
    await captureScreen(page, 'support/form-chosen-readers', { height: 1200 });
});

test("the author's conversation", async ({ employee, addMember, openApp }) => {
    const reader = await addMember('Administrator', 'admin');
    const request = await createConversation(employee, reader);
    const page = await openApp(employee);
    await page.getByText('New reply').waitFor();
    await captureScreen(page, 'support/home-new-reply');

    await pressButtons(page, /^Your request/, 'Write a message');
    await captureScreen(page, 'support/author-reply-sheet');
    await pressExactButton(page.getByRole('dialog'), 'Close');

    await page.context().setOffline(true);
    await sendAuthorReply(page, 'It happened again today.');
    await captureScreen(page, 'support/conversation-queued', { height: 1300 });

    await closeRequest(reader, request);
    await page.context().setOffline(false);
    await page.getByRole('button', { name: 'Send as a new request' }).waitFor();
    await page.getByRole('button', { name: 'Send a follow-up' }).waitFor();
    await captureScreen(page, 'support/conversation-closed', { height: 1400 });
});

test('a request without a reader', async ({ owner, employee, addMember, openApp }) => {
    const reader = await addMember('Administrator', 'admin');
    await addMember('First aider', 'admin');
    await createSupportRequest(employee, { readerIds: [reader.user.id] });
    await owner.callApi(apiRoutes.removePerson, { params: { id: reader.user.id } });
    const page = await openApp(employee);
    await page.getByText('Nobody can read it').waitFor();
    await captureScreen(page, 'support/home-no-reader');
    await pressButtons(page, /^Your request/);
    await captureScreen(page, 'support/tracking-no-reader');
    await pressButtons(page, 'Choose again');
    await captureScreen(page, 'support/choose-again');
});

test("the reader's conversation", async ({ employee, addMember, openApp }) => {
    const reader = await addMember('Administrator', 'admin');
    const request = await createConversation(employee, reader);
    await reader.callApi(apiRoutes.updateSupportRequest, {
        params: { id: request.id },
        body: { adminNote: 'Calling at three.' },
    });
    const page = await openApp(reader);
    await page.getByText('New message, not answered yet').waitFor();
    await captureScreen(page, 'support/dashboard-new-message');

    await pressButtons(page, /New message, not answered yet/);
    await page.getByText('Calling at three.').waitFor();
    await captureScreen(page, 'support/reader-conversation', { height: 2200 });

    await pressButtons(page, /^Reply to/);
    await getTextbox(page, 'Your message').waitFor();
    await captureScreen(page, 'support/reader-reply-sheet');
    await pressExactButton(page.getByRole('dialog'), 'Close');

    await page.context().setOffline(true);
    await sendReaderReply(page, 'I will ring at half past three.');
    await closeRequest(reader, request);
    await page.context().setOffline(false);
    await page.getByRole('button', { name: 'Save as a private note' }).waitFor();
    await captureScreen(page, 'support/reader-reply-rejected', { height: 1500 });
});

test('a message that arrives before the closure', async ({ owner, employee, openApp }) => {
    const request = await createSupportRequest(employee);
    const page = await openApp(owner);
    await pressButtons(page, /Employee 1.*Mental health/, 'Close request');
    await createReply(employee, request, 'It is getting worse.');
    await confirmDialog(page, 'Close request');
    await page.getByText('It is getting worse.').waitFor();
    await captureScreen(page, 'support/reader-unseen-message');
});

test("a reply that is unsent at its author's removal", async ({ owner, employee, openApp }) => {
    await createSupportRequest(employee);
    const page = await openApp(employee);
    await pressButtons(page, /^Your request/);
    await page.context().setOffline(true);
    await sendAuthorReply(page, 'It happened again today.');
    await owner.callApi(apiRoutes.removePerson, { params: { id: employee.user.id } });
    await page.context().setOffline(false);
    await page.getByText("Your message wasn't sent").waitFor();
    await captureScreen(page, 'support/reply-erased');
});

test("a request that outlives its author's data", async ({ owner, employee, addMember, openApp }) => {
    const reader = await addMember('Administrator', 'admin');
    await createSupportRequest(employee, { readerIds: [reader.user.id] });
    await owner.callApi(apiRoutes.removePerson, { params: { id: employee.user.id } });
    await owner.callApi(apiRoutes.deletePersonData, { params: { id: employee.user.id } });
    const page = await openApp(reader);
    await pressButtons(page, /Employee 1.*Mental health/);
    await page.getByText(/Their other data has been deleted/).waitFor();
    await captureScreen(page, 'support/reader-erasure-pending');
});
