import { InfoPageForm } from '@features/editors/InfoPageForm';
import { RecordLoader } from '@features/editors/RecordLoader';
import type { ScreenProps } from '@shared/config/navigation';
import { useFreshInfoPage } from '@shared/hooks/editors/use-info-page-mutations';
import { useTranslation } from 'react-i18next';

function SavedInfoPageForm({ pageId }: { pageId: string }) {
    const { t } = useTranslation('editors');
    return (
        <RecordLoader title={t('info.editTitle')} query={useFreshInfoPage(pageId)}>
            {page => <InfoPageForm page={page} />}
        </RecordLoader>
    );
}

export function InfoPageEditorScreen({ route }: ScreenProps<'InfoPageEditor'>) {
    const pageId = route.params?.pageId;
    return pageId ? <SavedInfoPageForm key={pageId} pageId={pageId} /> : <InfoPageForm />;
}
