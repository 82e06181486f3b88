import { CRISIS_LINES, TEXT_LINES } from '@shared/constants/crisis-lines';
import { useLanguage } from '@shared/hooks/locale/use-language';
import { useEmergencyNumbers } from '@shared/hooks/support/use-emergency-numbers';
import { getCountryName } from '@shared/lib/countries';
import { Row, RowGroup } from '@shared/ui';
import { useTranslation } from 'react-i18next';

import { CrisisLineRow, DirectoryRow, PhoneRow, TextLineRow } from './phone-rows';

interface CountryNumbersProps {
    countryCode: string | null;
    title?: string;
    hasTextLine?: boolean;
    /** Makes the country's name a button. */
    onChangeCountry?: () => void;
}

/** A country's name, with its emergency numbers, crisis lines and text line. */
export function CountryNumbers({ countryCode, title, hasTextLine = true, onChangeCountry }: CountryNumbersProps) {
    const { t } = useTranslation('crisis');
    const language = useLanguage();
    const emergencyNumbers = useEmergencyNumbers(countryCode);
    const crisisLines = CRISIS_LINES[countryCode ?? ''];
    const textLine = TEXT_LINES[countryCode ?? ''];
    const country = countryCode && getCountryName(countryCode, language);

    return (
        <RowGroup title={title}>
            <Row
                icon="map-pin"
                title={country ?? t(onChangeCountry ? 'country.choose' : 'country.unknown')}
                value={country && onChangeCountry ? t('country.change') : undefined}
                label={country ? t('country.changeLabel', { country }) : undefined}
                onPress={onChangeCountry}
            />
            {emergencyNumbers.length === 0 && <Row title={t('emergency.general')} subtitle={t('emergency.unknown')} />}
            {emergencyNumbers.map(({ name, phoneNumber }) => (
                <PhoneRow key={phoneNumber} name={name} phoneNumber={phoneNumber} />
            ))}
            {crisisLines?.map(line => <CrisisLineRow key={line.phoneNumber} line={line} />) ?? <DirectoryRow />}
            {hasTextLine && textLine && <TextLineRow line={textLine} />}
        </RowGroup>
    );
}
