import { PickerRow } from '@entities/settings/PickerRow';
import { languageSchema } from '@nookwell/contract';
import { resolveLanguage } from '@shared/config/i18n/resolve-language';
import { updatePreferences, usePreferenceStore, type Preferences } from '@shared/config/preference-store';
import { useLanguage } from '@shared/hooks/locale/use-language';
import { useMailLanguage } from '@shared/hooks/session';
import { useEnqueueChange } from '@shared/hooks/use-enqueue-change';
import { RowGroup } from '@shared/ui';
import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

// Endonyms, so that they are readable whichever language is active.
const LANGUAGE_NAMES = { en: 'English', de: 'Deutsch', es: 'Español' };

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
                options={['system', ...languageSchema.options] as const}
                getLabel={language => (language === 'system' ? t('preferences.system') : LANGUAGE_NAMES[language])}
                value={preferences.language}
                onChange={selectLanguage}
            />
            <PickerRow
                icon="moon"
                title={t('preferences.theme')}
                options={['system', 'light', 'dark'] as const}
                getLabel={theme => t(`preferences.${theme}`)}
                value={preferences.theme}
                onChange={theme => updatePreferences({ theme })}
            />
        </RowGroup>
    );
}
