import { resolveLanguage } from '@shared/config/i18n/resolve-language';
import { updatePreferences, usePreferenceStore, type Preferences } from '@shared/config/preference-store';
import { useLanguage } from '@shared/hooks/locale/use-language';
import { useMailLanguage } from '@shared/hooks/session';
import { useEnqueueChange } from '@shared/hooks/use-enqueue-change';
import { Choice, ChoiceGroup, Row, RowGroup, Sheet, type IconName } from '@shared/ui';
import { useLocales } from 'expo-localization';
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
    const deviceLocales = useLocales();
    const appLanguage = useLanguage();
    const mailLanguage = useMailLanguage();
    const enqueueChange = useEnqueueChange();

    // Only this choice changes the e-mail language: the phone's own setting may be another person's.
    function selectLanguage(language: Preferences['language']) {
        updatePreferences({ language });
        void enqueueChange('languageChange', { body: { language: resolveLanguage(language, deviceLocales) } });
    }

    return (
        <RowGroup
            title={t('preferences.title')}
            footer={
                mailLanguage === appLanguage
                    ? undefined
                    : t('preferences.mailLanguage', { language: LANGUAGE_NAMES[mailLanguage] })
            }
        >
            <PickerRow
                icon="globe"
                title={t('preferences.language')}
                labels={{ system: t('preferences.system'), ...LANGUAGE_NAMES }}
                value={preferences.language}
                onChange={selectLanguage}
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
