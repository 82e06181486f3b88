import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { importInvites, previewImport } from './import/import-invites.ts';
import { parseUpload } from './import/parse-upload.ts';

export function registerImportRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    registerRoute(app, apiRoutes.listImportColumns, ({ caller, query, body }) =>
        parseUpload(caller.orgId, { bytes: body, ...query, isLayoutOnly: true })
    );

    registerRoute(app, apiRoutes.importInvites, async ({ caller, query: { dryRun, ...selection }, body, reply }) => {
        const { entries } = await parseUpload(caller.orgId, { bytes: body, ...selection });
        return dryRun
            ? previewImport(dependencies.database, caller.orgId, entries, dependencies.clock.now())
            : importInvites(dependencies, { ...caller, ipAddress: reply.request.ip }, entries);
    });
}
