import { DownloadDataRow } from '@features/settings/DownloadDataRow';
import { TimeZoneBanner } from '@features/device/TimeZoneBanner';
import { PreferenceRows } from '@features/settings/PreferenceRows';
import { ProfileRow } from '@features/settings/ProfileRow';
import { ReminderRows } from '@features/settings/ReminderRows';
import { SignOutRow } from '@features/settings/SignOutRow';
import { WorkingDaysRows } from '@features/settings/WorkingDaysRows';
import { apiRoutes } from '@nookwell/contract';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { invalidateRoutes } from '@shared/api/queries';
import { getPrivacyPolicyUrl } from '@shared/config/privacy-policy-url';
import { useOpenUrl } from '@shared/hooks/use-open-url';
import { refreshMe } from '@shared/lib/session/membership';
import { useSessionStore } from '@shared/lib/session/session-store';
import { Row, RowGroup, Screen } from '@shared/ui';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

function refreshSettings() {
    return Promise.all([refreshMe(), invalidateRoutes(apiRoutes.getWorkingDays)]);
}

export function Settings() {
    const { t } = useTranslation(['settings', 'privacy', 'auth']);
    const navigation = useNavigation();
    const openUrl = useOpenUrl();
    const privacyPolicyUrl = getPrivacyPolicyUrl();
    const unsupportedTimeZone = useSessionStore(state => state.unsupportedTimeZone);
    // The sheets start from these values, which another phone may have changed.
    useFocusEffect(useCallback(() => void refreshSettings(), []));
    return (
        <Screen title={t('title')} onRefresh={refreshSettings}>
            <ProfileRow />
            <RowGroup>
                <Row icon="phone" title={t('crisisLines')} onPress={() => navigation.navigate('CrisisLines')} />
            </RowGroup>
            {unsupportedTimeZone && <TimeZoneBanner timeZone={unsupportedTimeZone} />}
            <ReminderRows />
            <WorkingDaysRows />
            <PreferenceRows />
            <RowGroup title={t('privacy')}>
                <Row
                    icon="eye"
                    title={t('privacy:whoSeesWhat.title')}
                    onPress={() => navigation.navigate('WhoSeesWhat')}
                />
                <Row
                    icon="clock"
                    title={t('privacy:access.title')}
                    onPress={() => navigation.navigate('AccessHistory')}
                />
                <DownloadDataRow />
                {privacyPolicyUrl && (
                    <Row icon="shield" title={t('auth:privacyPolicy')} onPress={() => openUrl(privacyPolicyUrl)} />
                )}
            </RowGroup>
            <RowGroup title={t('account')}>
                <SignOutRow />
                <Row
                    icon="trash-2"
                    tone="danger"
                    title={t('deleteData.title')}
                    onPress={() => navigation.navigate('DeleteData')}
                />
                <Row
                    icon="user-x"
                    tone="danger"
                    title={t('deleteAccount.title')}
                    onPress={() => navigation.navigate('DeleteAccount')}
                />
            </RowGroup>
        </Screen>
    );
}
