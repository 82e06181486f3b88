import { apiRoutes } from '@nookwell/contract';
import { createThreeQuestions, submitLabels } from './support/assessment.ts';
import { openTab, pressButtons } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { openFullestHome, resolveRisks, SMALL_VIEWPORT } from './support/home.ts';
import { createWellbeingQuestion, STRUGGLING_LABEL } from './support/signals.ts';

const getWorkplaceCard = page => page.getByRole('button', { name: /^Your workplace/ });

test('counts a fix and moves the next step on', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    await submitLabels(employee);
    const page = await openApp(employee);
    await expect(getWorkplaceCard(page)).toContainText('2 things to fix');

    await pressButtons(page, 'Next: No smoke alarm', /^Mark as resolved/, 'Save', /^Back$/);

    await expect(getWorkplaceCard(page)).toContainText('1 of 2 fixed');
    await expect(page.getByRole('button', { name: 'Next: Screen too low' })).toBeVisible();
});

test('says until when the assessment is current', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    const { submittedAt } = await submitLabels(employee);
    const expiryDate = new Date(Date.parse(submittedAt) + 365 * 24 * 60 * 60 * 1000);
    const expectedDate = expiryDate.toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'Europe/London' });

    const page = await openApp(employee);

    await expect(page.getByRole('button', { name: /^Start assessment/ })).toContainText(`until ${expectedDate}`);
});

test('explains the risk level once everything is resolved', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    await submitLabels(employee);
    await resolveRisks(employee, ['No smoke alarm', 'Screen too low']);

    const page = await openApp(employee);

    await expect(getWorkplaceCard(page)).toContainText(/2 of 2 fixed.*High risk/);
    await expect(page.getByRole('button', { name: /^The risk level is from before your fixes/ })).toBeVisible();
});

test('keeps the title of a confidential risk off Home', async ({ openApp, owner, employee }) => {
    const question = await createWellbeingQuestion(owner);
    const optionId = question.options.find(({ label }) => label === STRUGGLING_LABEL).id;
    await employee.callApi(apiRoutes.submitAssessment, {
        body: { localId: 'first', answers: [{ questionId: question.id, optionId }] },
    });

    const page = await openApp(employee);

    await expect(page.getByRole('button', { name: 'Next: a private item' })).toBeVisible();
    await expect(page.getByText('You would like help now')).toHaveCount(0);
});

const FOLD_LABELS = {
    en: { support: 'I need support', due: 'Assessment due' },
    de: { support: 'Ich brauche Hilfe', due: 'Beurteilung fällig' },
    es: { support: 'Necesito apoyo', due: 'Evaluación pendiente' },
};

// 760 is the shortest window in which "I need support" is a tile.
for (const viewport of [SMALL_VIEWPORT, { width: 384, height: 760 }]) {
    test(`shows "I need support" and "Assessment due" without a scroll at ${viewport.width} × ${viewport.height}`, async ({
        openApp,
        owner,
        employee,
    }) => {
        const page = await openFullestHome({ openApp, owner, employee });
        await page.setViewportSize(viewport);

        for (const [language, { support, due }] of Object.entries(FOLD_LABELS)) {
            await page.evaluate(value => window.nookwellPreview.setLanguage(value), language);
            await expect(page.getByText(support, { exact: true })).toBeInViewport({ ratio: 1 });
            await expect(page.getByText(due, { exact: true })).toBeInViewport({ ratio: 1 });
        }
    });
}

test('shows "I need support" without a scroll at 200% text', async ({ openApp, owner, employee }) => {
    const page = await openFullestHome({ openApp, owner, employee });

    await page.evaluate(() => window.nookwellPreview.setFontScale(2));

    await expect(page.getByRole('button', { name: 'I need support', exact: true })).toBeInViewport({ ratio: 1 });
});

test('omits "Assessment due" while there are no questions', async ({ openApp, employee }) => {
    const page = await openApp(employee);

    await expect(getWorkplaceCard(page)).toContainText('Not assessed yet');
    await expect(page.getByText('Assessment due')).toHaveCount(0);
});

test('My Workplace lists a resolved item under "Fixed", after the open ones', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    await submitLabels(employee);
    await resolveRisks(employee, ['No smoke alarm']);
    const page = await openApp(employee);

    await openTab(page, 'My Workplace');

    await expect(page.getByText(/^(Fix now|Improve soon|Fixed|No smoke alarm|Screen too low)$/)).toHaveText([
        'Improve soon',
        'Screen too low',
        'Fixed',
        'No smoke alarm',
    ]);
});
