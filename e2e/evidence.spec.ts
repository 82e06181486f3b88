import { readFile } from 'node:fs/promises';
import { extractText } from 'unpdf';
import { selectInviteFile, openManageEntry, openPerson } from './support/administration.ts';
import { createSmokeAlarmQuestion } from './support/assessment.ts';
import { getTextbox, openTab, pressButtons, pressExactButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { signInThroughScreens } from './support/sign-in.ts';

const ACTION_NOTE = 'Please send me an alarm.';
const COMPLETION_NOTE = 'Two alarms were posted.';
const SIGN_OFF_COMMENT = 'Thank you for raising this.';

test('goes from a CSV of invites, through an assessment, an action and its sign-off, to a PDF', async ({
    openApp,
    server,
    owner,
    createEmail,
}) => {
    const email = createEmail('Employee 1');
    await createSmokeAlarmQuestion(owner);
    const ownerPage = await openApp(owner);

    await test.step('the owner imports a CSV file', async () => {
        await pressButtons(ownerPage, 'Invite your team', 'Invite many at once');
        await selectInviteFile(ownerPage, Buffer.from(`\uFEFFName;E-mail;Role\r\nEmployee 1;${email};employee\r\n`));
        await pressButtons(ownerPage, 'No team column', 'Send 1 invite');
        await expect(ownerPage.getByText('1 person invited')).toBeVisible();
        await pressButtons(ownerPage, 'See the invites');
    });

    await test.step('the employee joins, submits the assessment and asks for help', async () => {
        const page = await openApp();
        await signInThroughScreens(page, server, email);
        await pressButtons(page, 'Join as an employee');
        await getTextbox(page, 'Your name').fill('Employee 1');
        await pressExactButton(page, 'Join');
        await pressButtons(page, 'Got it', /^Start assessment/);
        await page.getByRole('radio', { name: 'There is none' }).click();
        await pressButtons(page, 'Review', 'Submit', 'I need help with this');
        await page.getByRole('radio', { name: 'Equipment' }).click();
        await getTextbox(page, 'Add details (optional)').fill(ACTION_NOTE);
        const actionResponse = page.waitForResponse(
            response => response.url().endsWith('/action') && response.status() === 201
        );
        await pressButtons(page, 'Ask for help');
        await actionResponse;
    });

    await test.step('the owner completes the action', async () => {
        await openManageEntry(ownerPage, 'Actions');
        await pressButtons(ownerPage, 'No working smoke alarm');
        await ownerPage.getByRole('switch', { name: 'Completed' }).click();
        await getTextbox(ownerPage, 'What was done? (optional)').fill(COMPLETION_NOTE);
        await pressExactButton(ownerPage, 'Save');
        await expect(ownerPage.getByText('No open actions')).toBeVisible();
        await pressExactButton(ownerPage, 'Back');
    });

    await test.step('the owner signs the assessment off', async () => {
        await openTab(ownerPage, 'People');
        await ownerPage.getByRole('radio', { name: 'All' }).click();
        await openPerson(ownerPage, 'Employee 1');
        await pressButtons(ownerPage, '1 red');
        await pressExactButton(ownerPage, 'Sign off');
        await pressButtons(ownerPage, 'Sign off anyway');
        await getTextbox(ownerPage, 'Comment (optional)').fill(SIGN_OFF_COMMENT);
        await pressExactButton(ownerPage.getByRole('dialog'), 'Sign off');
        await expect(ownerPage.getByText('Assessment signed off')).toBeVisible();
    });

    const download = ownerPage.waitForEvent('download');
    await pressButtons(ownerPage, 'Share as PDF');
    const bytes = await readFile(await (await download).path());
    const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });

    for (const expectedText of [
        'Employee 1',
        'Do you have a working smoke alarm?',
        'There is none',
        'No working smoke alarm',
        ACTION_NOTE,
        COMPLETION_NOTE,
        SIGN_OFF_COMMENT,
    ]) {
        expect(text).toContain(expectedText);
    }
});
