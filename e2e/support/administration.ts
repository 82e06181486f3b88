import { randomUUID } from 'node:crypto';
import { apiRoutes } from '@nookwell/contract';

export function openTab(page, name) {
    return page.getByRole('tab', { name }).click();
}

export async function pressButtons(page, ...names) {
    for (const name of names) await page.getByRole('button', { name }).click();
}

export function confirmDialog(page, name) {
    return page.getByRole('alertdialog').getByRole('button', { name }).click();
}

export async function openPerson(page, displayName) {
    await openTab(page, 'People');
    await page.getByRole('searchbox').fill(displayName);
    await page.getByRole('button', { name: new RegExp(`^${displayName}\\b`) }).click();
}

export async function chooseInviteFile(page, buffer) {
    const fileChooser = page.waitForEvent('filechooser');
    await pressButtons(page, 'Choose a CSV file');
    await (await fileChooser).setFiles({ name: 'team.csv', mimeType: 'text/csv', buffer });
}

export function createCheckIn(member, fields = {}) {
    return member.callApi(apiRoutes.createCheckIn, {
        body: { localId: randomUUID(), mood: 4, source: 'manual', ...fields },
    });
}

export function createSmokeAlarmQuestion(administrator) {
    const options = [
        { label: 'Yes, on every floor', riskColour: 'green', severity: 1 },
        {
            label: 'There is none',
            riskColour: 'red',
            severity: 5,
            riskTitle: 'No working smoke alarm',
            advice: 'Fit one today.',
        },
    ];
    return administrator.callApi(apiRoutes.createQuestion, {
        body: { section: 'fire', text: 'Do you have a working smoke alarm?', required: true, options },
    });
}

export function submitRedAssessment(member, question) {
    const { id: optionId } = question.options.find(option => option.riskColour === 'red');
    return member.callApi(apiRoutes.submitAssessment, {
        body: { localId: randomUUID(), answers: [{ questionId: question.id, optionId }] },
    });
}
