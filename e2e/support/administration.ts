import { openTab, pressButtons } from './controls.ts';

export async function openPerson(page, displayName) {
    await openTab(page, 'People');
    await page.getByRole('searchbox').fill(displayName);
    await page.getByRole('button', { name: new RegExp(`^${displayName}\\b`) }).click();
}

export async function selectInviteFile(page, buffer, name = 'team.csv') {
    const fileChooser = page.waitForEvent('filechooser');
    await pressButtons(page, 'Choose a file');
    await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

/** Opens the entry of the Manage tab whose name starts with `entryName`. */
export async function openManageEntry(page, entryName) {
    await openTab(page, 'Manage');
    await pressButtons(page, new RegExp(`^${entryName}`));
}

export async function selectTeam(page, name) {
    await pressButtons(page, 'All teams');
    await page.getByRole('radio', { name }).click();
}

export function getAnswerGroup(page, answerNumber) {
    return page.getByRole('group', { name: `Answer ${answerNumber}`, exact: true });
}
