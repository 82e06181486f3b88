import { infoPageInputSchema, TEXT_LIMITS, type InfoPage } from '@nookwell/contract';
import { useCloseEditor } from '@shared/hooks/editors/use-close-editor';
import { useEditorForm } from '@shared/hooks/editors/use-editor-form';
import { useDeleteInfoPage, useSaveInfoPage } from '@shared/hooks/editors/use-info-page-mutations';
import { getNextFieldProps } from '@shared/lib/get-next-field-props';
import { FormTextField } from '@shared/ui';
import { MarkdownView } from '@shared/ui/markdown-view';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ContentPreview } from './ContentPreview';
import { DestructiveAction } from './DestructiveAction';
import { EditorScreen } from './EditorScreen';
import { MarkdownField } from './MarkdownField';

function DeletePageAction({ page, onDeleted }: { page: InfoPage; onDeleted: () => void }) {
    const { t } = useTranslation(['editors', 'common']);
    const mutation = useDeleteInfoPage(page.id);
    return (
        <DestructiveAction
            label={t('info.delete')}
            confirmation={{
                title: t('deleteTitle', { title: page.title }),
                message: t('info.deleteMessage'),
                confirmLabel: t('common:actions.delete'),
            }}
            mutation={mutation}
            onConfirm={() => mutation.mutate(undefined, { onSuccess: onDeleted })}
        />
    );
}

export function InfoPageForm({ page }: { page?: InfoPage }) {
    const { t } = useTranslation('editors');
    const savedValues = useMemo(() => ({ title: page?.title ?? '', markdown: page?.markdown ?? '' }), [page]);
    const form = useEditorForm(infoPageInputSchema, savedValues);
    const closeEditor = useCloseEditor(form.formState.isDirty);
    const saveMutation = useSaveInfoPage(page?.id);
    const [title, markdown] = useWatch({ control: form.control, name: ['title', 'markdown'] });

    return (
        <EditorScreen
            title={t(page ? 'info.editTitle' : 'info.newTitle')}
            form={form}
            saveMutation={saveMutation}
            onSaved={() => closeEditor(t('info.saved'))}
            preview={
                <ContentPreview title={title}>{markdown.trim() && <MarkdownView markdown={markdown} />}</ContentPreview>
            }
        >
            <FormTextField
                control={form.control}
                name="title"
                label={t('titleField')}
                maxCharacters={TEXT_LIMITS.title}
                {...getNextFieldProps(form, 'markdown')}
            />
            <MarkdownField control={form.control} name="markdown" label={t('info.markdown')} />
            {page && <DeletePageAction page={page} onDeleted={() => closeEditor(t('info.deleted'))} />}
        </EditorScreen>
    );
}
