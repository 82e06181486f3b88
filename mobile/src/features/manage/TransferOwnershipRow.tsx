import { useNavigation } from '@react-navigation/native';
import { Row } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function TransferOwnershipRow() {
    const { t } = useTranslation('people');
    const navigation = useNavigation();
    return <Row icon="key" title={t('transfer.action')} onPress={() => navigation.navigate('TransferOwnership')} />;
}
