import { apiRoutes, getLinkPageUrl } from '@nookwell/contract';
import { createOrganisation, signIn } from '../../dev/server/api-client.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { test } from '../support/fixtures.ts';
import { failRoute, suspendRoute } from '../support/network.ts';
import { enterSignInCode, requestSignInCode } from '../support/sign-in.ts';

test('sign in and code entry', async ({ openApp, createEmail }) => {
    const page = await openApp();
    await captureScreen(page, 'auth/sign-in');
    await captureScreen(page, 'auth/sign-in-short', { height: 568 });

    await requestSignInCode(page, 'employee1');
    await page.getByRole('alert').waitFor();
    await captureScreen(page, 'auth/sign-in-invalid');

    await requestSignInCode(page, createEmail('employee1'));
    const codeField = page.getByRole('textbox', { name: '6-digit code' });
    await codeField.fill('012');
    await captureScreen(page, 'auth/code-entry');

    await failRoute(page, apiRoutes.verifyCode, 400, 'invalid_code');
    await codeField.fill('012345');
    await page.getByRole('alert').waitFor();
    await captureScreen(page, 'auth/code-entry-wrong');

    await failRoute(page, apiRoutes.verifyCode, 400, 'code_expired');
    await codeField.fill('012345');
    await page.getByText('This code no longer works').waitFor();
    await captureScreen(page, 'auth/code-entry-expired');
});

test('sign in while the request is pending', async ({ openApp, createEmail }) => {
    const page = await openApp();
    await suspendRoute(page, apiRoutes.requestCode);
    await requestSignInCode(page, createEmail('employee1'));
    await captureScreen(page, 'auth/sign-in-pending');
});

test('sign in offline after a removal', async ({ openApp, owner, employee }) => {
    await owner.callApi(apiRoutes.removePerson, { params: { id: employee.user.id } });
    const page = await openApp(employee);
    await page.getByRole('alert').waitFor();
    await captureScreen(page, 'auth/sign-in-removed-short', { height: 568 });
    await page.context().setOffline(true);
    await requestSignInCode(page, employee.email);
    await page.getByText("We couldn't reach Nookwell").waitFor();
    await captureScreen(page, 'auth/sign-in-removed-offline');
});

test('invite entry', async ({ openApp, server, createEmail }) => {
    const email = createEmail('employee1');
    const page = await openApp();
    await page.getByRole('button', { name: 'I have an invite code' }).click();
    await captureScreen(page, 'auth/invite-entry');

    await page.getByRole('textbox', { name: 'Invite code' }).fill('ABCD2345');
    await page.getByRole('textbox', { name: 'Your name' }).fill('Employee 1');
    await requestSignInCode(page, email);
    await enterSignInCode(page, server, email);
    await page.getByText('Invite no longer valid').waitFor();
    await captureScreen(page, 'auth/invite-rejected');

    await failRoute(page, apiRoutes.verifyCode, 409, 'already_member');
    await page.getByRole('textbox', { name: '6-digit code' }).fill('');
    await enterSignInCode(page, server, email);
    await page.getByText('belongs to another organisation').waitFor();
    await captureScreen(page, 'auth/invite-other-organisation');
});

test('choose, join and create', async ({ openApp, server, owner, createEmail }) => {
    const email = createEmail('employee1');
    await owner.callApi(apiRoutes.createInvite, { body: { email, role: 'employee' } });
    const page = await openApp(await signIn(server, email));
    await page.getByRole('button', { name: 'Example Ltd' }).waitFor();
    await captureScreen(page, 'auth/choose-organisation');

    await page.getByRole('button', { name: 'Create an organisation' }).click();
    await captureScreen(page, 'auth/create-organisation');
    await page.getByRole('button', { name: 'Back' }).click();

    await page.getByRole('button', { name: 'Example Ltd' }).click();
    await page.getByRole('textbox', { name: 'Your name' }).fill('Employee 1');
    await captureScreen(page, 'auth/join');

    await page.getByRole('button', { name: 'Join', exact: true }).click();
    await page.getByText('Owner', { exact: true }).waitFor();
    await captureScreen(page, 'privacy/who-sees-what-introduction');
});

test('creation forbidden', async ({ openApp, server, createEmail }) => {
    const page = await openApp(await signIn(server, createEmail('owner')));
    await failRoute(page, apiRoutes.createOrganisation, 403, 'organisation_creation_forbidden');
    await page.getByRole('button', { name: 'Create an organisation' }).click();
    await page.getByRole('textbox', { name: 'Organisation name' }).fill('Example Ltd');
    await page.getByRole('textbox', { name: 'Your name' }).fill('Owner');
    await page.getByRole('button', { name: 'Create organisation' }).click();
    await page.getByRole('heading', { name: 'Ask for an invite' }).waitFor();
    await captureScreen(page, 'auth/invite-required');
});

test("a member's invite link", async ({ openApp, server, employee, createEmail }) => {
    const otherOwner = await createOrganisation(server, createEmail('owner2'), 'Owner 2');
    const body = { email: employee.email, role: 'employee' };
    const invite = await otherOwner.callApi(apiRoutes.createInvite, { body });
    const page = await openApp(employee);
    await page.goto(`/join/${invite.code}`);
    await page.getByText('To move').waitFor();
    await captureScreen(page, 'auth/member-invite');

    await page.goto('/join/ABCD2345');
    await page.getByText("You're already in").waitFor();
    await captureScreen(page, 'auth/member-invite-used');
});

test('link page', async ({ page, server }) => {
    const variants = [
        { name: 'invite', language: 'en', appPath: 'join/ABCD2345', colorScheme: 'light', width: 390 },
        { name: 'invite-dark', language: 'de', appPath: 'join/ABCD2345', colorScheme: 'dark', width: 320 },
        {
            name: 'support',
            language: 'es',
            appPath: `support/${crypto.randomUUID()}`,
            colorScheme: 'light',
            width: 390,
        },
    ];
    for (const { name, language, appPath, colorScheme, width } of variants) {
        await page.setViewportSize({ width, height: 844 });
        await page.emulateMedia({ colorScheme });
        await page.goto(getLinkPageUrl(server.url, language, appPath));
        await page.screenshot({ path: `${import.meta.dirname}/../../screenshots/auth/link-page-${name}.png` });
    }
});
