import * as z from 'zod';
import { emailSchema } from '../schemas/common.ts';
import { signInCodeSchema, userSchema } from '../schemas/user.ts';
import { workingDaysSchema, workingDaysUpdateSchema } from '../schemas/working-days.ts';
import type { RouteTable } from './route-definition.ts';

/** Only the caller can change these: no route names another user. */
export const personalRoutes = {
    getWorkingDays: {
        method: 'GET',
        path: '/me/working-days',
        summary: "Get the caller's working days",
        requiredRole: 'employee',
        status: 200,
        response: workingDaysSchema,
    },
    updateWorkingDays: {
        method: 'PATCH',
        path: '/me/working-days',
        summary: "Change the caller's working days, from today on",
        requiredRole: 'employee',
        body: workingDaysUpdateSchema,
        status: 200,
        response: workingDaysSchema,
    },
    requestEmailChange: {
        method: 'POST',
        path: '/me/email/request-code',
        summary: "E-mail a code to the caller's new address",
        requiredRole: 'employee',
        body: z.object({ email: emailSchema }),
        status: 204,
    },
    changeEmail: {
        method: 'POST',
        path: '/me/email/verify',
        summary: "Change the caller's address with the code that was sent to the new one",
        requiredRole: 'employee',
        body: z.object({ email: emailSchema, code: signInCodeSchema }),
        status: 200,
        response: userSchema,
    },
} as const satisfies RouteTable;
