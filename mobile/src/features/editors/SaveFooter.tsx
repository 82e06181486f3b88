import type { EditorState } from '@shared/hooks/editors/use-record-editor';
import { Banner, Button, ErrorNotice } from '@shared/ui';
import { useTranslation } from 'react-i18next';

function SaveNotice({ editor }: { editor: EditorState }) {
    const { t } = useTranslation('editors');
    if (editor.saveState === 'saving') return null;
    if (editor.saveState === 'unconfirmed')
        return <Banner isAlert tone="warning" icon="wifi-off" title={t('save.unconfirmed')} />;
    if (editor.error) return <ErrorNotice error={editor.error} />;
    if (editor.isDeleted) return <Banner isAlert tone="warning" icon="trash-2" title={t('save.deleted')} />;
    if (editor.status === 'invalid') return <Banner isAlert tone="warning" icon="users" title={t('save.invalid')} />;
    if (editor.status === 'savedWithNewerEdits' && editor.hasUnsavedEdits) {
        return <Banner isAlert icon="edit-3" title={t('save.newerEdits')} />;
    }
    return null;
}

interface SaveFooterProps {
    editor: EditorState;
    label?: string;
    disabled?: boolean;
    onInvalid?: () => void;
}

/** The Save button, below the outcome of the last save. */
export function SaveFooter({ editor, label, disabled, onInvalid }: SaveFooterProps) {
    const { t } = useTranslation(['editors', 'common']);
    return (
        <>
            <SaveNotice editor={editor} />
            <Button
                label={editor.isDeleted ? t('save.asNew') : (label ?? t('common:actions.save'))}
                isLoading={editor.saveState === 'saving' || editor.status === 'saved'}
                disabled={disabled}
                onPress={() => void editor.saveEdits(onInvalid)}
            />
        </>
    );
}
