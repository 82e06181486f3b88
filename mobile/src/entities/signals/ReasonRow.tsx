import type { SignalReason } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { Row } from '@shared/ui';
import { useTranslation } from 'react-i18next';

const ICONS = { not_safe: 'alert-triangle', confidential_answer: 'lock', low_week: 'trending-down' } as const;

export function ReasonRow({ reason: { kind, date, questionText, optionLabel } }: { reason: SignalReason }) {
    const { t } = useTranslation('signals');
    const { formatDate } = useFormatters();
    const dateText = t(questionText ? 'entry.answeredOn' : 'entry.lastOn', { date: formatDate(date) });
    return (
        <Row
            icon={ICONS[kind]}
            title={optionLabel ?? t(`kind.${kind}`)}
            subtitle={[questionText, dateText].filter(Boolean).join('\n')}
        />
    );
}
