import { RecordLoader } from '@features/editors/RecordLoader';
import { OrganisationForm } from '@features/manage/OrganisationForm';
import { useFreshOrganisation } from '@shared/hooks/manage/use-organisation-mutations';
import { useTranslation } from 'react-i18next';

export function OrganisationSettingsScreen() {
    const { t } = useTranslation('manage');
    return (
        <RecordLoader title={t('organisation.title')} query={useFreshOrganisation()}>
            {organisation => <OrganisationForm organisation={organisation} />}
        </RecordLoader>
    );
}
