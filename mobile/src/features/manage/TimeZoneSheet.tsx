import { useLanguage } from '@shared/hooks/locale/use-language';
import { findSupportedTimeZone, getTimeZoneCity, getTimeZoneCountry, searchTimeZones } from '@shared/lib/time-zones';
import { Choice, ChoiceGroup, Hint, SearchField, Sheet } from '@shared/ui';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

// A sheet does not virtualise its rows. Zones past this limit are found by a longer search text.
const MAX_VISIBLE_ZONES = 30;
const SUGGESTED_ZONES = ['Europe/London', 'Europe/Berlin', 'Europe/Madrid', 'America/New_York', 'UTC'];

interface TimeZoneChoicesProps {
    value: string;
    onSelect: (timezone: string) => void;
}

function TimeZoneChoices({ value, onSelect }: TimeZoneChoicesProps) {
    const { t } = useTranslation('manage');
    const language = useLanguage();
    const [searchText, setSearchText] = useState('');
    const deviceZone = getCalendars()[0].timeZone;
    const names =
        searchText.trim() === ''
            ? [...new Set([value, deviceZone ?? value, ...SUGGESTED_ZONES])]
            : searchTimeZones(searchText, language);

    return (
        <>
            <SearchField label={t('timeZone.search')} value={searchText} onChangeText={setSearchText} />
            {names.length === 0 ? (
                <Hint icon="search" text={t('timeZone.noMatches')} />
            ) : (
                <ChoiceGroup label={t('schedule.timeZone')}>
                    {names.slice(0, MAX_VISIBLE_ZONES).map(name => (
                        <Choice
                            key={name}
                            label={getTimeZoneCity(name, language)}
                            description={
                                name === deviceZone ? t('timeZone.device') : getTimeZoneCountry(name, language)
                            }
                            isSelected={name === value}
                            onPress={() => onSelect(name)}
                        />
                    ))}
                </ChoiceGroup>
            )}
            {names.length > MAX_VISIBLE_ZONES && <Hint icon="search" text={t('timeZone.searchForMore')} />}
        </>
    );
}

export function TimeZoneSheet({
    isOpen,
    onClose,
    value,
    onSelect,
}: TimeZoneChoicesProps & { isOpen: boolean; onClose: () => void }) {
    const { t } = useTranslation('manage');

    function selectZone(timezone: string) {
        onSelect(findSupportedTimeZone(timezone) ?? timezone);
        onClose();
    }

    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={t('schedule.timeZone')}>
            <TimeZoneChoices value={value} onSelect={selectZone} />
        </Sheet>
    );
}
