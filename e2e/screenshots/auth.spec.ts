import { apiRoutes } from '@nookwell/contract';
import { signIn } from '../../dev/server/api-client.ts';
import { captureScreen } from '../support/capture-screen.ts';
import { test } from '../support/fixtures.ts';
import { failRoute, suspendRoute } from '../support/network.ts';
import { enterSignInCode, requestSignInCode } from '../support/sign-in.ts';

test('sign in and code entry', async ({ openApp, createEmail }) => {
    const page = await openApp();
    await captureScreen(page, 'auth/sign-in');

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
