import { showToast } from '@shared/ui/toast';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

/** Returns a function that opens a URL in another app, and tells the user when no app handles it. */
export function useOpenUrl(): (url: string) => void {
    const { t } = useTranslation('info');
    return url => void Linking.openURL(url).catch(() => showToast(t('markdown.linkFailed'), 'danger'));
}
