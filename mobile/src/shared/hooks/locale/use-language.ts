import { resolveLanguage } from '@shared/config/i18n/resolve-language';
import type { Language } from '@shared/config/i18n/resources';
import { usePreferenceStore } from '@shared/config/preference-store';
import { useLocales } from 'expo-localization';

export function useLanguage(): Language {
    const preference = usePreferenceStore(state => state.language);
    return resolveLanguage(preference, useLocales());
}
