import { supportReplyInputSchema, TEXT_LIMITS } from '@nookwell/contract';
import { useSchemaForm } from '@shared/hooks/forms/use-schema-form';
import { Banner, FormSheet, FormTextField } from '@shared/ui';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

const formSchema = supportReplyInputSchema.pick({ text: true });

export interface ReplyLabels {
    title: string;
    /** States who will read the reply. */
    audience: string;
    /** States that the reply can be exported. */
    exportHint: string;
    submit: string;
}

interface ReplySheetProps {
    labels: ReplyLabels;
    onSend: (text: string) => void;
    onClose: () => void;
}

export function ReplySheet({ labels, onSend, onClose }: ReplySheetProps) {
    const { t } = useTranslation('support');
    const { control, formState, handleSubmit } = useSchemaForm(formSchema, { text: '' });
    // A second tap can arrive before the render that removes the sheet.
    const hasSubmitted = useRef(false);

    function submitReply({ text }: { text: string }) {
        if (hasSubmitted.current) return;
        hasSubmitted.current = true;
        onSend(text);
        onClose();
    }

    return (
        <FormSheet
            title={labels.title}
            submitLabel={labels.submit}
            isDirty={formState.isDirty}
            onSubmit={() => handleSubmit(submitReply)()}
            onClose={onClose}
        >
            <Banner icon="send" title={labels.audience} />
            <FormTextField
                control={control}
                name="text"
                label={t('replies.field')}
                hint={labels.exportHint}
                maxCharacters={TEXT_LIMITS.supportMessage}
                multiline
                autoFocus
            />
        </FormSheet>
    );
}
