import { createThreeQuestions, openRiskAssessment, submitLabels } from './support/assessment.ts';
import { openManageEntry } from './support/administration.ts';
import { pressButtons, pressExactButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

const SHORT_WINDOW_OPTIONS = { viewport: { width: 320, height: 480 } };
const FULLY_VISIBLE = { ratio: 1 };

async function openScheduleWithoutDays(openApp, owner) {
    const page = await openApp(owner, SHORT_WINDOW_OPTIONS);
    await openManageEntry(page, 'Daily check-in');
    const promptSwitch = page.getByRole('switch').first();
    await promptSwitch.setChecked(true);
    const selectedDays = page.getByRole('checkbox', { checked: true });
    await expect(selectedDays).toHaveCount(5);
    while ((await selectedDays.count()) > 0) await selectedDays.first().click();
    return page;
}

test('Save scrolls back to an error that is already shown', async ({ openApp, owner }) => {
    const page = await openScheduleWithoutDays(openApp, owner);
    const error = page.getByText('Choose at least one day');
    await pressExactButton(page, 'Save');
    await expect(error).toBeInViewport(FULLY_VISIBLE);
    await page
        .getByRole('switch')
        .first()
        .evaluate(element => element.scrollIntoView({ block: 'end' }));
    await expect(error).not.toBeInViewport();

    await pressExactButton(page, 'Save');

    await expect(error).toBeInViewport(FULLY_VISIBLE);
});

test('a sheet scrolls to the error of a choice', async ({ openApp, owner, employee }) => {
    await createThreeQuestions(owner);
    await submitLabels(employee);
    const page = await openApp(employee, SHORT_WINDOW_OPTIONS);
    await openRiskAssessment(page);
    await pressButtons(page, /^I need help with this.*No smoke alarm/);
    await page.setViewportSize({ width: 320, height: 320 });
    await expect(page.getByRole('radio').last()).not.toBeInViewport();

    await pressExactButton(page, 'Ask for help');

    await expect(page.getByRole('dialog').getByRole('alert')).toBeInViewport(FULLY_VISIBLE);
});
