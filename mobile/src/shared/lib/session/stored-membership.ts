import { membershipSchema } from '@nookwell/contract';
import * as z from 'zod';

const format1Schema = z.looseObject({
    organisation: z.looseObject({
        id: z.string(),
        supportContactName: z.string().nullable(),
        supportContactPhone: z.string().nullable(),
        supportResponseHours: z.string().nullable(),
    }),
});

/** Format 1 holds one support contact. It becomes the same list item as in the database migration. */
function migrateFormat1Membership({ organisation, ...membership }: z.output<typeof format1Schema>) {
    const { id, supportContactName: name, supportContactPhone: phone, supportResponseHours: hours } = organisation;
    const supportContacts = name === null && phone === null ? [] : [{ id, name, phone, hours, countryCode: null }];
    return membershipSchema.parse({ ...membership, organisation: { ...organisation, supportContacts } });
}

export const STORED_MEMBERSHIP_SCHEMAS = { 1: format1Schema.transform(migrateFormat1Membership), 2: membershipSchema };
