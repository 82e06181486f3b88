import * as z from 'zod';
import { TEXT_LIMITS } from '../limits.ts';
import { accessEventSchema } from '../schemas/audit.ts';
import { createPageSchema, pageQuerySchema } from '../schemas/common.ts';
import { receivedInviteSchema } from '../schemas/invite.ts';
import { createLineSchema } from '../schemas/text.ts';
import {
    codeRequestSchema,
    codeVerificationSchema,
    meSchema,
    profileUpdateSchema,
    userSchema,
} from '../schemas/user.ts';
import type { RouteTable } from './route-definition.ts';

export const accountRoutes = {
    getHealth: {
        method: 'GET',
        path: '/health',
        summary: 'Report whether the database answers',
        requiredRole: 'anonymous',
        status: 200,
        response: z.object({ status: z.literal('ok') }),
    },
    requestCode: {
        method: 'POST',
        path: '/auth/request-code',
        summary: 'E-mail a sign-in code',
        requiredRole: 'anonymous',
        body: codeRequestSchema,
        status: 204,
    },
    verifyCode: {
        method: 'POST',
        path: '/auth/verify',
        summary: 'Exchange a sign-in code for a session token',
        requiredRole: 'anonymous',
        body: codeVerificationSchema,
        status: 200,
        response: z.object({ token: z.string(), user: userSchema.nullable() }),
    },
    signOut: {
        method: 'POST',
        path: '/auth/sign-out',
        summary: 'Revoke this session',
        requiredRole: 'verified',
        status: 204,
    },
    getMe: {
        method: 'GET',
        path: '/me',
        summary: 'Get the caller and their organisation',
        requiredRole: 'verified',
        status: 200,
        response: meSchema,
    },
    updateMe: {
        method: 'PATCH',
        path: '/me',
        summary: "Change the caller's profile",
        requiredRole: 'employee',
        body: profileUpdateSchema,
        status: 200,
        response: userSchema,
    },
    deleteAccount: {
        method: 'DELETE',
        path: '/me',
        summary: "Delete the caller's data and account",
        requiredRole: 'employee',
        status: 204,
    },
    listReceivedInvites: {
        method: 'GET',
        path: '/me/invites',
        summary: "List valid invites for the caller's address",
        requiredRole: 'verified',
        status: 200,
        response: createPageSchema(receivedInviteSchema),
    },
    setPushToken: {
        method: 'PUT',
        path: '/me/push-token',
        summary: 'Set or clear the push token of this session',
        requiredRole: 'employee',
        body: z.object({ token: createLineSchema(TEXT_LIMITS.pushToken).min(1).nullable() }),
        status: 204,
    },
    downloadMyData: {
        method: 'GET',
        path: '/me/data',
        summary: "Download the caller's records",
        requiredRole: 'employee',
        status: 200,
        fileType: 'application/json',
    },
    deleteMyData: {
        method: 'DELETE',
        path: '/me/data',
        summary: "Delete the caller's records",
        requiredRole: 'employee',
        status: 204,
    },
    listAccessEvents: {
        method: 'GET',
        path: '/me/access-history',
        summary: "List administrators' access to the caller's records, newest first",
        requiredRole: 'employee',
        query: pageQuerySchema,
        status: 200,
        response: createPageSchema(accessEventSchema),
    },
} as const satisfies RouteTable;
