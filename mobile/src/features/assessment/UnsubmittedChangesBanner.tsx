import { useAssessmentDraft } from '@shared/hooks/assessment/use-assessment-draft';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { Banner } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** Says what was submitted, while the draft holds changes that the submission missed. */
export function UnsubmittedChangesBanner({ onPress }: { onPress?: () => void }) {
    const { t } = useTranslation('assessment');
    const { formatDate } = useFormatters();
    const { draft, latest } = useAssessmentDraft();
    const count = draft && draft.unsubmittedQuestionIds.length + Number(draft.hasUnsubmittedNote);
    if (!count || !latest?.submittedAt || !latest.overallLevel) return null;
    return (
        <Banner
            isAlert={!onPress}
            tone="warning"
            icon="alert-circle"
            title={t('unsubmitted.title', { count })}
            message={t('unsubmitted.message', {
                count,
                date: formatDate(latest.submittedAt),
                level: t(`level.${latest.overallLevel}`),
            })}
            onPress={onPress}
        />
    );
}
