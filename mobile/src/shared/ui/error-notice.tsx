import { useErrorMessage } from '@shared/hooks/errors/use-error-message';
import { useTranslation } from 'react-i18next';
import { Banner } from './banner';

interface ErrorNoticeProps {
    /** The error of a failed request. Nothing is rendered without one. */
    error: unknown;
    onRetry?: () => void;
}

export function ErrorNotice({ error, onRetry }: ErrorNoticeProps) {
    const { t } = useTranslation();
    const getErrorMessage = useErrorMessage();
    if (!error) return null;
    return (
        <Banner
            isAlert
            tone="danger"
            icon="alert-circle"
            title={getErrorMessage(error)}
            action={onRetry && { label: t('actions.retry'), variant: 'surface', onPress: onRetry }}
        />
    );
}
