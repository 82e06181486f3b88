import { type AssessmentDetail } from '@nookwell/contract';
import { useMe } from '@shared/hooks/session';
import { useAdministrators } from '@shared/hooks/support/use-administrators';
import { Button, Hint } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** An administrator may sign off their own assessment only if nobody else can. */
export function SignOffButton({ assessment, onPress }: { assessment: AssessmentDetail; onPress: () => void }) {
    const { t } = useTranslation('compliance');
    const isOwnAssessment = useMe().user.id === assessment.userId;
    const signerCount =
        useAdministrators().data?.items.filter(({ adminScope }) => adminScope !== 'wellbeing').length ?? 1;
    if (isOwnAssessment && signerCount > 1) return <Hint icon="info" text={t('signOff.ownAssessment')} />;
    return <Button icon="user-check" label={t('signOff.action')} onPress={onPress} />;
}
