import type { AccessEvent } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { formatEmail } from '@shared/lib/format-email';
import { Row } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function AccessEventRow({ event }: { event: AccessEvent }) {
    const { t } = useTranslation('privacy');
    const { formatTime } = useFormatters();
    const byline = `${event.administratorName ?? t('access.formerAdministrator')} · ${formatTime(event.createdAt)}`;
    return (
        <Row
            icon={event.accessType === 'opened' ? 'eye' : 'share'}
            title={t(`access.${event.accessType}.${event.recordType}`)}
            subtitle={[byline, event.administratorEmail && formatEmail(event.administratorEmail)]
                .filter(Boolean)
                .join('\n')}
        />
    );
}
