import { hasErrorCode } from '@shared/api/errors';
import { Banner, ErrorNotice } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** The error of choosing a team from a list, which has been reloaded since. */
export function TeamChangeError({ error }: { error: unknown }) {
    const { t } = useTranslation('teams');
    if (!hasErrorCode(error, 'edit_conflict', 'not_found')) return <ErrorNotice error={error} />;
    return <Banner isAlert tone="warning" icon="users" title={t('changedMeanwhile')} />;
}
