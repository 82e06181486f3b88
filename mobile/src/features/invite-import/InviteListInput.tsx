import { COUNT_LIMITS, MAX_INVITE_IMPORT_BYTES } from '@nookwell/contract';
import { useDeviceServices } from '@shared/context/device-services';
import type { StaffList } from '@shared/hooks/invite-import/use-invite-import';
import { FileTooLargeError } from '@shared/lib/device/types';
import { Button, Card, Introduction, Screen, Text, TextField } from '@shared/ui';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ListErrorNotice } from './ListErrorNotice';

const MIME_TYPES = [
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    // Android file providers report a CSV file under any of these types.
    'text/csv',
    'text/comma-separated-values',
    'text/tab-separated-values',
    'text/plain',
    'application/csv',
    'application/vnd.ms-excel',
];

interface InviteListInputProps {
    pastedText: string;
    onPastedTextChange: (text: string) => void;
    /** A rejection is shown on this screen. */
    onSubmit: (list: StaffList) => Promise<void>;
}

export function InviteListInput({ pastedText, onPastedTextChange, onSubmit }: InviteListInputProps) {
    const { t } = useTranslation('inviteImport');
    const { files } = useDeviceServices();

    function readPastedList() {
        const bytes = new TextEncoder().encode(pastedText);
        if (bytes.length > MAX_INVITE_IMPORT_BYTES) throw new FileTooLargeError(bytes.length, MAX_INVITE_IMPORT_BYTES);
        return { name: t('pastedList'), bytes };
    }

    const {
        mutate: submitList,
        error,
        isPending,
        variables: pendingSource,
    } = useMutation({
        async mutationFn(source: 'file' | 'text') {
            const list =
                source === 'text'
                    ? readPastedList()
                    : await files.pickFile({ mimeTypes: MIME_TYPES, maxByteCount: MAX_INVITE_IMPORT_BYTES });
            if (!list) return;
            const { name, bytes } = list;
            await onSubmit({ name: name ?? t('chosenFile'), bytes });
        },
    });

    return (
        <Screen
            title={t('title')}
            footer={
                <>
                    <ListErrorNotice error={error} />
                    <Button
                        label={t('preview')}
                        isLoading={isPending && pendingSource === 'text'}
                        disabled={isPending || pastedText.trim() === ''}
                        onPress={() => submitList('text')}
                    />
                </>
            }
        >
            <Introduction title={t('heading')} message={t('introduction')} />
            <Card className="gap-3">
                <Button
                    variant="surface"
                    icon="upload"
                    label={t('chooseFile')}
                    isLoading={isPending && pendingSource === 'file'}
                    disabled={isPending}
                    onPress={() => submitList('file')}
                />
                <Text variant="footnote" tone="muted" className="text-center">
                    {t('fileHint', { count: COUNT_LIMITS.rowsPerInviteImport })}
                </Text>
            </Card>
            <TextField
                label={t('paste')}
                hint={t('pasteHint')}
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
