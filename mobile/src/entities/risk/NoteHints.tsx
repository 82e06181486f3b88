import { Hint } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** Says who reads a note that the user writes on their own record. */
export function OwnNoteHint({ isConfidential }: { isConfidential: boolean }) {
    const { t } = useTranslation('compliance');
    return <Hint icon="eye" text={t(isConfidential ? 'readers.ownConfidential' : 'readers.own')} />;
}

/**
 * Says who reads a note that an administrator writes on the record of `name`. `isExported` is false for a note that
 * spreadsheets and PDFs omit, such as any on a confidential risk item.
 */
export function AdministratorNoteHint({ name, isExported }: { name: string; isExported: boolean }) {
    const { t } = useTranslation('compliance');
    return <Hint icon="eye" text={t(isExported ? 'readers.person' : 'readers.personUnexported', { name })} />;
}
