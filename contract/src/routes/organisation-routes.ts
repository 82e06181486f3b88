import * as z from 'zod';
import { createPageSchema, idSchema, nameSchema, administratorSchema } from '../schemas/common.ts';
import {
    checkInScheduleUpdateSchema,
    organisationInputSchema,
    organisationSchema,
    organisationUpdateSchema,
} from '../schemas/organisation.ts';
import { membershipSchema } from '../schemas/user.ts';
import type { RouteTable } from './route-definition.ts';

export const organisationRoutes = {
    createOrganisation: {
        method: 'POST',
        path: '/orgs',
        summary: 'Create an organisation with the caller as its owner',
        requiredRole: 'verified',
        body: organisationInputSchema,
        status: 201,
        response: membershipSchema,
    },
    updateOrganisation: {
        method: 'PUT',
        path: '/orgs/current',
        summary: "Replace the organisation's settings",
        requiredRole: 'admin',
        body: organisationUpdateSchema,
        status: 200,
        response: organisationSchema,
    },
    updateSchedule: {
        method: 'PUT',
        path: '/orgs/current/schedule',
        summary: 'Replace the daily check-in schedule',
        requiredRole: 'admin',
        body: checkInScheduleUpdateSchema,
        status: 200,
        response: organisationSchema,
    },
    transferOwnership: {
        method: 'POST',
        path: '/orgs/current/transfer',
        summary: 'Make another member the owner, and the caller an administrator',
        requiredRole: 'owner',
        body: z.object({ userId: idSchema }),
        status: 200,
        response: membershipSchema,
    },
    deleteOrganisation: {
        method: 'DELETE',
        path: '/orgs/current',
        summary: 'Delete the organisation and all its records; name must repeat its name',
        requiredRole: 'owner',
        body: z.object({ name: nameSchema }),
        status: 204,
    },
    listAdministrators: {
        method: 'GET',
        path: '/administrators',
        summary: 'List the administrators with their scopes',
        requiredRole: 'employee',
        status: 200,
        response: createPageSchema(administratorSchema),
    },
} as const satisfies RouteTable;
