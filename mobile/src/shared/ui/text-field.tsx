import { countCodePoints } from '@nookwell/contract';
import { MAX_FONT_SCALE } from '@shared/constants/type-scale';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useTheme } from '@shared/hooks/theme/use-theme';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { useImperativeHandle, useRef, useState, type ComponentRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, TextInput, View, type TextInputProps } from 'react-native';
import { FieldError } from './field-error';
import { Text } from './text';

// A single-line field shows its counter only near the limit.
const COUNTER_THRESHOLD_RATIO = 0.8;

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'value'> {
    label: string;
    value: string;
    error?: string;
    hint?: string;
    /** The limit in code points. Longer text shows an error and is never truncated. */
    maxCharacters?: number;
    ref?: Ref<{ focus: () => void }>;
}

/** The props that theme a `TextInput`. */
export function useInputAppearance() {
    const { colours, scheme } = useTheme();
    return {
        placeholderTextColor: colours.mutedForeground,
        cursorColor: colours.accent,
        keyboardAppearance: scheme,
        maxFontSizeMultiplier: MAX_FONT_SCALE,
    };
}

export function TextField({
    label,
    value,
    error,
    hint,
    maxCharacters = Infinity,
    multiline,
    className,
    onFocus,
    onBlur,
    ref,
    ...props
}: TextFieldProps) {
    const { t } = useTranslation();
    const { formatNumber } = useFormatters();
    const appearance = useInputAppearance();
    const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
    const [isFocused, setIsFocused] = useState(false);
    const focusInput = () => inputRef.current?.focus();
    useImperativeHandle(ref, () => ({ focus: focusInput }));

    const characterCount = countCodePoints(value.trim());
    const isTooLong = characterCount > maxCharacters;
    const message = isTooLong ? t('validation.tooLong', { maximum: maxCharacters }) : error;
    const hasCounter = multiline
        ? Number.isFinite(maxCharacters)
        : characterCount > maxCharacters * COUNTER_THRESHOLD_RATIO;
    // An empty, unfocused field renders `label` at full size as its placeholder.
    const isLabelPlaceholder = value === '' && !isFocused && !props.placeholder;

    return (
        <View className="gap-1.5">
            <Pressable
                accessible={false}
                tabIndex={-1}
                onPress={focusInput}
                className={mergeClassNames(
                    'rounded-input border-[1.5px] border-card bg-card px-4 py-2',
                    multiline ? 'min-h-32 pt-3' : 'min-h-16 justify-center',
                    isFocused && 'border-accent',
                    message && 'border-danger'
                )}
            >
                <Text aria-hidden variant={isLabelPlaceholder ? 'body' : 'footnote'} tone="muted">
                    {label}
                </Text>
                <TextInput
                    ref={inputRef}
                    aria-label={label}
                    aria-invalid={Boolean(message)}
                    accessibilityHint={message ?? hint}
                    value={value}
                    multiline={multiline}
                    textAlignVertical={multiline ? 'top' : 'center'}
                    className={mergeClassNames(
                        'min-h-6 p-0 font-medium text-[1rem] text-foreground outline-none',
                        multiline && 'max-h-64 min-h-12 grow pt-0.5 text-body',
                        isLabelPlaceholder && !multiline && 'absolute inset-0',
                        className
                    )}
                    onFocus={event => {
                        setIsFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={event => {
                        setIsFocused(false);
                        onBlur?.(event);
                    }}
                    {...appearance}
                    {...props}
                />
                {hasCounter && (
                    <Text variant="footnote" tone={isTooLong ? 'danger' : 'muted'} className="self-end">
                        {`${formatNumber(characterCount)} / ${formatNumber(maxCharacters)}`}
                    </Text>
                )}
            </Pressable>
            <FieldError message={message} />
            {hint && !message ? (
                <Text variant="footnote" tone="muted" className="px-4.5">
                    {hint}
                </Text>
            ) : null}
        </View>
    );
}
