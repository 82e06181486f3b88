import { TEXT_LIMITS } from '@nookwell/contract';
import { useDebouncedValue } from '@shared/hooks/use-debounced-value';
import { findUnopenableAddresses } from '@shared/lib/markdown';
import { Banner, IconButton, TextField, type IconName } from '@shared/ui';
import { useMemo, useRef } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DiagramButton } from './DiagramButton';
import { applyMarkdownFormat, insertDiagram, type MarkdownFormat, type TextSelection } from './markdown-formats';

const FORMAT_BUTTONS: { format: MarkdownFormat; icon: IconName }[] = [
    { format: 'heading', icon: 'type' },
    { format: 'bold', icon: 'bold' },
    { format: 'list', icon: 'list' },
    { format: 'link', icon: 'link' },
];

/** Long enough that an address is not reported while it is being typed. */
const LINK_CHECK_DELAY_MS = 800;

function UnopenableLinksNotice({ markdown }: { markdown: string }) {
    const { t } = useTranslation();
    const checkedMarkdown = useDebouncedValue(markdown, LINK_CHECK_DELAY_MS);
    const addresses = useMemo(() => findUnopenableAddresses(checkedMarkdown), [checkedMarkdown]);
    if (addresses.length === 0) return null;
    return (
        <Banner
            isAlert
            tone="warning"
            icon="link"
            title={t('markdown.unopenableLinks', { count: addresses.length })}
            message={[...addresses, t('markdown.linkHint')].join('\n')}
        />
    );
}

interface MarkdownFieldProps<Values extends FieldValues, Output> {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
    label: string;
}

export function MarkdownField<Values extends FieldValues, Output>({
    control,
    name,
    label,
}: MarkdownFieldProps<Values, Output>) {
    const { t } = useTranslation('editors');
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController({ control, name });
    const text = String(value);
    const selectionRef = useRef<TextSelection | null>(null);

    function editSelection(edit: (selection: TextSelection) => string) {
        const selection = selectionRef.current ?? { start: text.length, end: text.length };
        // The edit invalidates the offsets until the input reports its next selection.
        selectionRef.current = null;
        onChange(edit(selection));
    }

    function formatSelection(format: MarkdownFormat) {
        editSelection(selection => applyMarkdownFormat(text, selection, format, t('markdown.placeholder')));
    }

    return (
        <>
            <View role="toolbar" aria-label={t('markdown.toolbar')} className="flex-row gap-2">
                {FORMAT_BUTTONS.map(({ format, icon }) => (
                    <IconButton
                        key={format}
                        icon={icon}
                        label={t(`markdown.${format}`)}
                        onPress={() => formatSelection(format)}
                    />
                ))}
                <DiagramButton onSelect={name => editSelection(selection => insertDiagram(text, selection, name))} />
            </View>
            <TextField
                ref={ref}
                multiline
                label={label}
                hint={t('markdown.hint')}
                value={text}
                error={fieldState.error?.message}
                maxCharacters={TEXT_LIMITS.markdown}
                className="min-h-56"
                onChangeText={onChange}
                onBlur={onBlur}
                onSelectionChange={event => {
                    selectionRef.current = event.nativeEvent.selection;
                }}
            />
            <UnopenableLinksNotice markdown={text} />
        </>
    );
}
