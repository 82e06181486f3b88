import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useConfirmation } from '@shared/hooks/use-confirmation';
import { Banner } from '@shared/ui';
import { useTranslation } from 'react-i18next';

interface RestartBannerProps {
    startedAt: string;
    /** Advises the user to check that their answers still hold. */
    isOld: boolean;
    onRestart: () => void;
}

/** Shows the draft's date, and offers to start again. */
export function RestartBanner({ startedAt, isOld, onRestart }: RestartBannerProps) {
    const { t } = useTranslation('assessment');
    const { formatDate } = useFormatters();
    const requestConfirmation = useConfirmation();

    async function confirmRestart() {
        const isConfirmed = await requestConfirmation({
            title: t('restart.confirmTitle'),
            message: t('restart.confirmMessage'),
            confirmLabel: t('restart.action'),
            isDestructive: true,
        });
        if (isConfirmed) onRestart();
    }

    return (
        <Banner
            tone={isOld ? 'warning' : 'neutral'}
            title={t('restart.started', { date: formatDate(startedAt) })}
            message={isOld ? t('restart.old') : undefined}
            action={{ label: t('restart.action'), variant: 'surface', onPress: confirmRestart }}
        />
    );
}
