import { DEFAULT_LANGUAGE_TAGS } from '@nookwell/contract';
import { i18n } from '@shared/config/i18n';
import type { Language } from '@shared/config/i18n/resources';
import { createFormatters } from '@shared/lib/create-formatters';
import { millisecondsInMinute } from 'date-fns/constants';
import { useLocales } from 'expo-localization';
import { useSyncExternalStore } from 'react';
import { useLanguage } from './use-language';

type Formatters = ReturnType<typeof createFormatters>;

// Constructing Intl formats is slow on Hermes, so list rows share one set per language tag.
const formattersByLanguageTag = new Map<string, Formatters>();

function getFormatters(language: Language, languageTag: string): Formatters {
    const formatters =
        formattersByLanguageTag.get(languageTag) ?? createFormatters(languageTag, i18n.getFixedT(language));
    formattersByLanguageTag.set(languageTag, formatters);
    return formatters;
}

function subscribeToMinutes(listener: () => void): () => void {
    const timer = setInterval(listener, millisecondsInMinute);
    return () => clearInterval(timer);
}

/** Date and number formatters for the app's language, in the phone's regional variant of it if there is one. */
export function useFormatters(): Formatters {
    // Renders the caller again after midnight, when "Today" has become "Yesterday".
    useSyncExternalStore(subscribeToMinutes, () => new Date().toDateString());
    const language = useLanguage();
    const deviceLocale = useLocales().find(locale => locale.languageCode === language && locale.regionCode);
    return getFormatters(
        language,
        deviceLocale ? `${language}-${deviceLocale.regionCode}` : DEFAULT_LANGUAGE_TAGS[language]
    );
}
