import * as z from 'zod';
import { assessmentSummarySchema, reassessmentSchema } from '../schemas/assessment.ts';
import { checkInSchema } from '../schemas/check-in.ts';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../schemas/common.ts';
import { grantableRoleSchema } from '../schemas/invite.ts';
import { trainingSummarySchema } from '../schemas/training.ts';
import { peopleCountsSchema, peopleQuerySchema, personSchema, userSchema } from '../schemas/user.ts';
import type { RouteTable } from './route-definition.ts';

export const peopleRoutes = {
    listPeople: {
        method: 'GET',
        path: '/users',
        summary: 'List people by name',
        requiredRole: 'admin',
        requiredScope: 'any',
        query: peopleQuerySchema,
        status: 200,
        response: createPageSchema(personSchema),
    },
    countPeople: {
        method: 'GET',
        path: '/users/counts',
        summary: 'Count the people of each filter',
        requiredRole: 'admin',
        requiredScope: 'any',
        query: peopleQuerySchema.pick({ teamId: true }),
        status: 200,
        response: peopleCountsSchema,
    },
    getPerson: {
        method: 'GET',
        path: '/users/:id',
        summary: 'Get one person, active or removed',
        requiredRole: 'admin',
        requiredScope: 'any',
        params: idParamsSchema,
        status: 200,
        response: personSchema,
    },
    changeRole: {
        method: 'PATCH',
        path: '/users/:id',
        summary: "Change a person's role",
        requiredRole: 'admin',
        params: idParamsSchema,
        body: z.object({ role: grantableRoleSchema }),
        status: 200,
        response: userSchema,
    },
    removePerson: {
        method: 'DELETE',
        path: '/users/:id',
        summary: 'Remove a person, keeping their records',
        requiredRole: 'admin',
        params: idParamsSchema,
        status: 204,
    },
    deletePersonData: {
        method: 'DELETE',
        path: '/users/:id/data',
        summary: "Delete a removed person's records",
        requiredRole: 'admin',
        params: idParamsSchema,
        status: 204,
    },
    listPersonAssessments: {
        method: 'GET',
        path: '/users/:id/assessments',
        summary: "List a person's submitted assessments, newest first",
        requiredRole: 'admin',
        requiredScope: 'any',
        params: idParamsSchema,
        query: pageQuerySchema,
        status: 200,
        response: createPageSchema(assessmentSummarySchema),
    },
    listPersonTraining: {
        method: 'GET',
        path: '/users/:id/training',
        summary: "List the training library with a person's completions",
        requiredRole: 'admin',
        requiredScope: 'workstation',
        params: idParamsSchema,
        status: 200,
        response: createPageSchema(trainingSummarySchema),
    },
    listPersonCheckIns: {
        method: 'GET',
        path: '/users/:id/checkins',
        summary: "List a person's check-ins, newest first",
        requiredRole: 'admin',
        requiredScope: 'wellbeing',
        params: idParamsSchema,
        query: pageQuerySchema,
        status: 200,
        response: createPageSchema(checkInSchema),
    },
    requestReassessment: {
        method: 'POST',
        path: '/users/:id/reassessment',
        summary: "Make a person's assessment due",
        requiredRole: 'admin',
        requiredScope: 'workstation',
        params: idParamsSchema,
        status: 200,
        response: reassessmentSchema,
    },
} as const satisfies RouteTable;
