import type { ImportColumn } from '@nookwell/contract';
import { useTranslation } from 'react-i18next';

/** Returns a function that gives a column's header, or else its number. */
export function useColumnName(): (column: ImportColumn) => string {
    const { t } = useTranslation('inviteImport');
    return ({ name, index }) => name || t('column', { count: index + 1 });
}
