/** Types the code from the latest captured mail into the code entry screen. */
export async function enterSignInCode(page, server, email) {
    const codeField = page.getByRole('textbox', { name: '6-digit code' });
    await codeField.waitFor();
    await codeField.fill(server.mailer.getLatestSignInCode(email));
}

export async function requestSignInCode(page, email) {
    await page.getByRole('textbox', { name: 'Work e-mail' }).fill(email);
    await page.getByRole('button', { name: 'Send me a code' }).click();
}

export async function signInThroughScreens(page, server, email) {
    await requestSignInCode(page, email);
    await enterSignInCode(page, server, email);
}
