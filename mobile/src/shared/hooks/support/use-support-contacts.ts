import type { SupportContact } from '@nookwell/contract';
import { useSessionStore } from '@shared/lib/session/session-store';

import { useCountryCode } from './use-country-code';

/** The employer's contacts for the person's country, then those for all countries. Empty without a membership. */
export function useSupportContacts(): SupportContact[] {
    const countryCode = useCountryCode();
    const contacts = useSessionStore(state => state.me?.organisation.supportContacts) ?? [];
    return [
        ...contacts.filter(contact => countryCode !== null && contact.countryCode === countryCode),
        ...contacts.filter(contact => contact.countryCode === null),
    ];
}
