import { hash } from 'node:crypto';
import { APP_URL_PREFIX, type AppPath, type Language } from '@nookwell/contract';
import escapeHtml from 'escape-html';
import type { ServerSettings } from '../../../dependencies.ts';
import { getMessages } from './messages.ts';

export interface LinkTarget {
    kind: 'invite' | 'support' | 'app';
    appPath: AppPath;
    inviteCode?: string;
}

const STYLES = `
:root { --background: #FFFFFF; --card: #F4F3F0; --foreground: #1F2021; --muted: #62615E; --accent: #0A66A8; }
@media (prefers-color-scheme: dark) {
    :root { --background: #000000; --card: #1C1C1B; --foreground: #F7F6F3; --muted: #A6A49F; --accent: #6CB8F0; }
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--foreground); overflow-wrap: break-word;
    font: 1rem/1.5 Manrope, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; }
main { display: flex; flex-direction: column; gap: 12px; max-width: 440px; margin: 0 auto; padding: 56px 24px; }
header { display: grid; justify-items: center; gap: 12px; margin-bottom: 28px; font-size: 1.25rem; font-weight: 700; }
circle { fill: var(--card); }
path { fill: currentColor; }
h1 { font-size: 1.75rem; line-height: 1.2; font-weight: 600; }
h2 { margin-top: 28px; font-size: 1.0625rem; }
p, dt { color: var(--muted); }
dl { margin-top: 12px; padding: 20px 12px; border-radius: 24px; background: var(--card); text-align: center; }
dd { font-size: 1.75rem; font-weight: 700; letter-spacing: 0.12em; -webkit-user-select: all; user-select: all; }
a { border-radius: 28px; font-weight: 700; text-align: center; text-decoration: none; }
a:active { opacity: 0.8; }
a:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
.open { margin-top: 12px; padding: 16px 24px; background: var(--foreground); color: var(--background); }
.stores { display: flex; flex-wrap: wrap; gap: 12px; }
.stores a { flex: 1 1 7rem; padding: 12px; background: var(--card); color: inherit; }
`;

/** Allows the page's own style sheet and nothing else. */
export const LINK_PAGE_POLICY = `default-src 'none'; frame-ancestors 'none'; style-src 'sha256-${hash('sha256', STYLES, 'base64')}'`;

const LOGO = `<svg width="112" height="112" viewBox="-14 -13 52 52" aria-hidden="true"><circle cx="12" cy="13" r="26"/><path fill-rule="evenodd" d="M2 12a10 10 0 0 1 20 0v10.5a1.5 1.5 0 0 1-1.5 1.5h-17A1.5 1.5 0 0 1 2 22.5zM12 8.2a3.8 3.8 0 1 0 0 7.6 3.8 3.8 0 0 0 0-7.6z"/></svg>`;

function renderStoreLinks({ appStoreUrl, playStoreUrl }: ServerSettings): string {
    return Object.entries({ 'App Store': appStoreUrl, 'Google Play': playStoreUrl })
        .map(([name, url]) => (url ? `<a href="${escapeHtml(url)}">${name}</a>` : ''))
        .join('');
}

export function renderLinkPage(settings: ServerSettings, language: Language, target: LinkTarget): string {
    const t = getMessages(language);
    const { kind, appPath, inviteCode } = target;
    const storeLinks = renderStoreLinks(settings);
    return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="robots" content="noindex">
<title>Nookwell</title>
<style>${STYLES}</style>
</head>
<body>
<main>
<header>${LOGO}Nookwell</header>
<h1>${escapeHtml(t(`${kind}Heading`))}</h1>
<p>${escapeHtml(t(`${kind}Text`))}</p>
${inviteCode ? `<dl><dt>${escapeHtml(t('inviteCode'))}</dt><dd>${escapeHtml(inviteCode)}</dd></dl>` : ''}
<a class="open" href="${escapeHtml(APP_URL_PREFIX + appPath)}">${escapeHtml(t('open'))}</a>
<h2>${escapeHtml(t('helpHeading'))}</h2>
<p>${escapeHtml(t(storeLinks ? 'storeHelp' : 'employerHelp'))}</p>
<div class="stores">${storeLinks}</div>
</main>
</body>
</html>`;
}
