import { infoPageInputSchema, TEXT_LIMITS, type InfoPage } from '@nookwell/contract';
import { useScreenEditor } from '@shared/hooks/editors/use-screen-editor';
import { infoPageApi, useDeleteInfoPage } from '@shared/hooks/editors/use-info-page-mutations';
import { getNextFieldProps } from '@shared/lib/get-next-field-props';
import { FormTextField } from '@shared/ui';
import { MarkdownView } from '@shared/ui/markdown-view';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ContentPreview } from './ContentPreview';
import type { FieldDescriptions } from './ConflictChoices';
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
    const editor = useScreenEditor({
        record: page,
        api: infoPageApi,
        schema: infoPageInputSchema,
        getValues: ({ title, markdown }) => ({ title, markdown }),
        initialValues: { title: '', markdown: '' },
        savedMessage: t('info.saved'),
    });
    const { form, record } = editor;
    const fields: FieldDescriptions<Pick<InfoPage, 'title' | 'markdown'>> = {
        title: { label: t('titleField') },
        markdown: { label: t('info.markdown') },
    };
    const [title, markdown] = useWatch({ control: form.control, name: ['title', 'markdown'] });

    return (
        <EditorScreen
            title={t(record ? 'info.editTitle' : 'info.newTitle')}
            editor={editor}
            fields={fields}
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
            {record && <DeletePageAction page={record} onDeleted={() => editor.closeEditor(t('info.deleted'))} />}
        </EditorScreen>
    );
}
