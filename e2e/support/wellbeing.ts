import { randomUUID } from 'node:crypto';
import { apiRoutes } from '@nookwell/contract';

export const QUEUED_REQUEST_TEXT = 'Will send when online — if you are in danger call emergency services';

export function createSupportRequest(member, body = {}) {
    return member.callApi(apiRoutes.createSupportRequest, {
        body: { localId: randomUUID(), category: 'mental_health', urgency: 'urgent', ...body },
    });
}

export async function setSchedule(administrator, changes = {}) {
    const { version } = (await administrator.callApi(apiRoutes.getMe)).organisation;
    return administrator.callApi(apiRoutes.updateSchedule, {
        body: {
            enabled: true,
            time: '09:00',
            weekdays: [1, 2, 3, 4, 5, 6, 7],
            timezone: 'Europe/London',
            version,
            ...changes,
        },
    });
}

/** Starts on Home, submits `mood`, and ends on the confirmation. */
export async function submitCheckIn(page, mood) {
    await page.getByRole('button', { name: /^Check-In/ }).click();
    await page.getByRole('radio', { name: mood, exact: true }).click();
    await page.getByRole('button', { name: 'Check in', exact: true }).click();
}

/** Starts on Home, and fills the form without submitting it. */
export async function fillUrgentRequest(page, message = 'I am not coping and would like to talk today.') {
    await page.getByRole('button', { name: /^I need support/ }).click();
    await page.getByRole('radio', { name: 'Mental health' }).click();
    await page.getByRole('radio', { name: 'Urgent' }).click();
    await page.getByRole('textbox', { name: 'Tell us more (optional)' }).fill(message);
}

export async function sendUrgentRequest(page) {
    await fillUrgentRequest(page);
    await page.getByRole('button', { name: 'Send request' }).click();
}

export function createCheckIn(member, fields = {}) {
    return member.callApi(apiRoutes.createCheckIn, {
        body: { localId: randomUUID(), mood: 4, source: 'manual', ...fields },
    });
}
