import type { RiskItem } from '@nookwell/contract';
import { Banner } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** The administrator's comment on an open risk item that they reopened. */
export function ReopeningNotice({ riskItem: { status, reopenComment } }: { riskItem: RiskItem }) {
    const { t } = useTranslation('compliance');
    if (status !== 'open' || !reopenComment) return null;
    return <Banner tone="warning" icon="rotate-ccw" title={t('check.reopened')} message={reopenComment} />;
}
