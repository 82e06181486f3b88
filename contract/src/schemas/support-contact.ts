import * as z from 'zod';
import { COUNT_LIMITS, TEXT_LIMITS } from '../limits.ts';
import { getDialString, isCountryCode } from '../rules/phone-number.ts';
import { localIdSchema } from './common.ts';
import { allowBlank, createLineSchema, normalisePastedText } from './text.ts';

export const supportContactSchema = z.object({
    id: z.string(),
    name: z.string().nullable(),
    phone: z.string().nullable(),
    hours: z.string().nullable(),
    /** ISO 3166-1. `null` shows the contact in every country. */
    countryCode: z.string().nullable(),
});
export type SupportContact = z.infer<typeof supportContactSchema>;

export const supportContactInputSchema = z
    .object({
        /** Chosen by the client. Concurrent edits are merged per id. */
        id: localIdSchema,
        name: allowBlank(createLineSchema(TEXT_LIMITS.contact)),
        phone: allowBlank(
            createLineSchema(40)
                .overwrite(normalisePastedText)
                .refine(text => text === '' || getDialString(text) !== undefined, 'phone must be a phone number')
        ),
        hours: allowBlank(createLineSchema(TEXT_LIMITS.contact)),
        countryCode: allowBlank(
            z
                .string()
                .trim()
                .toUpperCase()
                .refine(code => code === '' || isCountryCode(code), 'countryCode must be an ISO 3166-1 alpha-2 code')
        ),
    })
    .refine(({ name, phone }) => name !== null || phone !== null, {
        path: ['name'],
        message: 'name or phone is required',
    });

export const supportContactListInputSchema = z
    .array(supportContactInputSchema)
    .max(COUNT_LIMITS.supportContacts)
    .refine(contacts => new Set(contacts.map(({ id }) => id)).size === contacts.length, 'each id must be unique');
