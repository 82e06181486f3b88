import type { Language } from '../schemas/common.ts';

export const APP_URL_PREFIX = 'nookwell://';
export const LINK_PAGE_PATH = '/open';

/** A screen of the app. The empty path only opens it. */
export type AppPath = '' | `join/${string}` | `support/${string}`;

/** Mail and chat apps strip `nookwell://` links, so a message links to the server's page that opens `appPath`. */
export function getLinkPageUrl(publicUrl: string, language: Language, appPath: AppPath = ''): string {
    return `${publicUrl}${LINK_PAGE_PATH}/${language}/${appPath}`;
}
