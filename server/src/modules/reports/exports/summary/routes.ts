import { apiRoutes, getCalendarDate } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../../dependencies.ts';
import { ApiError } from '../../../../http/errors.ts';
import { registerRoute } from '../../../../http/register-route.ts';
import { getUser } from '../../../accounts/members/queries.ts';
import { getOrganisation } from '../../../accounts/organisations/queries.ts';
import { recordAuditEvent } from '../../../audit/audit-log/record-audit-event.ts';
import { findTeamName } from '../find-team-name.ts';
import { renderReport } from '../pdf/render-report.ts';
import { composeSummary } from './compose-summary.ts';
import { getSummaryFigures } from './figures.ts';

/** The summary names no employee, so it is in the audit log but in nobody's access history. */
export function registerSummaryRoute(app: FastifyInstance, { database, clock }: ServerDependencies): void {
    registerRoute(app, apiRoutes.exportComplianceSummary, async ({ caller, query, reply }) => {
        const now = clock.now();
        const teamName = await findTeamName(database, caller.orgId, query.teamId);
        // Zeros for a merged or deleted team would read as a clean record.
        if (query.teamId && !teamName) throw new ApiError('not_found', `teamId ${query.teamId} does not exist`);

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
