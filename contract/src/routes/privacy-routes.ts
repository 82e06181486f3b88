import * as z from 'zod';
import { idSchema } from '../schemas/common.ts';
import {
    retentionPolicySchema,
    retentionPreviewQuerySchema,
    retentionPreviewSchema,
    retentionUpdateSchema,
} from '../schemas/retention.ts';
import type { RouteTable } from './route-definition.ts';

export const privacyRoutes = {
    exportPersonData: {
        method: 'GET',
        path: '/users/:id/data',
        summary: 'Export everything that the caller may see of another person, to answer an access request',
        requiredRole: 'admin',
        requiredScope: 'any',
        params: z.object({ id: idSchema }),
        status: 200,
        fileType: 'application/json',
    },
    getRetentionPolicy: {
        method: 'GET',
        path: '/orgs/current/retention',
        summary: 'Get the retention periods',
        requiredRole: 'employee',
        status: 200,
        response: retentionPolicySchema,
    },
    updateRetentionPolicy: {
        method: 'PUT',
        path: '/orgs/current/retention',
        summary: 'Replace the retention periods, which a daily job applies',
        requiredRole: 'owner',
        body: retentionUpdateSchema,
        status: 200,
        response: retentionPolicySchema,
    },
    previewRetention: {
        method: 'GET',
        path: '/orgs/current/retention/preview',
        summary: 'Count the records that the next daily job would delete under the given periods',
        requiredRole: 'owner',
        query: retentionPreviewQuerySchema,
        status: 200,
        response: retentionPreviewSchema,
    },
} as const satisfies RouteTable;
