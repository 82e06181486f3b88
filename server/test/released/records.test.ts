import Papa from 'papaparse';
import { extractText } from 'unpdf';
import { expect, it } from 'vitest';
import { readReleasedFile, startUpgradedServer } from './start-upgraded-server.ts';

const server = await startUpgradedServer('1.1.0');

// The responses of release 1.1.0 to every read route, on the same database after its pending jobs had run.
const releasedResponses = JSON.parse(await readReleasedFile('1.1.0', 'responses.json'));

/** Derive today's body from the released one, where a later release changed it on purpose. */
const BODY_CHANGES = {
    // The invite whose mail was pending is valid for 7 days from when that is sent.
    '/invites': body => ({
        ...body,
        items: body.items.map(invite =>
            invite.email === 'pending@example.com' ? { ...invite, expiresAt: '2025-06-18T10:00:00.000Z' } : invite
        ),
    }),
    // The starter set no longer says that an assessment notifies nobody.
    '/questions': body =>
        JSON.parse(
            JSON.stringify(body).replace(
                /Diese Beurteilung benachrichtigt niemanden\..*?Admins benachrichtigt\./,
                'Es kann dauern, bis ein Admin diese Antwort sieht. Mit „Ich brauche Hilfe“ auf der Startseite benachrichtigst du sofort jemanden.'
            )
        ),
    // A day counts a person who was removed later.
    '/checkin-days/2025-05-12': () => ({ employeeCount: 7, checkedInCount: 1, flaggedCount: 1 }),
    '/checkin-days/2025-05-12/checkins': () => ({ items: [{ note: 'Written before the removal.' }] }),
    // Each of the five unused invites adds a row.
    '/exports/people.csv': rows => [...rows, ...Array(5).fill({ Assessment: 'Not joined' })],
    // A confidential risk that fewer than five people have is withheld.
    '/insights': body => ({
        ...body,
        commonRisks: body.commonRisks.filter(({ section }) => !['wellbeing', 'Mental health'].includes(section)),
    }),
    // An organisation's own section is confidential, and an open action of a superseded assessment is listed.
    '/exports/risks.csv': rows => [
        ...rows.map(row =>
            row.Section === 'Mental health'
                ? { ...row, Risk: 'Details withheld', Severity: '', 'Help requested': '', 'Request note': '' }
                : row
        ),
        {
            'E-mail': 'employee@example.com',
            Section: 'Chair',
            Colour: 'Amber',
            Submitted: '2025-04-02',
            Status: 'Replaced by a newer assessment',
            'Help requested': 'Advice',
        },
    ],
};

/** The organisation's one support contact is now the only item of `supportContacts`. */
function convertSupportContact(body) {
    if (!body.organisation) return body;
    const { supportContactName: name, supportContactPhone: phone, ...organisation } = body.organisation;
    const contact = { id: organisation.id, name, phone, hours: organisation.supportResponseHours, countryCode: null };
    return { ...body, organisation: { ...organisation, supportContacts: name || phone ? [contact] : [] } };
}

// The requests are repeated in their recorded order, because a read can add to the audit log or an access history.
const reads = [];
for (const { caller, path, body } of releasedResponses) {
    const response = await server.createClient(caller).sendRequest('GET', path);
    reads.push({
        title: `GET ${path} as ${caller}`,
        path,
        releasedBody: convertSupportContact(BODY_CHANGES[path]?.(body) ?? body),
        response,
    });
}

const csvReads = reads.filter(({ path }) => path.endsWith('.csv'));
const pdfReads = reads.filter(({ path }) => path.endsWith('.pdf'));
const jsonReads = reads.filter(read => !csvReads.includes(read) && !pdfReads.includes(read));

/** The download of a person who was invited back now also holds the records from before they joined again. */
function omitEarlierRecords(path: string, body) {
    if (path !== '/me/data' || !body.earlierMemberships?.length) return body;
    const isCurrent = record => (record.createdAt ?? record.startedAt ?? record.completedAt) >= body.user.createdAt;
    return Object.fromEntries(
        Object.entries(body).map(([key, value]) => [key, Array.isArray(value) ? value.filter(isCurrent) : value])
    );
}

/** GET /me/data orders `riskItems` by createdAt only, so the order within one assessment is unspecified. */
function normaliseBody(path: string, body) {
    if (path !== '/me/data') return body;
    return { ...body, riskItems: body.riskItems.toSorted((first, second) => first.id.localeCompare(second.id)) };
}

for (const { title, path, releasedBody, response } of jsonReads) {
    it(`returns every released field for ${title}`, () => {
        const body = omitEarlierRecords(path, response.body);

        expect(normaliseBody(path, body)).toMatchObject(normaliseBody(path, releasedBody));
    });
}

for (const { title, releasedBody, response } of csvReads) {
    it(`returns every released row and column for ${title}`, () => {
        const { data: rows } = Papa.parse(response.text, { header: true, skipEmptyLines: true });

        expect(rows).toHaveLength(releasedBody.length);
        expect(rows).toEqual(expect.arrayContaining(releasedBody.map(row => expect.objectContaining(row))));
    });
}

for (const { title, releasedBody, response } of pdfReads) {
    it(`returns every released word for ${title}`, async () => {
        const { text } = await extractText(new Uint8Array(response.bytes), { mergePages: true });

        expect(text.split(/\s+/)).toEqual(expect.arrayContaining(releasedBody.split(/\s+/)));
    });
}
