import * as z from 'zod';
import { calendarDateSchema, idParamsSchema, idSchema } from '../schemas/common.ts';
import { teamFilterSchema } from '../schemas/team.ts';
import type { RouteTable } from './route-definition.ts';

export const MAX_BULK_SIGN_OFF_COUNT = 2000;

export const reviewRoutes = {
    listLowRiskReviews: {
        method: 'GET',
        path: '/reviews/low-risk',
        summary:
            "List the oldest unsigned assessments that are green in the caller's scope, without their own and those with a note",
        requiredRole: 'admin',
        requiredScope: 'workstation',
        query: teamFilterSchema,
        status: 200,
        response: z.object({ assessmentIds: z.array(z.string()) }),
    },
    signOffLowRisk: {
        method: 'POST',
        path: '/reviews/low-risk/sign-off',
        summary: 'Sign off those of the given assessments that are still low risk and await sign-off',
        requiredRole: 'admin',
        requiredScope: 'workstation',
        body: z.object({ assessmentIds: z.array(idSchema).min(1).max(MAX_BULK_SIGN_OFF_COUNT) }),
        status: 200,
        /** A repeated request returns the same count. */
        response: z.object({ signedCount: z.int() }),
    },
    getReviewDate: {
        method: 'GET',
        path: '/users/:id/review-date',
        summary: "Get a person's own review date, unless they have submitted an assessment since it",
        requiredRole: 'admin',
        requiredScope: 'workstation',
        params: idParamsSchema,
        status: 200,
        response: z.object({ date: z.string().nullable() }),
    },
    setReviewDate: {
        method: 'PUT',
        path: '/users/:id/review-date',
        summary: "Set or clear the future date on which a person's assessment becomes due",
        requiredRole: 'admin',
        requiredScope: 'workstation',
        params: idParamsSchema,
        body: z.object({ date: calendarDateSchema.nullable(), previousDate: calendarDateSchema.nullable() }),
        status: 204,
    },
} as const satisfies RouteTable;
