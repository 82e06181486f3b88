import { openManageEntry } from '../support/administration.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { getTextbox, pressButtons } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';
import { enterSignInCode } from '../support/sign-in.ts';

test('change of address', async ({ owner, employee, server, openApp }) => {
    const page = await openApp(employee);
    await pressButtons(page, 'Settings', 'Change your e-mail');
    await getTextbox(page, 'New e-mail address').fill(owner.user.email);
    await captureScreen(page, 'account-changes/email');

    await pressButtons(page, 'Send me a code');
    await getTextbox(page, '6-digit code').fill('000000');
    await page.getByText(/That code didn't work/).waitFor();
    await captureScreen(page, 'account-changes/email-code');

    await enterSignInCode(page, server, owner.user.email);
    await page.getByText('That address is in use').waitFor();
    await captureScreen(page, 'account-changes/email-in-use');
});

test('transfer of ownership', async ({ owner, addMember, openApp }) => {
    await Promise.all([addMember('Administrator 1', 'admin'), addMember('Administrator 2', 'admin')]);
    const page = await openApp(owner);
    await openManageEntry(page, 'Organisation');
    await pressButtons(page, 'Transfer ownership');
    await page.getByText('Administrator 2').waitFor();
    await captureScreen(page, 'account-changes/transfer');

    await page.getByRole('searchbox').fill('zzz');
    await page.getByText('Nobody matches').waitFor();
    await captureScreen(page, 'account-changes/transfer-no-match');
});
