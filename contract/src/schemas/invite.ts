import * as z from 'zod';
import { adminScopeSchema, emailSchema, languageSchema, nameSchema, timestampSchema } from './common.ts';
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
});
export type Invite = z.infer<typeof inviteSchema>;

export const inviteInputSchema = z.object({
    email: emailSchema,
    role: grantableRoleSchema,
    /** Only the owner may set it. */
    adminScope: adminScopeSchema.optional(),
});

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

const skipReasonSchema = z.enum([
    'missing_email',
    'invalid_email',
    'invalid_role',
    'duplicate',
    'already_member',
    'already_invited',
]);
export type SkipReason = z.infer<typeof skipReasonSchema>;

export const inviteImportResultSchema = z.object({
    invited: z.array(z.object({ email: z.string(), role: grantableRoleSchema })),
    /** `rowNumber` counts from 1, as a spreadsheet does. */
    skipped: z.array(z.object({ rowNumber: z.int(), reason: skipReasonSchema })),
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
