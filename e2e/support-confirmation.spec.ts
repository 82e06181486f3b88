import { openTab, pressButtons } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { fillUrgentRequest } from './support/wellbeing.ts';

test('confirms as sent when a second administrator joined while the form was open', async ({
    openApp,
    owner,
    addMember,
}) => {
    const page = await openApp(owner);
    await openTab(page, 'My home');
    await fillUrgentRequest(page);
    await page.getByText('Nobody else will receive this').waitFor();

    await addMember('Administrator', 'admin');
    await pressButtons(page, 'Send request');

    await expect(page.getByRole('alertdialog')).toContainText('Your administrators may not see it straight away');
});
