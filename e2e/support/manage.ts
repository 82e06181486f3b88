/** Opens the entry of the Manage tab whose name starts with `entryName`. */
export async function openManageEntry(page, entryName) {
    await page.getByRole('tab', { name: 'Manage' }).click();
    await page.getByRole('button', { name: new RegExp(`^${entryName}`) }).click();
}

export function clickButton(scope, name) {
    return scope.getByRole('button', { name, exact: true }).click();
}

export function getTextbox(scope, name) {
    return scope.getByRole('textbox', { name, exact: true });
}

export function getAnswerGroup(page, answerNumber) {
    return page.getByRole('group', { name: `Answer ${answerNumber}`, exact: true });
}
