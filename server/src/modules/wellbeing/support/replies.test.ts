import { apiRoutes, COUNT_LIMITS } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { getSubjects } from '../../../../test/mail-subjects.ts';
import { createComplaint, getRequest, sendReply } from '../../../../test/support-conversations.ts';
import { startTestServer } from '../../../../test/test-server.ts';
import { createSupportBody, removePerson, updateSupportRequest } from '../../../../test/wellbeing-requests.ts';

const server = await startTestServer();

const REPLY_SUBJECT = 'New message on a support request';

const listAwaitingReply = async reader =>
    (await reader.callApi(apiRoutes.listSupportRequests, { query: { filter: 'awaiting_reply' } })).items;

const markSeen = (author, { id }, updateCount) =>
    author.callApi(apiRoutes.markSupportSeen, { params: { id }, body: { updateCount } });

describe('POST /support/:id/replies', () => {
    it("lists both sides' replies in order, with the senders' names", async () => {
        const { reader, author, request } = await createComplaint(server);
        await sendReply(reader, request, { text: 'Can I call?' });
        await sendReply(author, request, { text: 'Yes' });
        expect((await getRequest(author, request)).replies).toMatchObject([
            { text: 'Can I call?', senderName: 'Reader', isFromAuthor: false },
            { text: 'Yes', senderName: 'Author', isFromAuthor: true },
        ]);
    });

    it('stores ten simultaneous attempts once', async () => {
        const { reader, request } = await createComplaint(server);
        const responses = await Promise.all(
            Array.from({ length: 10 }, () => sendReply(reader, request, { localId: 'same' }))
        );
        expect(responses.map(response => response.status).sort()).toEqual([...Array(9).fill(200), 201]);
    });

    it("stores two people's replies with the same localId", async () => {
        const { reader, author, request } = await createComplaint(server);
        await sendReply(reader, request, { localId: 'same' });
        expect((await sendReply(author, request, { localId: 'same' })).status).toBe(201);
    });

    it('returns the stored reply for a repeat after the request was closed', async () => {
        const { reader, author, request } = await createComplaint(server);
        const { body } = await sendReply(author, request, { localId: 'same' });
        await updateSupportRequest(reader, request, { status: 'closed' });
        expect(await sendReply(author, request, { localId: 'same' })).toMatchObject({ status: 200, body });
    });

    it('returns 409 for a new reply to a closed request', async () => {
        const { reader, author, request } = await createComplaint(server);
        await updateSupportRequest(reader, request, { status: 'closed' });
        expect((await sendReply(author, request)).body.code).toBe('request_closed');
    });

    it.each([' \n', 'a'.repeat(1001)])('returns 400 for blank or oversized text %#', async text => {
        const { author, request } = await createComplaint(server);
        expect((await sendReply(author, request, { text })).status).toBe(400);
    });

    it('returns 409 past the limit', async () => {
        const { author, request } = await createComplaint(server);
        for (let count = 0; count < COUNT_LIMITS.repliesPerSupportRequest; count++) await sendReply(author, request);
        expect((await sendReply(author, request)).body.code).toBe('limit_reached');
    });

    it.each([
        ['reader', 'acknowledged'],
        ['author', 'open'],
    ])('leaves an open request that its %s replies to as %s', async (senderName, status) => {
        const complaint = await createComplaint(server);
        await sendReply(complaint[senderName], complaint.request);
        expect(await getRequest(complaint.author, complaint.request)).toMatchObject({ status });
    });
});

