import { updatePreferences, usePreferenceStore } from '@shared/config/preference-store';
import { Choice, ChoiceGroup, Row, RowGroup, Sheet, type IconName } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

// Endonyms, so that they are readable whichever language is active.
const LANGUAGE_NAMES = { en: 'English', de: 'Deutsch', es: 'Español' };

interface PickerRowProps<Value extends string> {
    icon: IconName;
    title: string;
    labels: Record<Value, string>;
    value: Value;
    onChange: (value: Value) => void;
}

function PickerRow<Value extends string>({ icon, title, labels, value, onChange }: PickerRowProps<Value>) {
    const [isOpen, setIsOpen] = useState(false);

    function selectOption(option: Value) {
        setIsOpen(false);
        onChange(option);
    }

    return (
        <>
            <Row icon={icon} title={title} value={labels[value]} onPress={() => setIsOpen(true)} />
            <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
                <ChoiceGroup label={title}>
                    {(Object.keys(labels) as Value[]).map(option => (
                        <Choice
                            key={option}
                            label={labels[option]}
                            isSelected={option === value}
                            onPress={() => selectOption(option)}
                        />
                    ))}
                </ChoiceGroup>
            </Sheet>
        </>
    );
}

export function PreferenceRows() {
    const { t } = useTranslation('settings');
    const preferences = usePreferenceStore();
    return (
        <RowGroup title={t('preferences.title')}>
            <PickerRow
                icon="globe"
                title={t('preferences.language')}
                labels={{ system: t('preferences.system'), ...LANGUAGE_NAMES }}
                value={preferences.language}
                onChange={language => updatePreferences({ language })}
            />
            <PickerRow
                icon="moon"
                title={t('preferences.theme')}
                labels={{ system: t('preferences.system'), light: t('preferences.light'), dark: t('preferences.dark') }}
                value={preferences.theme}
                onChange={theme => updatePreferences({ theme })}
            />
        </RowGroup>
    );
}
