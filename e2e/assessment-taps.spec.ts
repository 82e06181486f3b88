import { apiRoutes } from '@nookwell/contract';
import {
    answerQuestions,
    chooseOption,
    createThreeQuestions,
    MIXED_LABELS,
    openRiskAssessment,
    submitLabels,
    submitOptions,
} from './support/assessment.ts';
import { confirmDialog, openTab, pressButtons, pressExactButton } from './support/controls.ts';
import { expect, test, waitForApp } from './support/fixtures.ts';
import { countTaps, SMALL_VIEWPORT } from './support/home.ts';
import { failRoute } from './support/network.ts';

const MAX_REASSESSMENT_TAP_COUNT = 14;

const findGreenOption = options => options.find(({ riskColour }) => riskColour === 'green');

test('a first assessment takes one tap a question', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    const page = await openApp(employee);
    await pressButtons(page, /^Start assessment/);

    const tapCount = await countTaps(page, () => answerQuestions(page, MIXED_LABELS));

    await expect(page.getByRole('button', { name: 'Submit', exact: true })).toBeEnabled();
    expect(tapCount).toBe(3);
});

test('a reassessment of the starter set with one change takes at most 14 taps, and one for each confidential question', async ({
    openApp,
    owner,
    employee,
}) => {
    await owner.callApi(apiRoutes.importStarterSet);
    const previous = await submitOptions(employee, findGreenOption);
    const { items: questions } = await employee.callApi(apiRoutes.listQuestions);
    const [changedQuestion] = questions;
    const newOption = changedQuestion.options.find(({ riskColour }) => riskColour !== 'green');
    const confidentialQuestions = questions.filter(question => question.isConfidential);
    const page = await openApp(employee);

    const tapCount = await countTaps(page, async () => {
        await openRiskAssessment(page);
        await pressButtons(page, /^My workspace has changed/);
        await confirmDialog(page, 'Assess again');
        await pressButtons(page, findGreenOption(changedQuestion.options).label);
        await answerQuestions(page, [newOption.label]);
        for (const section of new Set(questions.map(question => question.section))) {
            const sectionQuestions = questions.filter(question => question.section === section);
            if (sectionQuestions.some(question => !question.isConfidential)) await pressExactButton(page, 'Confirm');
            for (const { text, options } of sectionQuestions.filter(question => question.isConfidential)) {
                const group = page.getByRole('radiogroup', { name: text });
                await chooseOption(group.getByRole('radio', { name: findGreenOption(options).label, exact: true }));
            }
        }
        await pressExactButton(page, 'Submit');
    });

    await expect(page.getByRole('button', { name: `Your next step ${newOption.riskTitle}` })).toBeVisible();
    expect(tapCount - confidentialQuestions.length).toBeLessThanOrEqual(MAX_REASSESSMENT_TAP_COUNT);
    const { latest } = await employee.callApi(apiRoutes.getAssessmentState);
    const expectedLabels = previous.answers.map(answer => answer.optionLabel).with(0, newOption.label);
    expect(latest.answers.map(answer => answer.optionLabel)).toEqual(expectedLabels);
});

test('the result is one tap from fixing the worst risk', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    await submitLabels(employee);
    const page = await openApp(employee, { viewport: SMALL_VIEWPORT });
    await openRiskAssessment(page);
    const nextStep = page.getByRole('button', { name: 'Your next step No smoke alarm' });
    await expect(nextStep).toBeInViewport({ ratio: 1 });

    const tapCount = await countTaps(page, () => nextStep.click());

    await expect(page.getByRole('heading', { name: 'Learn how to fix it' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Mark as resolved: No smoke alarm' })).toBeInViewport();
    expect(tapCount).toBe(1);
});

test('an unsent note survives a restart, and reaches the reviewer', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    const page = await openApp(employee);
    await failRoute(page, apiRoutes.saveDraft);
    await pressButtons(page, /^Start assessment/);
    await answerQuestions(page, MIXED_LABELS);
    await pressButtons(page, /^Anything else/);
    await page.getByLabel('Your note').fill('The room is cold.');
    await pressExactButton(page, 'Save');
    await page.getByRole('button', { name: /The room is cold/ }).hover();

    await page.goto('/');
    await waitForApp(page);
    await pressButtons(page, /^Continue assessment/, /^Submit$/);
    await page.getByRole('heading', { name: 'Risk assessment' }).waitFor();

    const ownerPage = await openApp(owner);
    await openTab(ownerPage, 'Manage');
    await pressButtons(ownerPage, /^Review/, /^Employee 1/);
    await expect(ownerPage.getByText('The room is cold.')).toBeVisible();
});
