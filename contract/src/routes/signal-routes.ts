import { createPageSchema, idParamsSchema, pageQuerySchema } from '../schemas/common.ts';
import { signalContactInputSchema, signalEntrySchema, signalSummarySchema } from '../schemas/signal.ts';
import type { RouteTable } from './route-definition.ts';

export const signalRoutes = {
    listSignals: {
        method: 'GET',
        path: '/signals',
        summary: 'List the other people who may need support, longest waiting first',
        requiredRole: 'admin',
        requiredScope: 'wellbeing',
        query: pageQuerySchema,
        status: 200,
        response: createPageSchema(signalSummarySchema),
    },
    getSignalEntry: {
        method: 'GET',
        path: '/users/:id/signals',
        summary: 'Get why a person may need support, with their recent moods and earlier contacts',
        requiredRole: 'admin',
        requiredScope: 'wellbeing',
        params: idParamsSchema,
        status: 200,
        response: signalEntrySchema,
    },
    recordContact: {
        method: 'POST',
        path: '/users/:id/contacts',
        summary: 'Record that a person who may need support was contacted, once per localId',
        requiredRole: 'admin',
        requiredScope: 'wellbeing',
        params: idParamsSchema,
        body: signalContactInputSchema,
        status: 201,
        response: signalEntrySchema,
    },
} as const satisfies RouteTable;
