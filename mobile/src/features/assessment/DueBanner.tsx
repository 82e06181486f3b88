import { useNavigation } from '@react-navigation/native';
import type { DueReason } from '@shared/hooks/assessment/use-assessment-state';
import { Banner } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { useIsDueVisible } from './use-is-due-visible';

/** Shows the `dueReason` of a submitted assessment. A press opens the Assessment screen. */
export function DueBanner({ dueReason }: { dueReason: DueReason | null }) {
    const { t } = useTranslation('assessment');
    const navigation = useNavigation();
    const isVisible = useIsDueVisible(dueReason);
    if (!isVisible || dueReason === null || dueReason === 'never_submitted') return null;
    return (
        <Banner
            icon="clock"
            title={t('due.title')}
            message={t(`due.${dueReason}`)}
            onPress={() => navigation.navigate('Assessment')}
        />
    );
}
