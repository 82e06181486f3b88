import { apiRoutes, getCalendarDate } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../../dependencies.ts';
import { registerRoute } from '../../../../http/register-route.ts';
import { getUser } from '../../../accounts/members/queries.ts';
import { getOrganisation } from '../../../accounts/organisations/queries.ts';
import { getTeam } from '../../../accounts/teams/queries.ts';
import { recordAuditEvent } from '../../../audit/audit-log/record-audit-event.ts';
import { renderReport } from '../pdf/render-report.ts';
import { composeSummary } from './compose-summary.ts';
import { getSummaryFigures } from './figures.ts';

/** The summary names no employee, so it is in the audit log but in nobody's access history. */
export function registerSummaryRoute(app: FastifyInstance, { database, clock }: ServerDependencies): void {
    registerRoute(app, apiRoutes.exportComplianceSummary, async ({ caller, query, reply }) => {
        const now = clock.now();
        // A merged or deleted team is a 404, since its zeros would state that nothing happened.
        const teamName = query.teamId && (await getTeam(database, caller.orgId, query.teamId)).name;
        const content = composeSummary({
            ...query,
            ...(await getSummaryFigures(database, caller, query, now)),
            organisationName: (await getOrganisation(database, caller.orgId)).name,
            teamName,
            authorName: caller.displayName,
            language: (await getUser(database, caller, caller.userId)).language,
            today: getCalendarDate(now, caller.timezone),
        });
        const pdf = await renderReport(caller.orgId, content);
        const detail = [teamName, `${query.from} – ${query.to}`].filter(Boolean).join(' · ');
        await recordAuditEvent(database, { caller, type: 'summary_exported', detail, createdAt: now.toISOString() });
        reply.header('content-disposition', 'attachment; filename="compliance-summary.pdf"');
        return pdf;
    });
}
