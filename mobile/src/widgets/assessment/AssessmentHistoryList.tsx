import { AssessmentRow } from '@entities/assessment/AssessmentRow';
import { NotAssessedState } from '@features/assessment/AssessmentEmptyStates';
import { useNavigation } from '@react-navigation/native';
import { useAssessmentHistory } from '@shared/hooks/assessment/use-assessment-history';
import { QueryList, Screen } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function AssessmentHistoryList() {
    const { t } = useTranslation('assessment');
    const navigation = useNavigation();
    const query = useAssessmentHistory();
    return (
        <Screen body="fixed" title={t('history.title')}>
            <QueryList
                query={query}
                renderItem={assessment => (
                    <AssessmentRow
                        assessment={assessment}
                        onPress={() => navigation.navigate('AssessmentDetail', { assessmentId: assessment.id })}
                    />
                )}
                empty={
                    <NotAssessedState
                        illustration="history"
                        title={t('history.emptyTitle')}
                        message={t('history.emptyMessage')}
                    />
                }
            />
        </Screen>
    );
}
