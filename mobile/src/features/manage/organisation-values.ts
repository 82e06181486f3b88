import { organisationSettingsSchema, type Organisation, type SupportContact } from '@nookwell/contract';
import { parseIntegerInput } from '@shared/lib/parse-integer-input';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

export const organisationFormSchema = organisationSettingsSchema.required({ supportContacts: true }).extend({
    assessmentValidityDays: z
        .string()
        .transform(parseIntegerInput)
        .pipe(organisationSettingsSchema.shape.assessmentValidityDays),
});

export type OrganisationFormApi = UseFormReturn<
    z.input<typeof organisationFormSchema>,
    unknown,
    z.output<typeof organisationFormSchema>
>;

export function createContactValues({ id, name, phone, hours, countryCode }: Partial<SupportContact> & { id: string }) {
    return { id, name: name ?? '', phone: phone ?? '', hours: hours ?? '', countryCode: countryCode ?? null };
}

export function createOrganisationValues(organisation: Organisation) {
    return {
        name: organisation.name,
        assessmentValidityDays: String(organisation.assessmentValidityDays),
        supportResponseHours: organisation.supportResponseHours ?? '',
        supportContacts: organisation.supportContacts.map(createContactValues),
    };
}
