import { useCountryChoice } from '@shared/hooks/support/use-country-code';
import { useSupportContacts } from '@shared/hooks/support/use-support-contacts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountryNumbers } from './CountryNumbers';
import { CountrySheet } from './CountrySheet';
import { SupportContactList } from './SupportContactList';

interface CrisisLineListProps {
    hasTitle?: boolean;
    /** Omits the text line and the employer's contacts. */
    isCompact?: boolean;
}

/** The numbers of the person's own country. Requires no connection or session; a member also sees their employer's. */
export function CrisisLineList({ hasTitle = true, isCompact = false }: CrisisLineListProps) {
    const { t } = useTranslation(['crisis', 'support']);
    const { countryCode, chooseCountry } = useCountryChoice();
    const contacts = useSupportContacts();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    return (
        <View className="gap-3">
            <CountryNumbers
                countryCode={countryCode}
                title={hasTitle ? t('support:crisis.title') : undefined}
                hasTextLine={!isCompact}
                onChangeCountry={() => setIsSheetOpen(true)}
            />
            {!isCompact && <SupportContactList contacts={contacts} />}
            {isSheetOpen && (
                <CountrySheet
                    title={t('country.title')}
                    value={countryCode}
                    onSelect={chooseCountry}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </View>
    );
}
