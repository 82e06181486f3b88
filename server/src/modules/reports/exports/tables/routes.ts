import { basename } from 'node:path/posix';
import { Readable } from 'node:stream';
import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../../dependencies.ts';
import { registerRoute } from '../../../../http/register-route.ts';
import { getUser } from '../../../accounts/members/queries.ts';
import { getTeam } from '../../../accounts/teams/queries.ts';
import { recordAuditEvent } from '../../../audit/audit-log/record-audit-event.ts';
import { generateCsv } from '../formats/csv.ts';
import { createTable } from '../formats/table.ts';
import { generateWorkbook } from '../formats/workbook.ts';
import { getMessages } from '../messages.ts';
import { auditLogExport } from './audit-log-export.ts';
import { incidentsExport } from './incidents-export.ts';
import { peopleExport } from './people-export.ts';
import { risksExport } from './risks-export.ts';
import { trainingExport } from './training-export.ts';

const TABLE_ROUTES = [
    [peopleExport, apiRoutes.exportPeople, apiRoutes.exportPeopleWorkbook],
    [risksExport, apiRoutes.exportRisks, apiRoutes.exportRisksWorkbook],
    [trainingExport, apiRoutes.exportTraining, apiRoutes.exportTrainingWorkbook],
    [incidentsExport, apiRoutes.exportIncidents, apiRoutes.exportIncidentsWorkbook],
    [auditLogExport, apiRoutes.exportAuditLog, apiRoutes.exportAuditLogWorkbook],
] as const;

export function registerTableRoutes(app: FastifyInstance, { database, clock }: ServerDependencies): void {
    for (const [tableExport, ...routes] of TABLE_ROUTES) {
        for (const route of routes) {
            registerRoute(app, route, async ({ caller, query, reply }) => {
                const { language } = await getUser(database, caller, caller.userId);
                // A merged or deleted team is a 404, since its empty table would state that nothing happened.
                const teamName = query.teamId && (await getTeam(database, caller.orgId, query.teamId)).name;
                await recordAuditEvent(database, {
                    caller,
                    type: tableExport.auditEventType,
                    detail: teamName,
                    createdAt: clock.now().toISOString(),
                });
                const context = { database, clock, caller, language, t: getMessages(language), ...query };
                const table = createTable(context, tableExport);
                const isCsv = route.fileType === 'text/csv';
                if (isCsv) reply.type('text/csv; charset=utf-8');
                reply.header('content-disposition', `attachment; filename="${basename(route.path)}"`);
                const chunks = isCsv ? generateCsv(table, language) : generateWorkbook(table);
                return Readable.from(chunks, { objectMode: false }).on('error', () => {
                    // An HTTP/1.0 proxy takes a normal close for the end of the file.
                    if (reply.raw.headersSent) reply.raw.socket?.resetAndDestroy();
                });
            });
        }
    }
}