describe("an author's reply", () => {
    it('alerts the reader once for several in a row', async () => {
        const { reader, author, request } = await createComplaint(server);
        for (const text of ['One', 'Two', 'Three']) {
            await sendReply(author, request, { text });
            await server.waitForJobs();
        }
        expect(getSubjects(server, reader)).toEqual(['New support request', REPLY_SUBJECT]);
    });

    it('leaves one postponed alert for those that follow the first', async () => {
        const { author, request } = await createComplaint(server);
        for (const text of ['One', 'Two', 'Three']) await sendReply(author, request, { text });
        await server.waitForJobs();
        const query = server.database.selectFrom('outboxMails').select('id').where('userId', '=', author.user.id);
        expect(await query.execute()).toHaveLength(1);
    });

    it('is listed as awaiting a reply', async () => {
        const { reader, author, request } = await createComplaint(server);
        await sendReply(author, request);
        expect(await listAwaitingReply(reader)).toMatchObject([{ id: request.id }]);
    });

    it.each([
        ['replies', sendReply],
        ['closes it', (reader, request) => updateSupportRequest(reader, request, { status: 'closed' })],
    ])('is no longer listed once a reader %s', async (_description, respond) => {
        const { reader, author, request } = await createComplaint(server);
        await sendReply(author, request);
        await respond(reader, request);
        expect(await listAwaitingReply(reader)).toEqual([]);
    });

    it.each([
        [0, 1],
        [1, 0],
    ])("after a reader's reply with seenReplyCount %i, leaves %i listed", async (seenReplyCount, expectedCount) => {
        const { reader, author, request } = await createComplaint(server);
        await sendReply(author, request);
        await sendReply(reader, request, { seenReplyCount });
        expect(await listAwaitingReply(reader)).toHaveLength(expectedCount);
    });

    it.each([
        [0, { code: 'edit_conflict' }],
        [1, { status: 'closed' }],
    ])('answers a closure with seenReplyCount %i with %o', async (seenReplyCount, expectedBody) => {
        const { reader, author, request } = await createComplaint(server);
        await sendReply(author, request);
        const response = await reader.requestRoute(apiRoutes.updateSupportRequest, {
            params: { id: request.id },
            body: { status: 'closed', seenReplyCount },
        });
        expect(response.body).toMatchObject(expectedBody);
    });

    it("is absent from the queue's list, as is the call-back number", async () => {
        const { reader, author, request } = await createComplaint(server, { callbackPhone: '07700 900123' });
        await sendReply(author, request, { text: 'My words' });
        expect((await reader.requestRoute(apiRoutes.listSupportRequests)).text).not.toMatch(/My words|900123/);
    });
});

describe("the author's view", () => {
    it('names who acknowledged and who closed', async () => {
        const { reader, author, request } = await createComplaint(server);
        await updateSupportRequest(reader, request, { status: 'acknowledged' });
        await updateSupportRequest(reader, request, { status: 'closed' });
        expect(await getRequest(author, request)).toMatchObject({
            acknowledgedByName: 'Reader',
            closedByName: 'Reader',
        });
    });

    it('keeps a closure unseen that followed the updates that were shown', async () => {
        const { reader, author, request } = await createComplaint(server);
        await sendReply(reader, request);
        await updateSupportRequest(reader, request, { status: 'closed' });
        await markSeen(author, request, 1);
        expect(await getRequest(author, request)).toMatchObject({ updateCount: 2, seenUpdateCount: 1 });
    });

    it('cannot mark a future update as seen', async () => {
        const { author, request } = await createComplaint(server);
        await markSeen(author, request, 5);
        expect(await getRequest(author, request)).toMatchObject({ seenUpdateCount: 0 });
    });
});

describe("the author's e-mail", () => {
    it.each([
        ['an acknowledgement', (reader, request) => updateSupportRequest(reader, request, { status: 'acknowledged' })],
        ['a reply', sendReply],
        ['a closure', (reader, request) => updateSupportRequest(reader, request, { status: 'closed' })],
    ])('says only that there is an update after %s', async (_description, update) => {
        const { reader, author, request } = await createComplaint(server);
        await update(reader, request);
        await server.waitForJobs();
        const texts = server.mailer.getMailsTo(author.email).map(mail => `${mail.subject} ${mail.text}`);
        expect(texts).toEqual([expect.not.stringMatching(/support|request|reply|Reader/i)]);
    });

    it('is not sent for a private note', async () => {
        const { reader, author, request } = await createComplaint(server);
        await updateSupportRequest(reader, request, { adminNote: 'Note' });
        await server.waitForJobs();
        expect(getSubjects(server, author)).toEqual([]);
    });

    it('is not sent when the author declined it', async () => {
        const { reader, author, request } = await createComplaint(server, { isMailEnabled: false });
        await sendReply(reader, request);
        await server.waitForJobs();
        expect(getSubjects(server, author)).toEqual([]);
    });

    it('is not sent to a removed author', async () => {
        const { owner, reader, author, request } = await createComplaint(server);
        await removePerson(owner, author);
        await sendReply(reader, request);
        await server.waitForJobs();
        expect(getSubjects(server, author)).toEqual([]);
    });
});

describe('contact details', () => {
    it('reach the reader', async () => {
        const contact = { callbackPhone: '+49 30 1234567', countryCode: 'DE', isMailEnabled: false };
        const { reader, request } = await createComplaint(server, contact);
        expect(await getRequest(reader, request)).toMatchObject(contact);
    });

    it('are rejected when callbackPhone is not a phone number', async () => {
        const { author } = await createComplaint(server);
        const body = createSupportBody({ callbackPhone: 'after five' });
        expect((await author.requestRoute(apiRoutes.createSupportRequest, { body })).status).toBe(400);
    });
});
