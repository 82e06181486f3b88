import { WorkspaceChangeRow } from '@features/assessment/WorkspaceChangeRow';
import { getAssessmentExpiry, type Assessment } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useMe } from '@shared/hooks/session';
import { Row, RowGroup } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** Links from the user's latest assessment to its answers, the history and a reassessment. */
export function AssessmentLinks({ assessment, isDue }: { assessment: Assessment; isDue: boolean }) {
    const { t } = useTranslation('assessment');
    const navigation = useNavigation();
    const { formatDate } = useFormatters();
    const { organisation, user } = useMe();
    const expiry = getAssessmentExpiry(
        assessment.submittedAt ?? assessment.startedAt,
        organisation.assessmentValidityDays,
        user.reviewDueAt
    );

    return (
        <RowGroup footer={isDue ? undefined : t('result.validUntil', { date: formatDate(expiry) })}>
            <Row
                icon="list"
                title={t('result.answers')}
                onPress={() =>
                    navigation.navigate('AssessmentDetail', { assessmentId: assessment.id, view: 'answers' })
                }
            />
            <Row icon="archive" title={t('history.title')} onPress={() => navigation.navigate('AssessmentHistory')} />
            {!isDue && <WorkspaceChangeRow />}
        </RowGroup>
    );
}
