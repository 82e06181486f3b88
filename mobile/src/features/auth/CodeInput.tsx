import { SIGN_IN_CODE_LENGTH } from '@nookwell/contract';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { FieldError, Text } from '@shared/ui';
import { useInputAppearance } from '@shared/ui/text-field';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { parseCodeInput } from './parse-code-input';

interface CodeInputProps {
    code: string;
    error?: string;
    onChange: (code: string) => void;
}

/** One input over a cell per digit, so that paste, autofill and screen readers see a single field. */
export function CodeInput({ code, error, onChange }: CodeInputProps) {
    const { t } = useTranslation('auth');
    const appearance = useInputAppearance();
    const [isFocused, setIsFocused] = useState(false);
    const activeIndex = Math.min(code.length, SIGN_IN_CODE_LENGTH - 1);

    return (
        <View className="gap-2">
            <View>
                <View aria-hidden className="flex-row gap-2">
                    {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
                        <View
                            key={index}
                            className={mergeClassNames(
                                'min-h-16 flex-1 items-center justify-center rounded-[16px] border-[1.5px] border-card bg-card',
                                isFocused && index === activeIndex && 'border-accent',
                                error && 'border-danger'
                            )}
                        >
                            <Text variant="figure" className="text-subheading">
                                {code[index]}
                            </Text>
                        </View>
                    ))}
                </View>
                {/* The opacity hides the caret, since `caretHidden` disables long-press paste on Android. iOS sends no
                    touches to a view whose opacity is below 0.01. */}
                <TextInput
                    autoFocus
                    aria-label={t('code.label')}
                    aria-invalid={Boolean(error)}
                    inputMode="numeric"
                    autoComplete="one-time-code"
                    value={code}
                    selection={{ start: code.length, end: code.length }}
                    onChangeText={text => onChange(parseCodeInput(text, code))}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    className="absolute inset-0 text-transparent opacity-[0.02] outline-none"
                    {...appearance}
                />
            </View>
            <FieldError message={error} />
        </View>
    );
}
