import { RowAvatar } from '@entities/people/RowAvatar';
import { RiskLevelBadge } from '@entities/risk/RiskBadges';
import { useRiskCountText } from '@entities/risk/use-risk-count-text';
import type { AssessmentSummary } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { Row } from '@shared/ui';
import { useTranslation } from 'react-i18next';

interface AssessmentRowProps {
    assessment: AssessmentSummary;
    /** Titles the row with the person's name instead of the date. */
    showsPerson?: boolean;
    onPress: () => void;
}

export function AssessmentRow({ assessment, showsPerson = false, onPress }: AssessmentRowProps) {
    const { t } = useTranslation('assessment');
    const { formatDate, formatDay } = useFormatters();
    const { person, overallLevel, signOff } = assessment;
    const submittedAt = assessment.submittedAt ?? assessment.startedAt;

    const countText = useRiskCountText(assessment);
    const details = [showsPerson && formatDay(submittedAt), signOff && t('signOff.title')].filter(Boolean);

    return (
        <Row
            leading={showsPerson && <RowAvatar name={person.displayName} />}
            title={showsPerson ? person.displayName : formatDate(submittedAt)}
            subtitle={[countText || t('summary.noRisks'), details.join(' · ')].filter(Boolean).join('\n')}
            trailing={overallLevel && <RiskLevelBadge level={overallLevel} isShort />}
            hasChevron={!showsPerson}
            onPress={onPress}
        />
    );
}
