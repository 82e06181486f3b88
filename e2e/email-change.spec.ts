import { apiRoutes } from '@nookwell/contract';
import { getTextbox, pressButtons } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { dropNextResponse } from './support/network.ts';
import { enterSignInCode, signInThroughScreens } from './support/sign-in.ts';
import { createCheckIn } from './support/wellbeing.ts';

test.describe('a change of address', () => {
    async function requestCode(page, email) {
        await pressButtons(page, 'Settings', 'Change your e-mail');
        await getTextbox(page, 'New e-mail address').fill(email);
        await pressButtons(page, 'Send me a code');
    }

    test('keeps the records for a sign-in with the new one', async ({ openApp, employee, server, createEmail }) => {
        await createCheckIn(employee);
        const email = createEmail('renamed');
        const page = await openApp(employee);

        await requestCode(page, ` ${email.toUpperCase()} `);
        await enterSignInCode(page, server, email);
        await expect(page.getByText('Your e-mail address has been changed')).toBeVisible();
        await expect(page.getByText(/renamed.@/)).toBeVisible();

        const secondPhone = await openApp();
        await signInThroughScreens(secondPhone, server, email);
        await expect(secondPhone.getByText(/^You checked in at/)).toBeVisible();
        await expect
            .poll(() => server.mailer.getMailsTo(employee.user.email).at(-1).subject)
            .toBe('Your Nookwell address has changed');
    });

    test('succeeds when its response is lost', async ({ openApp, employee, server, createEmail }) => {
        const email = createEmail('renamed');
        const page = await openApp(employee);
        await dropNextResponse(page, apiRoutes.changeEmail);

        await requestCode(page, email);
        await enterSignInCode(page, server, email);

        await expect(page.getByText('Your e-mail address has been changed')).toBeVisible();
    });

    test('sends one code for a double tap', async ({ openApp, employee, server, createEmail }) => {
        const email = createEmail('renamed');
        const page = await openApp(employee);
        await pressButtons(page, 'Settings', 'Change your e-mail');
        await getTextbox(page, 'New e-mail address').fill(email);

        await page.getByRole('button', { name: 'Send me a code' }).dblclick();

        await expect(getTextbox(page, '6-digit code')).toBeVisible();
        expect(server.mailer.getMailsTo(email)).toHaveLength(1);
    });

    test('is recognised when another phone has made it', async ({ openApp, employee, server, createEmail }) => {
        const email = createEmail('renamed');
        const page = await openApp(employee);
        await pressButtons(page, 'Settings');
        await employee.callApi(apiRoutes.requestEmailChange, { body: { email } });
        const code = server.mailer.getLatestSignInCode(email);
        await employee.callApi(apiRoutes.changeEmail, { body: { email, code } });

        await pressButtons(page, 'Change your e-mail');

        await expect(page.getByText(/You sign in with\s+renamed/)).toBeVisible();
    });

    test("is refused for another member's", async ({ openApp, owner, employee, server }) => {
        const page = await openApp(employee);

        await requestCode(page, owner.user.email);
        await enterSignInCode(page, server, owner.user.email);

        await expect(page.getByText('That address is in use')).toBeVisible();
    });

    test('is not requested for the current one', async ({ openApp, employee }) => {
        const page = await openApp(employee);
        await requestCode(page, employee.user.email);
        await expect(page.getByText("That's the address you already use.")).toBeVisible();
    });
});
