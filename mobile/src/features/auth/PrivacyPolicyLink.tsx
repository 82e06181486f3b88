import { getPrivacyPolicyUrl } from '@shared/config/privacy-policy-url';
import { useOpenUrl } from '@shared/hooks/use-open-url';
import { Hint } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function PrivacyPolicyLink() {
    const { t } = useTranslation('auth');
    const openUrl = useOpenUrl();
    const url = getPrivacyPolicyUrl();
    return url ? <Hint icon="shield" text={t('privacyPolicy')} onPress={() => openUrl(url)} /> : null;
}
