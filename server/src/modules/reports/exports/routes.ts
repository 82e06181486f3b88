import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { recordExport } from '../../audit/access-history/record-access.ts';
import { recordAuditEvent } from '../../audit/audit-log/record-audit-event.ts';
import { getUser } from '../../accounts/members/queries.ts';
import { composeReport } from './compose-report.ts';
import { renderReport } from './pdf/render-report.ts';
import { getReportData } from './report-data.ts';
import { registerSummaryRoute } from './summary/routes.ts';
import { registerTableRoutes } from './tables/routes.ts';

export function registerExportRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    const { database, clock } = dependencies;
    registerRoute(app, apiRoutes.downloadAssessmentReport, async ({ caller, params, reply }) => {
        const now = clock.now();
        const data = await getReportData(database, caller, params.id);
        const { language } = await getUser(database, caller, caller.userId);
        const pdf = await renderReport(caller.orgId, composeReport(data, caller, language, now));
        if (!data.isOwnCopy) {
            const subjectId = data.assessment.userId;
            const createdAt = now.toISOString();
            await database.transaction().execute(async transaction => {
                await recordAuditEvent(transaction, { caller, type: 'assessment_exported', subjectId, createdAt });
                await recordExport({ database: transaction, clock }, caller, 'assessment', [subjectId]);
            });
        }
        reply.header('content-disposition', `attachment; filename="risk-assessment-${data.assessment.id}.pdf"`);
        return pdf;
    });

    registerTableRoutes(app, dependencies);
    registerSummaryRoute(app, dependencies);
}
