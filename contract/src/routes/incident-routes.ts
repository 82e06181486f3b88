import { createPageSchema, idParamsSchema } from '../schemas/common.ts';
import {
    incidentCountsSchema,
    incidentFollowUpSchema,
    incidentInputSchema,
    incidentMoveSchema,
    incidentSchema,
    incidentsQuerySchema,
} from '../schemas/incident.ts';
import { teamFilterSchema } from '../schemas/team.ts';
import { versionInputSchema } from '../schemas/version.ts';
import type { RouteTable } from './route-definition.ts';

export const incidentRoutes = {
    createIncident: {
        method: 'POST',
        path: '/incidents',
        summary: 'Report an accident or near miss, once per localId',
        requiredRole: 'employee',
        body: incidentInputSchema,
        status: 201,
        response: incidentSchema,
    },
    listIncidents: {
        method: 'GET',
        path: '/incidents',
        summary: "List the caller's accidents, or the organisation's for the workstation scope, latest first",
        requiredRole: 'employee',
        query: incidentsQuerySchema,
        status: 200,
        response: createPageSchema(incidentSchema),
    },
    countIncidents: {
        method: 'GET',
        path: '/incidents/counts',
        summary: 'Count the accidents that have no follow-up',
        requiredRole: 'admin',
        requiredScope: 'workstation',
        query: teamFilterSchema,
        status: 200,
        response: incidentCountsSchema,
    },
    getIncident: {
        method: 'GET',
        path: '/incidents/:id',
        summary: 'Get an accident record',
        requiredRole: 'admin',
        requiredScope: 'workstation',
        params: idParamsSchema,
        status: 200,
        response: incidentSchema,
    },
    updateIncident: {
        method: 'PUT',
        path: '/incidents/:id',
        summary: "Replace an accident record's follow-up, and correct its kind, date or time",
        requiredRole: 'admin',
        requiredScope: 'workstation',
        params: idParamsSchema,
        body: incidentFollowUpSchema.extend({ version: versionInputSchema }),
        status: 200,
        response: incidentSchema,
    },
    moveIncident: {
        method: 'PUT',
        path: '/incidents/:id/person',
        summary: 'Move an accident record that an administrator entered for the wrong person',
        requiredRole: 'admin',
        requiredScope: 'workstation',
        params: idParamsSchema,
        body: incidentMoveSchema,
        status: 200,
        response: incidentSchema,
    },
} as const satisfies RouteTable;
