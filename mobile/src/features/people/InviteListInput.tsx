import { COUNT_LIMITS, MAX_INVITE_IMPORT_BYTES, type InviteImportResult } from '@nookwell/contract';
import { useDeviceServices } from '@shared/context/device-services';
import { useErrorMessage } from '@shared/hooks/errors/use-error-message';
import { previewInvites } from '@shared/hooks/people/use-invites';
import { FileTooLargeError } from '@shared/lib/device/types';
import { Banner, Button, Card, Screen, Text, TextField } from '@shared/ui';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

// Android file providers report a CSV file under any of these types.
const CSV_MIME_TYPES = [
    'text/csv',
    'text/comma-separated-values',
    'text/tab-separated-values',
    'text/plain',
    'application/csv',
    'application/vnd.ms-excel',
];
const BYTES_PER_MEGABYTE = 1024 * 1024;

export interface PreviewedInviteList {
    name: string;
    bytes: Uint8Array;
    preview: InviteImportResult;
}

interface InviteListInputProps {
    pastedText: string;
    onPastedTextChange: (text: string) => void;
    onPreview: (list: PreviewedInviteList) => void;
}

export function InviteListInput({ pastedText, onPastedTextChange, onPreview }: InviteListInputProps) {
    const { t } = useTranslation('people');
    const { files } = useDeviceServices();
    const getErrorMessage = useErrorMessage();

    function readPastedList() {
        const bytes = new TextEncoder().encode(pastedText);
        if (bytes.length > MAX_INVITE_IMPORT_BYTES) throw new FileTooLargeError(bytes.length, MAX_INVITE_IMPORT_BYTES);
        return { name: t('bulk.pastedList'), bytes };
    }

    const {
        mutate: loadPreview,
        error,
        isPending,
        variables: pendingSource,
    } = useMutation({
        async mutationFn(source: 'file' | 'text') {
            const list =
                source === 'text'
                    ? readPastedList()
                    : await files.pickFile({ mimeTypes: CSV_MIME_TYPES, maxByteCount: MAX_INVITE_IMPORT_BYTES });
            if (!list) return;
            const { name, bytes } = list;
            onPreview({ name: name ?? t('bulk.chosenFile'), bytes, preview: await previewInvites(bytes) });
        },
    });

    const errorMessage =
        error instanceof FileTooLargeError
            ? t('bulk.tooLarge', { count: MAX_INVITE_IMPORT_BYTES / BYTES_PER_MEGABYTE })
            : error && getErrorMessage(error);

    return (
        <Screen
            title={t('bulk.title')}
            footer={
                <>
                    {errorMessage && <Banner isAlert tone="danger" icon="alert-circle" title={errorMessage} />}
                    <Button
                        label={t('bulk.preview')}
                        isLoading={isPending && pendingSource === 'text'}
                        disabled={isPending || pastedText.trim() === ''}
                        onPress={() => loadPreview('text')}
                    />
                </>
            }
        >
            <Text variant="heading">{t('bulk.heading')}</Text>
            <Text tone="muted">{t('bulk.introduction')}</Text>
            <Card className="gap-3">
                <Button
                    variant="surface"
                    icon="upload"
                    label={t('bulk.chooseFile')}
                    isLoading={isPending && pendingSource === 'file'}
                    disabled={isPending}
                    onPress={() => loadPreview('file')}
                />
                <Text variant="footnote" tone="muted" className="text-center">
                    {t('bulk.fileHint', { count: COUNT_LIMITS.rowsPerInviteImport })}
                </Text>
            </Card>
            <TextField
                label={t('bulk.paste')}
                hint={t('bulk.pasteHint')}
                value={pastedText}
                onChangeText={onPastedTextChange}
                className="min-h-36"
                multiline
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
            />
        </Screen>
    );
}
