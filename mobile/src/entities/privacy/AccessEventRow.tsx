import type { AccessEvent } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { Row } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function AccessEventRow({ event }: { event: AccessEvent }) {
    const { t } = useTranslation('privacy');
    const { formatTime } = useFormatters();
    return (
        <Row
            icon={event.accessType === 'opened' ? 'eye' : 'share'}
            title={t(`access.${event.accessType}.${event.recordType}`)}
            subtitle={`${event.administratorName ?? t('access.formerAdministrator')} · ${formatTime(event.createdAt)}`}
        />
    );
}
