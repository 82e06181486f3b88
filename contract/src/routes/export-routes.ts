import * as z from 'zod';
import { calendarDateSchema } from '../schemas/common.ts';
import { teamFilterSchema } from '../schemas/team.ts';
import type { RouteTable } from './route-definition.ts';

const FILE_TYPES = {
    csv: 'text/csv',
    xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
} as const;

const tableQuerySchema = teamFilterSchema.extend({ includeLeavers: z.stringbool().optional() });

/** `from` and `to` are inclusive. */
const summaryQuerySchema = teamFilterSchema
    .extend({ from: calendarDateSchema, to: calendarDateSchema })
    .refine(({ from, to }) => from <= to, { path: ['to'], error: 'to must not be before from' });

const TABLES = {
    people: { content: 'people and their assessment status', requiredScope: 'workstation' },
    risks: { content: 'current risk items', requiredScope: 'workstation' },
    training: { content: 'training completions', requiredScope: 'workstation' },
    incidents: { content: 'accidents and near misses, always with those of leavers', requiredScope: 'workstation' },
    'audit-log': { content: 'the audit log, oldest first, always with leavers', requiredScope: 'all' },
} as const;

function defineTableRoute(name: keyof typeof TABLES, extension: keyof typeof FILE_TYPES) {
    return {
        method: 'GET',
        path: `/exports/${name}.${extension}`,
        summary: `Export ${TABLES[name].content}`,
        requiredRole: 'admin',
        requiredScope: TABLES[name].requiredScope,
        query: tableQuerySchema,
        status: 200,
        fileType: FILE_TYPES[extension],
    } as const;
}

export const exportRoutes = {
    exportPeople: defineTableRoute('people', 'csv'),
    exportPeopleWorkbook: defineTableRoute('people', 'xlsx'),
    exportRisks: defineTableRoute('risks', 'csv'),
    exportRisksWorkbook: defineTableRoute('risks', 'xlsx'),
    exportTraining: defineTableRoute('training', 'csv'),
    exportTrainingWorkbook: defineTableRoute('training', 'xlsx'),
    exportIncidents: defineTableRoute('incidents', 'csv'),
    exportIncidentsWorkbook: defineTableRoute('incidents', 'xlsx'),
    exportAuditLog: defineTableRoute('audit-log', 'csv'),
    exportAuditLogWorkbook: defineTableRoute('audit-log', 'xlsx'),
    exportComplianceSummary: {
        method: 'GET',
        path: '/exports/compliance-summary.pdf',
        summary: 'Export the compliance figures of the organisation or a team for a period',
        requiredRole: 'admin',
        requiredScope: 'workstation',
        query: summaryQuerySchema,
        status: 200,
        fileType: 'application/pdf',
    },
} as const satisfies RouteTable;
