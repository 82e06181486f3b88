import { MAX_INVITE_IMPORT_BYTES } from '@nookwell/contract';
import { ApiError } from '@shared/api/errors';
import { FileTooLargeError } from '@shared/lib/device/types';
import { Banner, ErrorNotice } from '@shared/ui';
import { useTranslation } from 'react-i18next';

const MAX_MEGABYTES = MAX_INVITE_IMPORT_BYTES / 1024 ** 2;

/** The error of reading a list. Reading sends no mail, so `rate_limited` means that the parse queue is full. */
export function ListErrorNotice({ error }: { error: unknown }) {
    const { t } = useTranslation('inviteImport');

    function getMessage(): string | undefined {
        if (error instanceof FileTooLargeError) return t('tooLarge', { count: MAX_MEGABYTES });
        if (!(error instanceof ApiError)) return undefined;
        if (error.code === 'import_unreadable' && error.rowNumber) return t('badQuote', { count: error.rowNumber });
        return error.code === 'rate_limited' ? t('busy') : undefined;
    }

    const message = getMessage();
    return message ? (
        <Banner isAlert tone="danger" icon="alert-circle" title={message} />
    ) : (
        <ErrorNotice error={error} />
    );
}
