import { getMailCode } from '../dev/server/fake-mailer.ts';
import { TEMPLATE_QUESTIONS } from '../server/src/modules/content/starter-set/template-questions.ts';
import { chooseOption, getRiskCard } from './support/assessment.ts';
import { getTextbox, openTab, pressButtons, pressExactButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { signInThroughScreens } from './support/sign-in.ts';

const RED_RISK_TITLE = 'No working smoke alarm';
const AMBER_RISK_TITLE = 'No escape plan';
const GUIDE_TITLE = 'Be ready for a fire or an accident';

/** Returns the option whose riskTitle is `RED_RISK_TITLE` or `AMBER_RISK_TITLE`, or else the green one. */
function findOption({ options }) {
    return (
        options.find(({ riskTitle }) => riskTitle === RED_RISK_TITLE || riskTitle === AMBER_RISK_TITLE) ??
        options.find(({ riskColour }) => riskColour === 'green')
    );
}

test('goes from a new organisation to a resolved risk, through the screens alone', async ({
    openApp,
    server,
    createEmail,
}) => {
    const employeeEmail = createEmail('Employee 1');
    const ownerPage = await openApp();
    const page = await openApp();

    await test.step('the owner creates an organisation', async () => {
        await signInThroughScreens(ownerPage, server, createEmail('Owner'));
        await pressButtons(ownerPage, 'Create an organisation');
        await getTextbox(ownerPage, 'Organisation name').fill('Example Ltd');
        await getTextbox(ownerPage, 'Your name').fill('Owner');
        await pressExactButton(ownerPage, 'Create organisation');
        await expect(ownerPage.getByRole('heading', { name: 'Set up Example Ltd' })).toBeVisible();
    });

    await test.step('the owner imports the starter set', async () => {
        await pressExactButton(ownerPage, 'Use the starter set');
        await expect(ownerPage.getByText('1 of 5 done')).toBeVisible();
    });

    await test.step('the owner invites an employee', async () => {
        await pressExactButton(ownerPage, 'Invite people');
        await getTextbox(ownerPage, 'E-mail address').fill(employeeEmail);
        await pressExactButton(ownerPage, 'Send invite');
        await pressExactButton(ownerPage, 'Done');
        await expect(ownerPage.getByText('2 of 5 done')).toBeVisible();
    });

    await test.step('the employee joins with the code from the e-mail', async () => {
        await expect.poll(() => server.mailer.getMailsTo(employeeEmail)).toHaveLength(1);
        const [inviteMail] = server.mailer.getMailsTo(employeeEmail);
        await pressExactButton(page, 'I have an invite code');
        await getTextbox(page, 'Invite code').fill(getMailCode(inviteMail));
        await getTextbox(page, 'Your name').fill('Employee 1');
        await signInThroughScreens(page, server, employeeEmail);
        await pressExactButton(page, 'Got it');
        await expect(page.getByRole('button', { name: /^Your workplace/ })).toContainText('Assessment due');
    });

    await test.step('the employee answers the assessment', async () => {
        await pressButtons(page, /^Start assessment/);
        for (const question of TEMPLATE_QUESTIONS) {
            await chooseOption(
                page
                    .getByRole('radiogroup', { name: question.text })
                    .getByRole('radio', { name: findOption(question).label, exact: true })
            );
        }
        await pressExactButton(page, 'Submit');
    });

    await test.step('the employee reads the risk assessment', async () => {
        await expect(page.getByRole('heading', { name: 'Risk assessment' })).toBeVisible();
        await expect(page.getByText('High risk').filter({ visible: true })).toBeVisible();
        await expect(page.getByRole('group')).toContainText([RED_RISK_TITLE, AMBER_RISK_TITLE]);
        await expect(getRiskCard(page, RED_RISK_TITLE)).toContainText('Fit an alarm on each floor');
    });

    await test.step('the employee opens the linked guide', async () => {
        await pressButtons(getRiskCard(page, RED_RISK_TITLE), GUIDE_TITLE);
        await expect(page.getByRole('heading', { name: 'Smoke alarms', exact: true })).toBeVisible();
        await pressExactButton(page, 'Back');
    });

    await test.step('the employee resolves the red risk', async () => {
        await pressExactButton(page, `Mark as resolved: ${RED_RISK_TITLE}`);
        await page.getByLabel('What did you change?').fill('Fitted two alarms');
        const resolutionResponse = page.waitForResponse(
            response => response.request().method() === 'PATCH' && response.ok()
        );
        await pressExactButton(page, 'Save');
        await expect(getRiskCard(page, RED_RISK_TITLE)).toContainText(/Resolved.*Fitted two alarms/);
        await resolutionResponse;
        await pressExactButton(page, 'Back');
        await expect(page.getByRole('button', { name: /^Your workplace/ })).toContainText('1 of 2 fixed');
    });

    await test.step('the owner sees the level and the resolution', async () => {
        await openTab(ownerPage, 'People');
        await expect(ownerPage.getByRole('button', { name: /^Employee 1/ })).toContainText('High');
        await pressButtons(ownerPage, /^Employee 1/, '1 red');
        await expect(getRiskCard(ownerPage, RED_RISK_TITLE)).toContainText('Fitted two alarms');
    });
});
