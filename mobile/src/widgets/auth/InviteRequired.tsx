import { useNavigation } from '@react-navigation/native';
import { useReceivedInvites } from '@shared/hooks/auth/use-received-invites';
import { Banner, Button, Introduction, Screen } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** Shown when the server does not let this address create an organisation. */
export function InviteRequired() {
    const { t } = useTranslation('auth');
    const navigation = useNavigation();
    const { refetch } = useReceivedInvites();

    function showInvites() {
        void refetch();
        navigation.goBack();
    }

    return (
        <Screen footer={<Button label={t('inviteRequired.back')} onPress={showInvites} />}>
            <Introduction
                illustration="people"
                title={t('inviteRequired.title')}
                message={t('inviteRequired.message')}
            />
            <Banner
                icon="info"
                title={t('inviteRequired.operatorTitle')}
                message={t('inviteRequired.operatorMessage')}
            />
        </Screen>
    );
}
