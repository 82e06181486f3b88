import * as z from 'zod';
import { TEXT_LIMITS } from '../limits.ts';
import {
    adminScopeSchema,
    emailSchema,
    languageSchema,
    localIdSchema,
    nameSchema,
    pageQuerySchema,
    riskColourSchema,
    timestampSchema,
} from './common.ts';
import { grantableRoleSchema, inviteCodeSchema } from './invite.ts';
import { organisationSchema } from './organisation.ts';
import { teamFilterSchema } from './team.ts';
import { createLineSchema, normalisePastedText } from './text.ts';

const roleSchema = z.enum(['employee', 'admin', 'owner']);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z.object({
    id: z.string(),
    orgId: z.string(),
    email: z.string(),
    displayName: z.string(),
    role: roleSchema,
    /** What an administrator handles. It has no effect for an employee, and is `all` for the owner. */
    adminScope: adminScopeSchema.default('all'),
    /** The language of the user's e-mails and exports, and of a starter set that they import. */
    language: languageSchema,
    muteReminder: z.boolean(),
    createdAt: timestampSchema,
    removedAt: timestampSchema.nullable(),
    /** A check-in, request or draft with an earlier `createdAt` is rejected with `data_deleted`. */
    dataDeletedAt: timestampSchema.nullable(),
    /** The start of the user's own review date, on which an earlier assessment becomes due. */
    reviewDueAt: timestampSchema.nullable().default(null),
});
export type User = z.infer<typeof userSchema>;

export const membershipSchema = z.object({ organisation: organisationSchema, user: userSchema });
export type Membership = z.infer<typeof membershipSchema>;

/** Both fields are null for a verified person who has no organisation. */
export const meSchema = z.object({ organisation: organisationSchema.nullable(), user: userSchema.nullable() });
export type Me = z.infer<typeof meSchema>;

export const profileUpdateSchema = z
    .object({ displayName: nameSchema, language: languageSchema, muteReminder: z.boolean() })
    .partial();

export const roleChangeSchema = z
    .object({ role: grantableRoleSchema, adminScope: adminScopeSchema })
    .partial()
    .refine(change => change.role ?? change.adminScope, 'role or adminScope is required');
export type RoleChange = z.infer<typeof roleChangeSchema>;

export const SIGN_IN_CODE_LENGTH = 6;

export const signInCodeSchema = z
    .string()
    .overwrite(code => normalisePastedText(code).replace(/[\s.\u2010-\u2015-]/g, ''))
    .regex(/^\d{6}$/, `code must be ${SIGN_IN_CODE_LENGTH} digits`);

export const codeRequestSchema = z.object({ email: emailSchema, language: languageSchema.optional() });

export const codeVerificationSchema = z.object({
    email: emailSchema,
    code: signInCodeSchema,
    /** A random id. The used code stays valid for it, so that a request whose response was lost can be repeated. */
    localId: localIdSchema.optional(),
    inviteCode: inviteCodeSchema.optional(),
    displayName: nameSchema.optional(),
    language: languageSchema.optional(),
});

/** One row of the People list. */
export const personSchema = userSchema
    .pick({ id: true, orgId: true, email: true, displayName: true, role: true, createdAt: true, removedAt: true })
    .extend({
        adminScope: adminScopeSchema,
        lastAssessmentAt: timestampSchema.nullable(),
        /** Of the answers within the caller's scope. */
        overallLevel: riskColourSchema.nullable(),
        isAssessmentDue: z.boolean(),
        teamId: z.string().nullable().default(null),
        /** Always null for a caller with scope `workstation`. */
        lastCheckInAt: timestampSchema.nullable(),
        /** The `timezone` of that check-in. */
        lastCheckInTimezone: z.string().nullable().default(null),
    });
export type Person = z.infer<typeof personSchema>;

const peopleFilterSchema = z.enum(['all', 'high_risk', 'due', 'administrators', 'removed']);
export type PeopleFilter = z.infer<typeof peopleFilterSchema>;

export const peopleQuerySchema = pageQuerySchema.extend({
    /** Matches part of the name or e-mail address, whatever the case or accents. */
    search: createLineSchema(TEXT_LIMITS.search).optional(),
    filter: peopleFilterSchema.default('all'),
    role: roleSchema.optional(),
    isAssessmentDue: z.stringbool().optional(),
    ...teamFilterSchema.shape,
});

/** What a list of members or invites is narrowed to, besides its filter. */
export type PeopleSearch = Pick<z.output<typeof peopleQuerySchema>, 'search' | 'teamId'>;

export const peopleCountsSchema = z.record(z.enum([...peopleFilterSchema.options, 'invited']), z.int());
export type PeopleCounts = z.infer<typeof peopleCountsSchema>;
