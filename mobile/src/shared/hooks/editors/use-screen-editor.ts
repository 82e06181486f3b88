import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { NetworkError } from '@shared/api/errors';
import { useDiscardGuard } from '@shared/hooks/forms/use-discard-guard';
import type { VersionedRecord } from '@shared/lib/editors/record-writer';
import { showToast } from '@shared/ui';
import { useEffect, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecordEditor, type RecordEditorOptions } from './use-record-editor';

/**
 * `useRecordEditor` for a screen. It closes with `savedMessage` after a save, asks before edits are discarded, and
 * reports the outcome of a save that ends after the screen was left.
 */
export function useScreenEditor<Stored extends VersionedRecord, Values extends FieldValues, Body extends object>({
    savedMessage,
    ...options
}: RecordEditorOptions<Stored, Values, Body> & { savedMessage: string }) {
    const { t } = useTranslation('editors');
    const navigation = useNavigation();
    const route = useRoute();
    const isOpen = useRef(true);
    useEffect(() => {
        isOpen.current = true;
        return () => {
            isOpen.current = false;
        };
    }, []);

    const editor = useRecordEditor(options, (outcome, error) => {
        if (outcome?.status === 'saved') return closeEditor(savedMessage);
        if (isOpen.current) return;
        if (outcome?.status === 'savedWithNewerEdits') return showToast(t('save.newerEditsDiscarded'), 'danger');
        showToast(t(error instanceof NetworkError ? 'save.unconfirmedToast' : 'save.failedToast'), 'danger');
    });
    const { disableGuard } = useDiscardGuard(editor.hasUnsavedEdits, editor.saveState);

    function closeEditor(toastMessage: string) {
        showToast(toastMessage);
        if (!isOpen.current) return;
        isOpen.current = false;
        disableGuard();
        // Removes this screen, also when another one has opened above it during the request.
        navigation.dispatch({ ...StackActions.pop(), source: route.key, target: navigation.getState()?.key });
    }

    return { ...editor, closeEditor };
}
