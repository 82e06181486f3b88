import type { EditorState } from '@shared/hooks/editors/use-record-editor';
import { getDifferingExcerpts } from '@shared/lib/editors/get-differing-excerpts';
import type { FieldConflict } from '@shared/lib/editors/merge-edits';
import { Banner, Button, Choice, ChoiceGroup, SectionHeading } from '@shared/ui';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

/** How each field of a form is shown in a conflict. Text, numbers and switches need no `format`. */
export type FieldDescriptions<Values> = {
    [Name in keyof Values]-?: { label: string; format?: (value: Values[Name]) => string };
};

export interface ConflictProps {
    editor: EditorState;
    /** The form's fields, and the fields of the items of its lists. */
    fields: FieldDescriptions<Record<string, never>>;
    getItemName?: (itemId: string) => string;
}

export function formatNumberedList(names: string[]): string {
    return names.map((name, index) => `${index + 1}. ${name}`).join('\n');
}

/** Both values of each field that the editor and someone else have changed, to choose from. */
export function ConflictChoices({ editor, fields, getItemName }: ConflictProps) {
    const { t } = useTranslation('editors');

    function formatValue({ fieldName }: FieldConflict, value: unknown): string {
        const format = fields[fieldName]?.format;
        if (format) return format(value as never);
        return typeof value === 'boolean' ? t(value ? 'conflict.on' : 'conflict.off') : String(value ?? '');
    }

    function getTitle({ fieldName, itemId }: FieldConflict): string {
        return [itemId && getItemName?.(itemId), fields[fieldName]?.label].filter(Boolean).join(' · ');
    }

    return (
        <>
            <Banner isAlert tone="warning" icon="users" title={t('conflict.heading')} message={t('conflict.message')} />
            {editor.conflict?.conflicts.map(conflict => {
                const [local, remote] = getDifferingExcerpts(
                    formatValue(conflict, conflict.local),
                    formatValue(conflict, conflict.remote)
                );
                const excerpts = { local, remote };
                return (
                    <Fragment key={conflict.key}>
                        <SectionHeading title={getTitle(conflict)} />
                        <ChoiceGroup label={getTitle(conflict)}>
                            {(['local', 'remote'] as const).map(side => (
                                <Choice
                                    key={side}
                                    label={t(`conflict.${side}`)}
                                    description={excerpts[side] || t('conflict.empty')}
                                    isSelected={editor.choices[conflict.key] === side}
                                    onPress={() => editor.chooseSide(conflict.key, side)}
                                />
                            ))}
                        </ChoiceGroup>
                    </Fragment>
                );
            })}
        </>
    );
}

export function ConflictFooter({ editor }: { editor: EditorState }) {
    const { t } = useTranslation('editors');
    const hasAllChoices = editor.conflict?.conflicts.every(({ key }) => key in editor.choices);
    return (
        <>
            <Button label={t('conflict.save')} disabled={!hasAllChoices} onPress={editor.saveChoices} />
            <Button variant="ghost" size="small" label={t('conflict.back')} onPress={editor.dismissConflict} />
        </>
    );
}
