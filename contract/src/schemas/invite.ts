import * as z from 'zod';
import { adminScopeSchema, emailSchema, idSchema, languageSchema, nameSchema, timestampSchema } from './common.ts';
import { normalisePastedText } from './text.ts';

export const INVITE_CODE_LENGTH = 8;

/** Omits the look-alike characters 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

// The slashes are percent-encoded where a mail scanner has wrapped the link in its own.
const INVITE_LINK_PATTERN = /(?:\/|%2F)join(?:\/|%2F)([A-Z\d]{8})\b/i;

function normaliseInviteCode(text: string): string {
    const pastedText = normalisePastedText(text);
    const code = INVITE_LINK_PATTERN.exec(pastedText)?.[1] ?? pastedText;
    return code.replace(/[\s.\u2010-\u2015-]/g, '').toUpperCase();
}

export const inviteCodeSchema = z
    .string()
    .overwrite(normaliseInviteCode)
    .regex(/^[A-Z\d]{8}$/, `inviteCode must be ${INVITE_CODE_LENGTH} letters or digits`);

/** Invites and role changes never grant `owner`. */
export const grantableRoleSchema = z.enum(['employee', 'admin']);
export type GrantableRole = z.infer<typeof grantableRoleSchema>;

export const inviteSchema = z.object({
    id: z.string(),
    code: z.string(),
    orgId: z.string(),
    role: grantableRoleSchema,
    adminScope: adminScopeSchema,
    email: z.string(),
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
    usedBy: z.string().nullable(),
    mailStatus: z.enum(['pending', 'sent', 'failed']),
    /** Whether the invite is for a removed person who had the address. Null if it does not say. */
    isReturning: z.boolean().nullable().default(null),
});
export type Invite = z.infer<typeof inviteSchema>;

export const inviteInputSchema = z.object({
    email: emailSchema,
    role: grantableRoleSchema,
    /** Only the owner may set it. */
    adminScope: adminScopeSchema.optional(),
    /**
     * The removed user whose records the invited person gets, or null for someone new. If it is omitted, they get the
     * records of a removed user who had the address only by joining under that user's name.
     */
    returningUserId: idSchema.nullable().optional(),
});
export type InviteInput = z.infer<typeof inviteInputSchema>;

/** A removed person, by their latest membership. */
export const leaverSchema = z.object({ id: z.string(), displayName: z.string(), removedAt: timestampSchema });
export type Leaver = z.infer<typeof leaverSchema>;

export const inviteAcceptanceSchema = z.object({
    inviteCode: inviteCodeSchema,
    displayName: nameSchema,
    language: languageSchema.optional(),
});

/** An invite as its recipient sees it. */
export const receivedInviteSchema = inviteSchema
    .pick({ code: true, role: true, expiresAt: true })
    .extend({ organisationName: z.string(), inviterEmail: z.string() });
export type ReceivedInvite = z.infer<typeof receivedInviteSchema>;

/** Counts from 0. Unlike `z.coerce`, it does not read an empty parameter as 0. */
const indexParameterSchema = z
    .string()
    .regex(/^\d{1,5}$/, 'must be an index from 0')
    .transform(Number);

export const importSelectionSchema = z.object({
    /** Defaults to the first sheet of a workbook that holds an address. */
    sheet: indexParameterSchema.optional(),
    /** `all` reads every address of each line. Required when several columns hold addresses. */
    emailColumn: z.union([z.literal('all'), indexParameterSchema]).optional(),
    teamColumn: indexParameterSchema.optional(),
});
export type ImportSelection = z.infer<typeof importSelectionSchema>;

const importColumnSchema = z.object({
    index: z.int(),
    /** The header, or an empty string. */
    name: z.string(),
    samples: z.array(z.string()),
    hasAddresses: z.boolean(),
});
export type ImportColumn = z.infer<typeof importColumnSchema>;

export const importLayoutSchema = z.object({
    /** The sheets that hold addresses. A text file is one sheet without a name. */
    sheets: z.array(z.object({ index: z.int(), name: z.string() })),
    /** The filled columns. Empty for a plain list of addresses. */
    columns: z.array(importColumnSchema),
});
export type ImportLayout = z.infer<typeof importLayoutSchema>;

const skipReasonSchema = z.enum([
    'missing_email',
    'invalid_email',
    'invalid_team',
    'duplicate',
    'already_member',
    'already_invited',
]);
export type SkipReason = z.infer<typeof skipReasonSchema>;

export const inviteImportResultSchema = z.object({
    invited: z.array(z.object({ email: z.string(), role: z.literal('employee'), team: z.string().nullable() })),
    /** `rowNumber` counts from 1, as a spreadsheet does. `value` is the address cell. */
    skipped: z.array(z.object({ rowNumber: z.int(), reason: skipReasonSchema, value: z.string() })),
    /** The members and invited people among `skipped` who move to another team. */
    teamChanges: z.array(
        z.object({ rowNumber: z.int(), email: z.string(), team: z.string(), previousTeam: z.string().nullable() })
    ),
    /** The addresses among `invited` of people who were removed from the organisation. */
    removedEmails: z.array(z.string()),
});
export type InviteImportResult = z.infer<typeof inviteImportResultSchema>;

/** The organisation's unused invites, counted by `mailStatus`. */
export const inviteDeliverySchema = z.object({
    pendingCount: z.int(),
    sentCount: z.int(),
    failedCount: z.int(),
    /** When the last pending e-mail is expected to go out. Null if none is pending. */
    estimatedCompletionAt: timestampSchema.nullable(),
    /** Whether an e-mail is being retried after a fault of the mail server. */
    isDelayed: z.boolean(),
});
