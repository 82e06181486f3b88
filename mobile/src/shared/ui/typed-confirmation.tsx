import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './button';
import { ErrorNotice } from './error-notice';
import { TextField } from './text-field';

interface TypedConfirmationProps {
    /** The required input. Letter case, spacing and the style of quotes are ignored. */
    phrase: string;
    submitLabel: string;
    onConfirm: () => void;
    isPending?: boolean;
    error?: unknown;
}

function normalisePhrase(text: string): string {
    return text
        .normalize('NFC')
        .replace(/[\s'"‘’“”„]/g, '')
        .toLowerCase();
}

export function TypedConfirmation({ phrase, submitLabel, onConfirm, isPending, error }: TypedConfirmationProps) {
    const { t } = useTranslation();
    const [text, setText] = useState('');
    return (
        <View className="gap-3">
            <TextField
                label={t('typedConfirmation', { phrase })}
                value={text}
                onChangeText={setText}
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="done"
            />
            <ErrorNotice error={error} />
            <Button
                variant="danger"
                label={submitLabel}
                onPress={onConfirm}
                isLoading={isPending}
                disabled={normalisePhrase(text) !== normalisePhrase(phrase)}
            />
        </View>
    );
}
