import { apiRoutes } from '@nookwell/contract';
import { createOrganisation, signIn } from '../dev/server/api-client.ts';
import { expect, test, waitForApp } from './support/fixtures.ts';
import { dropNextResponse } from './support/network.ts';
import { enterSignInCode, requestSignInCode, signInThroughScreens } from './support/sign-in.ts';

test('an invite link fills in the invite code', async ({ openApp, owner, createEmail }) => {
    const email = createEmail('employee1');
    const invite = await owner.callApi(apiRoutes.createInvite, { body: { email, role: 'employee' } });
    const page = await openApp();

    await page.goto(`/join/${invite.code}`);

    await expect(page.getByRole('textbox', { name: 'Invite code' })).toHaveValue(invite.code);
});

test('a person who joins by an invite link sees "Who sees what" once', async ({
    openApp,
    server,
    owner,
    createEmail,
}) => {
    const email = createEmail('employee1');
    const invite = await owner.callApi(apiRoutes.createInvite, { body: { email, role: 'employee' } });
    const page = await openApp();
    await page.goto(`/join/${invite.code}`);
    await page.getByRole('textbox', { name: 'Your name' }).fill('Employee 1');
    await signInThroughScreens(page, server, email);

    await expect(page.getByText('Owner', { exact: true })).toBeVisible();
    await page.getByRole('button', { name: 'Got it' }).click();
    await page.reload();
    await waitForApp(page);

    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Got it' })).toBeHidden();
});

test('a person who signs in joins through their pending invite', async ({ openApp, server, owner, createEmail }) => {
    const email = createEmail('employee1');
    await owner.callApi(apiRoutes.createInvite, { body: { email, role: 'employee' } });
    const page = await openApp();

    await signInThroughScreens(page, server, email);
    await page.getByRole('button', { name: 'Example Ltd' }).click();
    await page.getByRole('textbox', { name: 'Your name' }).fill('Employee 1');
    await page.getByRole('button', { name: 'Join', exact: true }).click();

    await expect(page.getByRole('heading', { name: 'Who sees what' })).toBeVisible();
});

test('a rejected invite leaves the sign-in code usable', async ({ openApp, server, createEmail }) => {
    const page = await openApp();
    await page.getByRole('button', { name: 'I have an invite code' }).click();
    await page.getByRole('textbox', { name: 'Invite code' }).fill('ABCD2345');
    await page.getByRole('textbox', { name: 'Your name' }).fill('Employee 1');
    await signInThroughScreens(page, server, createEmail('employee1'));

    await expect(page.getByText('Invite no longer valid')).toBeVisible();
    await page.getByRole('button', { name: 'Sign in without the invite' }).click();
    await expect(page.getByRole('heading', { name: 'Welcome to Nookwell' })).toBeVisible();
});

test('a resent code signs the person in', async ({ openApp, server, employee }) => {
    const page = await openApp(undefined, { beforeLoad: page => page.clock.install() });
    await requestSignInCode(page, employee.email);
    await expect(page.getByRole('button', { name: /Send a new code in/ })).toBeDisabled();

    await page.clock.fastForward(31_000);
    await page.getByRole('button', { name: 'Send a new code', exact: true }).click();
    await expect(page.getByText('A new code is on its way')).toBeVisible();
    await enterSignInCode(page, server, employee.email);

    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the sixth code request says how long to wait', async ({ openApp, owner, createEmail }) => {
    const email = createEmail('employee1');
    for (let requestIndex = 0; requestIndex < 5; requestIndex += 1) {
        await owner.callApi(apiRoutes.requestCode, { body: { email } });
    }
    const page = await openApp();

    await requestSignInCode(page, email);

    await expect(page.getByRole('alert')).toContainText(/Too many attempts\. Try again in (a|\d+) minute/);
});

test('a lost response to a code with an invite ends signed in', async ({ openApp, server, owner, createEmail }) => {
    const email = createEmail('employee1');
    const invite = await owner.callApi(apiRoutes.createInvite, { body: { email, role: 'employee' } });
    const page = await openApp();
    await page.goto(`/join/${invite.code}`);
    await page.getByRole('textbox', { name: 'Your name' }).fill('Employee 1');
    await dropNextResponse(page, apiRoutes.verifyCode);

    await signInThroughScreens(page, server, email);

    await expect(page.getByRole('heading', { name: 'Who sees what' })).toBeVisible();
});

test('a lost response to Join ends signed in', async ({ openApp, server, owner, createEmail }) => {
    const email = createEmail('employee1');
    await owner.callApi(apiRoutes.createInvite, { body: { email, role: 'employee' } });
    const page = await openApp(await signIn(server, email));
    await page.getByRole('button', { name: 'Example Ltd' }).click();
    await page.getByRole('textbox', { name: 'Your name' }).fill('Employee 1');
    await dropNextResponse(page, apiRoutes.acceptInvite);

    await page.getByRole('button', { name: 'Join', exact: true }).click();

    await expect(page.getByRole('heading', { name: 'Who sees what' })).toBeVisible();
});

test('a lost response to Create organisation ends signed in', async ({ openApp, server, createEmail }) => {
    const page = await openApp(await signIn(server, createEmail('owner')));
    await page.getByRole('button', { name: 'Create an organisation' }).click();
    await page.getByRole('textbox', { name: 'Organisation name' }).fill('Example Ltd');
    await page.getByRole('textbox', { name: 'Your name' }).fill('Owner');
    await dropNextResponse(page, apiRoutes.createOrganisation);

    await page.getByRole('button', { name: 'Create organisation' }).click();

    await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

test("a member's link to another organisation says what to do", async ({ openApp, server, employee, createEmail }) => {
    const otherOwner = await createOrganisation(server, createEmail('owner2'), 'Owner 2');
    const body = { email: employee.email, role: 'employee' };
    const invite = await otherOwner.callApi(apiRoutes.createInvite, { body });
    const page = await openApp(employee);

    await page.goto(`/join/${invite.code}`);

    await expect(page.getByText('an e-mail address can be in only one organisation')).toBeVisible();
});
