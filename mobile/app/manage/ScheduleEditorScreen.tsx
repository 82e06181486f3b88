import { RecordLoader } from '@features/editors/RecordLoader';
import { ScheduleForm } from '@features/manage/ScheduleForm';
import { useFreshOrganisation } from '@shared/hooks/manage/use-organisation-mutations';
import { useTranslation } from 'react-i18next';

export function ScheduleEditorScreen() {
    const { t } = useTranslation('manage');
    return (
        <RecordLoader title={t('schedule.title')} query={useFreshOrganisation()}>
            {organisation => <ScheduleForm organisation={organisation} />}
        </RecordLoader>
    );
}
