import { useLanguage } from '@shared/hooks/locale/use-language';
import { useCountryChoice } from '@shared/hooks/support/use-country-code';
import { getCountryName, searchCountries } from '@shared/lib/countries';
import { Choice, ChoiceGroup, Hint, SearchField, Sheet } from '@shared/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

// A sheet does not virtualise its rows. Countries past this limit are found by a longer search text.
const MAX_VISIBLE_COUNTRIES = 30;

interface CountrySheetProps {
    title: string;
    value: string | null;
    onSelect: (countryCode: string) => void;
    onClose: () => void;
    /** A choice that precedes the suggested countries. */
    firstChoice?: ReactNode;
}

/** Open while it is mounted. Without a search text, it suggests `value` and the countries of the phone's settings. */
export function CountrySheet({ title, value, onSelect, onClose, firstChoice }: CountrySheetProps) {
    const { t } = useTranslation('crisis');
    const language = useLanguage();
    const { detectedCodes } = useCountryChoice();
    const [searchText, setSearchText] = useState('');
    const isSearching = searchText.trim() !== '';
    const codes = isSearching
        ? searchCountries(searchText, language)
        : [...new Set(value ? [value, ...detectedCodes] : detectedCodes)];

    function selectCountry(countryCode: string) {
        onSelect(countryCode);
        onClose();
    }

    return (
        <Sheet isOpen title={title} onClose={onClose}>
            <SearchField label={t('country.search')} value={searchText} onChangeText={setSearchText} />
            <ChoiceGroup label={title}>
                {!isSearching && firstChoice}
                {codes.slice(0, MAX_VISIBLE_COUNTRIES).map(code => (
                    <Choice
                        key={code}
                        label={getCountryName(code, language)}
                        description={detectedCodes.includes(code) ? t('country.detected') : undefined}
                        isSelected={code === value}
                        onPress={() => selectCountry(code)}
                    />
                ))}
            </ChoiceGroup>
            {isSearching && codes.length === 0 && <Hint icon="search" text={t('country.noMatches')} />}
            {(!isSearching || codes.length > MAX_VISIBLE_COUNTRIES) && (
                <Hint icon="search" text={t('country.searchForMore')} />
            )}
        </Sheet>
    );
}
