import { TEXT_LIMITS } from '../limits.ts';
import { auditEventSchema } from '../schemas/audit.ts';
import { createPageSchema, pageQuerySchema, riskColourSchema } from '../schemas/common.ts';
import { sectionSchema } from '../schemas/question.ts';
import { dashboardSchema, insightsSchema } from '../schemas/report.ts';
import { openRiskSchema } from '../schemas/risk.ts';
import { teamFilterSchema } from '../schemas/team.ts';
import { createLineSchema } from '../schemas/text.ts';
import type { RouteTable } from './route-definition.ts';

export const reportRoutes = {
    getDashboard: {
        method: 'GET',
        path: '/dashboard',
        summary: 'Get the dashboard figures',
        requiredRole: 'admin',
        requiredScope: 'any',
        query: teamFilterSchema,
        status: 200,
        response: dashboardSchema,
    },
    listOpenRisks: {
        method: 'GET',
        path: '/open-risks',
        summary: "List the organisation's open risk items, most serious first",
        requiredRole: 'admin',
        requiredScope: 'any',
        query: pageQuerySchema.extend({
            colour: riskColourSchema.exclude(['green']).optional(),
            section: sectionSchema.optional(),
            title: createLineSchema(TEXT_LIMITS.title).optional(),
            ...teamFilterSchema.shape,
        }),
        status: 200,
        response: createPageSchema(openRiskSchema),
    },
    getInsights: {
        method: 'GET',
        path: '/insights',
        summary: 'Get the most common risks and weekly trends',
        requiredRole: 'admin',
        requiredScope: 'any',
        query: teamFilterSchema,
        status: 200,
        response: insightsSchema,
    },
    listAuditEvents: {
        method: 'GET',
        path: '/audit-events',
        summary: 'List the audit log, newest first',
        requiredRole: 'admin',
        query: pageQuerySchema,
        status: 200,
        response: createPageSchema(auditEventSchema),
    },
} as const satisfies RouteTable;
