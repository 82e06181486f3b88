import { apiRoutes } from '@nookwell/contract';
import { pressNext, submitLabels } from './support/assessment.ts';
import { getTextbox, openTab, pressButtons, pressExactButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { SMALL_VIEWPORT } from './support/home.ts';
import { dropNextResponse } from './support/network.ts';
import { createPastCheckIns, createWellbeingQuestion, STRUGGLING_LABEL } from './support/signals.ts';
import { createCheckIn, submitCheckIn } from './support/wellbeing.ts';

async function fillContactNote(page) {
    await pressExactButton(page, 'Mark as contacted');
    await getTextbox(page, 'What did you do or agree?').fill('Called, and agreed a lighter week.');
}

test('a low week is listed, contacted, and listed again after another low day', async ({
    openApp,
    owner,
    employee,
}) => {
    await createPastCheckIns(employee, [
        [4, 1],
        [2, 2],
    ]);
    const employeePage = await openApp(employee);
    await submitCheckIn(employeePage, 'Very low');
    await expect(employeePage.getByText('Sent', { exact: true })).toBeVisible();

    const page = await openApp(owner);
    await pressButtons(page, /Employee 1.*Three low days in seven/s);
    await expect(page.getByRole('img', { name: /: (Very low|Low)$/ })).toHaveCount(3);
    await fillContactNote(page);
    await pressExactButton(page, 'Save');
    await expect(page.getByText('No longer on the list')).toBeVisible();
    await pressButtons(page, 'Back');
    await expect(page.getByText('Nobody is on the list')).toBeVisible();

    await createCheckIn(employee, { mood: 2 });
    await pressButtons(page, 'May need support', /Employee 1.*Three low days in seven/s);
    await expect(page.getByText('Called, and agreed a lighter week.')).toBeVisible();
});

test("opening an entry appears in the person's access history", async ({ openApp, owner, employee }) => {
    await createCheckIn(employee, { workingSafely: false });
    const employeePage = await openApp(employee);
    const page = await openApp(owner);

    await pressButtons(page, /Employee 1.*Not working safely/s);
    await page.getByRole('button', { name: 'Mark as contacted' }).waitFor();

    await pressButtons(employeePage, 'Settings', 'Access history');
    await expect(employeePage.getByText('Opened why you may need support')).toBeVisible();
});

test('a signal that arrives while the note is written keeps the entry', async ({ openApp, owner, employee }) => {
    await createCheckIn(employee, { workingSafely: false });
    const page = await openApp(owner);
    await pressButtons(page, /Employee 1.*Not working safely/s);
    await fillContactNote(page);

    await createCheckIn(employee, { workingSafely: false });
    await pressExactButton(page, 'Save');

    await expect(page.getByText('A newer reason keeps them on the list')).toBeVisible();
});

test('a contact whose response was lost is stored once', async ({ openApp, owner, employee }) => {
    await createCheckIn(employee, { workingSafely: false });
    const page = await openApp(owner);
    await pressButtons(page, /Employee 1.*Not working safely/s);
    await fillContactNote(page);
    await dropNextResponse(page, apiRoutes.recordContact);

    await pressExactButton(page, 'Save');
    await page.getByRole('dialog').getByRole('alert').waitFor();
    await pressExactButton(page, 'Save');

    await expect(page.getByText('No longer on the list')).toBeVisible();
    await expect(page.getByText('Called, and agreed a lighter week.')).toHaveCount(1);
});

test("a low check-in's note is carried into the support form", async ({ openApp, employee }) => {
    const page = await openApp(employee);
    await pressButtons(page, /^Check-In/);
    await page.getByRole('radio', { name: 'Very low' }).click();
    await getTextbox(page, 'Add a note (optional)').fill('I cannot keep up.');
    await pressExactButton(page, 'Check in');

    await pressExactButton(page, 'I need support');

    await expect(getTextbox(page, 'Tell us more (optional)')).toHaveValue('I cannot keep up.');
});

test('a red confidential answer offers help, and keeps the draft', async ({ openApp, owner, employee }) => {
    await createWellbeingQuestion(owner);
    const page = await openApp(employee, { viewport: SMALL_VIEWPORT });
    await pressButtons(page, /^Start assessment/);

    await page.getByRole('radio', { name: STRUGGLING_LABEL }).click();
    await expect(page.getByRole('button', { name: 'I need support', exact: true })).toBeInViewport();
    await expect(page.getByRole('button', { name: /^Call Samaritans/ })).toBeVisible();
    await pressExactButton(page, 'I need support');
    await pressExactButton(page, 'Close');

    await expect(page.getByRole('radio', { name: STRUGGLING_LABEL })).toBeChecked();
    await pressNext(page);
    await expect(page.getByRole('button', { name: /^Submit/ })).toBeEnabled();
});

test('a confidential risk leads to a person, not to equipment', async ({ openApp, owner, employee }) => {
    await createWellbeingQuestion(owner);
    await submitLabels(employee, [STRUGGLING_LABEL]);
    const page = await openApp(employee);
    await openTab(page, 'My Workplace');
    await pressButtons(page, 'You would like help now');

    await expect(page.getByRole('button', { name: /^Mark as resolved/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^I need help with this/ })).toHaveCount(0);
    await pressButtons(page, /^Talk to someone: /);

    await expect(page.getByRole('button', { name: 'Send request' })).toBeVisible();
});
