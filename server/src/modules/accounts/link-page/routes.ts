import { idSchema, inviteCodeSchema, languageSchema, LINK_PAGE_PATH } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { LINK_PAGE_POLICY, renderLinkPage, type LinkTarget } from './render-link-page.ts';

/** A link that was cut short or mistyped still opens the app. */
function parseLinkTarget(screen?: string, value?: string): LinkTarget {
    const inviteCode = inviteCodeSchema.safeParse(value).data;
    if (screen === 'join' && inviteCode) return { kind: 'invite', appPath: `join/${inviteCode}`, inviteCode };
    const requestId = idSchema.safeParse(value).data;
    if (screen === 'support' && requestId) return { kind: 'support', appPath: `support/${requestId}` };
    return { kind: 'app', appPath: '' };
}

/**
 * Serves the pages of `getLinkPageUrl`. They are made from the URL alone, so a mail scanner that opens one uses up
 * nothing, and a visitor learns nothing, not even whether the invite or request exists.
 */
export function registerLinkPageRoutes(app: FastifyInstance, { settings }: ServerDependencies): void {
    app.route<{ Params: { '*': string } }>({
        method: ['GET', 'HEAD'],
        url: `${LINK_PAGE_PATH}/*`,
        config: { requiredRole: 'anonymous' },
        schema: { hide: true },
        handler(request, reply) {
            const [language, screen, value] = request.params['*'].split('/');
            reply.type('text/html; charset=utf-8').header('content-security-policy', LINK_PAGE_POLICY);
            return renderLinkPage(settings, languageSchema.catch('en').parse(language), parseLinkTarget(screen, value));
        },
    });
}
