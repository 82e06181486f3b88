import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { ApiError } from '../../../http/errors.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { importInvites, previewImport } from './import/import-invites.ts';
import { parseUpload } from './import/parse-upload.ts';

export function registerImportRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    registerRoute(app, apiRoutes.listImportColumns, ({ caller, query, body }) =>
        parseUpload(caller.orgId, body, query)
    );

    registerRoute(app, apiRoutes.importInvites, async ({ caller, query: { dryRun, ...selection }, body, reply }) => {
        const { columns, entries } = await parseUpload(caller.orgId, body, selection);
        if (!entries) {
            const indexes = columns.filter(column => column.hasAddresses).map(column => column.index);
            throw new ApiError(
                'import_column_required',
                `emailColumn must name a column of addresses: ${indexes.join(', ')}`
            );
        }
        return dryRun
            ? previewImport(dependencies.database, caller.orgId, entries, dependencies.clock.now())
            : importInvites(dependencies, { ...caller, ipAddress: reply.request.ip }, entries);
    });
}
