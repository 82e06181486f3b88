import { randomUUID } from 'node:crypto';
import { apiRoutes, getLinkPageUrl } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { startTestServer } from '../../../../test/test-server.ts';

const APP_STORE_URL = 'https://apps.example.com/nookwell';
const PLAY_STORE_URL = 'https://play.example.com/details?id=nookwell&hl=en';

const server = await startTestServer();
const serverWithStores = await startTestServer({
    settings: { ...server.dependencies.settings, appStoreUrl: APP_STORE_URL, playStoreUrl: PLAY_STORE_URL },
});

const getPage = async (url: string) => (await fetch(url)).text();
const getUrls = (html: string) => [...html.matchAll(/(?:href|src)="(.*?)"/g)].map(match => match[1]);

async function createInvite() {
    const { owner } = await server.createOrganisation();
    const invitee = await server.signInAsVerified();
    const { code } = await owner.callApi(apiRoutes.createInvite, { body: { email: invitee.email, role: 'employee' } });
    return { invitee, code, url: getLinkPageUrl(server.url, 'en', `join/${code}`) };
}

it.each(['', 'join/ABCD2345', `support/${randomUUID()}`])('links to the app path %j and nothing else', async path => {
    expect(getUrls(await getPage(getLinkPageUrl(server.url, 'en', path)))).toEqual([`nookwell://${path}`]);
});

it('shows the invite code', async () => {
    expect(await getPage(getLinkPageUrl(server.url, 'en', 'join/ABCD2345'))).toContain('>ABCD2345<');
});

it.each([
    ['de', 'Nookwell öffnen'],
    ['es', 'Abrir Nookwell'],
    ['fr', 'Open Nookwell'],
])('labels the button of a link in %s', async (language, expectedLabel) => {
    expect(await getPage(getLinkPageUrl(server.url, language))).toContain(expectedLabel);
});

it('links to the stores that the operator has set', async () => {
    const urls = getUrls(await getPage(getLinkPageUrl(serverWithStores.url, 'en')));

    expect(urls).toEqual(['nookwell://', APP_STORE_URL, PLAY_STORE_URL.replace('&', '&amp;')]);
});

it('forbids external content, and sends no referrer to a store', async () => {
    const { headers } = await fetch(getLinkPageUrl(server.url, 'en'));

    expect(headers.get('content-security-policy')).toMatch(
        /^default-src 'none'; frame-ancestors 'none'; style-src 'sha/
    );
    expect(headers.get('referrer-policy')).toBe('no-referrer');
});

it.each(['join/ABC', 'join/%22%3E%3Cb%3E', 'support/1', 'other'])('only opens the app for the path %s', async path => {
    const page = await getPage(getLinkPageUrl(server.url, 'en', path));

    expect(page).toBe(await getPage(getLinkPageUrl(server.url, 'en')));
});

it('is the same for a real and an unknown invite', async () => {
    const { code, url } = await createInvite();

    expect((await getPage(url)).replaceAll(code, 'ABCD2345')).toBe(await getPage(url.replace(code, 'ABCD2345')));
});

it('answers the HEAD request of a link checker', async () => {
    expect((await fetch(getLinkPageUrl(server.url, 'en'), { method: 'HEAD' })).status).toBe(200);
});

it('leaves the invite usable, with the link itself as its code', async () => {
    const { invitee, url } = await createInvite();
    await getPage(url);

    const response = await invitee.requestRoute(apiRoutes.acceptInvite, {
        body: { inviteCode: url, displayName: 'Employee' },
    });

    expect(response.status).toBe(200);
});
