import { mergeClassNames } from '@shared/lib/merge-class-names';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { IconButton } from './button';
import { Icon } from './icon';
import { useInputAppearance } from './text-field';

interface SearchFieldProps {
    /** The placeholder and accessible name. */
    label: string;
    value: string;
    onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
    const { t } = useTranslation();
    const appearance = useInputAppearance();
    const [isFocused, setIsFocused] = useState(false);
    return (
        <View
            className={mergeClassNames(
                'flex-row items-center gap-2.5 rounded-full border-[1.5px] bg-card pl-4 pr-0.5',
                isFocused ? 'border-accent' : 'border-card'
            )}
        >
            <Icon name="search" size={18} tone="muted" />
            <TextInput
                role="searchbox"
                aria-label={label}
                placeholder={label}
                value={value}
                onChangeText={onChangeText}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                className="min-h-11 min-w-0 flex-1 px-0 py-1.5 font-medium text-[1rem] text-foreground outline-none"
                {...appearance}
            />
            {value !== '' && (
                <IconButton
                    icon="x"
                    variant="ghost"
                    label={t('actions.clearSearch')}
                    onPress={() => onChangeText('')}
                />
            )}
        </View>
    );
}
