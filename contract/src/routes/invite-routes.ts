import * as z from 'zod';
import { createPageSchema, emailSchema, idParamsSchema } from '../schemas/common.ts';
import {
    importLayoutSchema,
    importSelectionSchema,
    inviteAcceptanceSchema,
    inviteDeliverySchema,
    inviteImportResultSchema,
    inviteInputSchema,
    inviteSchema,
    leaverSchema,
} from '../schemas/invite.ts';
import { membershipSchema, peopleQuerySchema } from '../schemas/user.ts';
import type { RouteTable } from './route-definition.ts';

// The server tells a workbook from text by its bytes.
const IMPORT_BODY_TYPES = {
    bodyType: 'text/csv',
    otherBodyTypes: [
        'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
        'application/octet-stream',
        'text/plain',
    ],
} as const;

export const inviteRoutes = {
    listInvites: {
        method: 'GET',
        path: '/invites',
        summary: 'List unused invites by address',
        requiredRole: 'admin',
        query: peopleQuerySchema.omit({ filter: true }),
        status: 200,
        response: createPageSchema(inviteSchema),
    },
    listLeavers: {
        method: 'GET',
        path: '/invites/leavers',
        summary: 'List the removed people who had an address, last removed first',
        requiredRole: 'admin',
        query: z.object({ email: emailSchema }),
        status: 200,
        response: createPageSchema(leaverSchema),
    },
    createInvite: {
        method: 'POST',
        path: '/invites',
        summary: 'Invite an address, replacing its unused invite',
        requiredRole: 'admin',
        body: inviteInputSchema,
        status: 201,
        response: inviteSchema,
    },
    resendInvite: {
        method: 'POST',
        path: '/invites/:id/resend',
        summary: 'Renew an invite and e-mail it again',
        requiredRole: 'admin',
        params: idParamsSchema,
        status: 200,
        response: inviteSchema,
    },
    revokeInvite: {
        method: 'DELETE',
        path: '/invites/:id',
        summary: 'Revoke an unused invite',
        requiredRole: 'admin',
        params: idParamsSchema,
        status: 204,
    },
    acceptInvite: {
        method: 'POST',
        path: '/invites/accept',
        summary: 'Join an organisation',
        requiredRole: 'verified',
        body: inviteAcceptanceSchema,
        status: 200,
        response: membershipSchema,
    },
    listImportColumns: {
        method: 'POST',
        path: '/invites/import/columns',
        summary: "List a staff list's sheets, and its columns with sample values",
        requiredRole: 'admin',
        query: importSelectionSchema.pick({ sheet: true }),
        ...IMPORT_BODY_TYPES,
        status: 200,
        response: importLayoutSchema,
    },
    importInvites: {
        method: 'POST',
        path: '/invites/import',
        summary: 'Invite the employees of a workbook, CSV file or list, and update teams; dryRun previews',
        requiredRole: 'admin',
        query: importSelectionSchema.extend({ dryRun: z.stringbool().default(false) }),
        ...IMPORT_BODY_TYPES,
        status: 200,
        response: inviteImportResultSchema,
    },
    getInviteDelivery: {
        method: 'GET',
        path: '/invites/delivery',
        summary: 'Count unused invites by the state of their e-mail',
        requiredRole: 'admin',
        status: 200,
        response: inviteDeliverySchema,
    },
} as const satisfies RouteTable;
