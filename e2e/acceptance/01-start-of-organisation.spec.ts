import { expect, test } from '../support/fixtures.ts';
import { signInThroughScreens } from '../support/sign-in.ts';

test('the creator of an organisation lands on an empty dashboard as its owner', async ({
    openApp,
    server,
    createEmail,
}) => {
    const page = await openApp();
    await signInThroughScreens(page, server, createEmail('owner'));
    await page.getByRole('button', { name: 'Create an organisation' }).click();
    await page.getByRole('textbox', { name: 'Organisation name' }).fill('Example Ltd');
    await page.getByRole('textbox', { name: 'Your name' }).fill('Founder');
    await page.getByRole('button', { name: 'Create organisation' }).click();

    await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
    await expect(page.getByText('No open requests')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Checked in today\W+0%/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Assessment current\W+0%/ })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Open red items 0' })).toBeVisible();

    await page.getByRole('button', { name: 'Settings' }).click();
    await expect(page.getByText('Owner · Example Ltd')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();

    await page.getByRole('tab', { name: 'Support' }).click();
    await expect(page.getByRole('heading', { name: 'No open requests' })).toBeVisible();

    await page.getByRole('tab', { name: 'Manage' }).click();
    await page.getByRole('button', { name: /^Questions/ }).click();
    await expect(page.getByRole('heading', { name: 'No questions yet' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Use the starter set' })).toBeVisible();
});
