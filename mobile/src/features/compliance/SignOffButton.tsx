import { type AssessmentDetail } from '@nookwell/contract';
import { useMe } from '@shared/hooks/session';
import { useAdministrators } from '@shared/hooks/support/use-administrators';
import { useConfirmation } from '@shared/hooks/use-confirmation';
import { Button, Hint } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/**
 * An administrator may sign off their own assessment only if nobody else can. The button asks first if a red risk is
 * open and has no open action.
 */
export function SignOffButton({ assessment, onPress }: { assessment: AssessmentDetail; onPress: () => void }) {
    const { t } = useTranslation(['compliance', 'reviews']);
    const requestConfirmation = useConfirmation();
    const isOwnAssessment = useMe().user.id === assessment.userId;
    const signerCount =
        useAdministrators().data?.items.filter(({ adminScope }) => adminScope !== 'wellbeing').length ?? 1;
    if (isOwnAssessment && signerCount > 1) return <Hint icon="info" text={t('signOff.ownAssessment')} />;

    async function handlePress() {
        const titles = assessment.riskItems
            .filter(
                ({ colour, status, action }) => colour === 'red' && status === 'open' && (!action || action.completedAt)
            )
            .map(({ title }) => title);
        const isConfirmed =
            titles.length === 0 ||
            (await requestConfirmation({
                title: t('reviews:signOff.openRiskTitle', { count: titles.length }),
                message: titles.join('\n'),
                confirmLabel: t('reviews:signOff.openRiskConfirm'),
            }));
        if (isConfirmed) onPress();
    }

    return <Button icon="user-check" label={t('signOff.action')} onPress={handlePress} />;
}
