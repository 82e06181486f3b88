import { randomUUID } from 'node:crypto';
import { apiRoutes } from '@nookwell/contract';
import { getTextbox, pressButtons } from './controls.ts';

export async function listSupportRequests(member) {
    return (await member.callApi(apiRoutes.listSupportRequests)).items;
}

export function createReply(member, { id }, text) {
    return member.callApi(apiRoutes.createSupportReply, { params: { id }, body: { localId: randomUUID(), text } });
}

export function closeRequest(reader, { id }) {
    return reader.callApi(apiRoutes.updateSupportRequest, { params: { id }, body: { status: 'closed' } });
}

/** Starts on the tracking screen. */
export async function sendAuthorReply(page, text) {
    await pressButtons(page, 'Write a message');
    await getTextbox(page, 'Your message').fill(text);
    await pressButtons(page, 'Send message');
}

/** Starts on a reader's request screen. */
export async function sendReaderReply(page, text) {
    await pressButtons(page, /^Reply to/);
    await getTextbox(page, 'Your message').fill(text);
    await pressButtons(page, 'Send reply');
}
