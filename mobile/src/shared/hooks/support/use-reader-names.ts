import type { PersonReference } from '@nookwell/contract';
import { useTranslation } from 'react-i18next';

/** Returns a function that joins display names as "A, B and C". Hermes has no `Intl.ListFormat`. */
export function useReaderNames(): (readers: PersonReference[]) => string {
    const { t } = useTranslation('support');
    return readers => {
        const names = readers.map(reader => reader.displayName);
        const second = names.pop() ?? '';
        return names.length === 0 ? second : t('readers.pair', { first: names.join(', '), second });
    };
}
