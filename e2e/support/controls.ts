export function openTab(page, name) {
    return page.getByRole('tab', { name }).click();
}

/** Presses in order the buttons whose names contain or match `names`. */
export async function pressButtons(page, ...names) {
    for (const name of names) await page.getByRole('button', { name }).click();
}

/** Presses the button whose name equals `name`. */
export function pressExactButton(scope, name) {
    return scope.getByRole('button', { name, exact: true }).click();
}

export function getTextbox(scope, name) {
    return scope.getByRole('textbox', { name, exact: true });
}

export function confirmDialog(page, name) {
    return page.getByRole('alertdialog').getByRole('button', { name }).click();
}

export function dismissAlert(page) {
    return confirmDialog(page, 'OK');
}
