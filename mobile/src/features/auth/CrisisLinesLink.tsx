import { useNavigation } from '@react-navigation/native';
import { Hint } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function CrisisLinesLink() {
    const { t } = useTranslation('auth');
    const navigation = useNavigation();
    return <Hint icon="phone" text={t('crisisLines')} onPress={() => navigation.navigate('CrisisLines')} />;
}
