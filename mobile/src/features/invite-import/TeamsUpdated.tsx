import { useNavigation, StackActions } from '@react-navigation/native';
import { Button, Screen, SuccessState } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** The result of an import that invited nobody. */
export function TeamsUpdated() {
    const { t } = useTranslation('inviteImport');
    const navigation = useNavigation();
    return (
        <Screen
            title={t('title')}
            footer={
                <Button
                    label={t('updated.seeTeams')}
                    onPress={() => navigation.dispatch(StackActions.popTo('Teams'))}
                />
            }
        >
            <SuccessState title={t('updated.title')} message={t('updated.message')} />
        </Screen>
    );
}
