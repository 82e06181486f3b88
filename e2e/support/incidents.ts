import { getTextbox, pressExactButton } from './controls.ts';

export const DESCRIPTION = 'I tripped over the laptop cable while getting up.';

/** Completes the first two steps of the open report flow. */
export async function fillReport(page, { date = undefined } = {}) {
    await page.getByRole('radio', { name: /^Accident/ }).click();
    if (date) await page.getByLabel('Date', { exact: true }).fill(date);
    await getTextbox(page, 'Where did it happen?').fill('Study at home');
    await pressExactButton(page, 'Next');
    await getTextbox(page, 'What happened').fill(DESCRIPTION);
    await getTextbox(page, 'Injury, and which part of the body').fill('Broken left wrist');
    await getTextbox(page, 'Equipment involved, if any').fill('Laptop charger');
    await pressExactButton(page, 'Next');
}
