import { InfoPageForm } from '@features/editors/InfoPageForm';
import { RecordLoader } from '@features/editors/RecordLoader';
import type { ScreenProps } from '@shared/config/navigation';
import { useInfoPages } from '@shared/hooks/info/use-info-pages';
import { useTranslation } from 'react-i18next';

function SavedInfoPageForm({ pageId }: { pageId: string }) {
    const { t } = useTranslation('editors');
    const query = useInfoPages();
    return (
        <RecordLoader title={t('info.editTitle')} query={query} record={query.data?.find(({ id }) => id === pageId)}>
            {page => <InfoPageForm page={page} />}
        </RecordLoader>
    );
}

export function InfoPageEditorScreen({ route }: ScreenProps<'InfoPageEditor'>) {
    const pageId = route.params?.pageId;
    return pageId ? <SavedInfoPageForm key={pageId} pageId={pageId} /> : <InfoPageForm />;
}
