import { useLanguage } from '@shared/hooks/locale/use-language';
import { getTimeZoneCity } from '@shared/lib/time-zones';
import { Banner } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** Says that the phone's own time zone replaces the organisation's `timeZone`, which the phone does not support. */
export function TimeZoneBanner({ timeZone }: { timeZone: string }) {
    const { t } = useTranslation();
    const language = useLanguage();
    return (
        <Banner
            tone="warning"
            icon="globe"
            title={t('device.timeZoneTitle', { city: getTimeZoneCity(timeZone, language) })}
            message={t('device.timeZoneMessage')}
        />
    );
}
