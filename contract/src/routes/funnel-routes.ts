import { createPageSchema } from '../schemas/common.ts';
import {
    funnelEntrySchema,
    funnelQuerySchema,
    funnelSchema,
    funnelTeamFilterSchema,
    teamFunnelSchema,
} from '../schemas/funnel.ts';
import type { RouteTable } from './route-definition.ts';

export const funnelRoutes = {
    getFunnel: {
        method: 'GET',
        path: '/funnel',
        summary: 'Count the employees who were invited, have joined, are assessed and are signed off',
        requiredRole: 'admin',
        requiredScope: 'workstation',
        query: funnelTeamFilterSchema,
        status: 200,
        response: funnelSchema,
    },
    listFunnelEntries: {
        method: 'GET',
        path: '/funnel/people',
        summary: 'List the people of a funnel figure: members by name, then invites by address',
        requiredRole: 'admin',
        requiredScope: 'workstation',
        query: funnelQuerySchema,
        status: 200,
        response: createPageSchema(funnelEntrySchema),
    },
    listTeamFunnels: {
        method: 'GET',
        path: '/funnel/teams',
        summary: 'List the funnel of each team that has people, the highest assessed share first',
        requiredRole: 'admin',
        requiredScope: 'workstation',
        status: 200,
        response: createPageSchema(teamFunnelSchema),
    },
} as const satisfies RouteTable;
