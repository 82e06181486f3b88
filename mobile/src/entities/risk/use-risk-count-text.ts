import { useTranslation } from 'react-i18next';

/** The counts above 0, such as "2 red · 1 amber", or an empty string. */
export function useRiskCountText({ redCount, amberCount }: { redCount: number; amberCount: number }): string {
    const { t } = useTranslation('assessment');
    return [
        redCount > 0 && t('summary.redCount', { count: redCount }),
        amberCount > 0 && t('summary.amberCount', { count: amberCount }),
    ]
        .filter(Boolean)
        .join(' · ');
}
