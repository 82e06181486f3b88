import type { RiskItem } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { RequestActionButton } from './RequestActionButton';
import { ResolveButton } from './ResolveButton';

interface RiskButtonsProps {
    riskItem: RiskItem;
    isConfidential: boolean;
    isOnCard?: boolean;
}

/** An open confidential risk leads to a person, in place of a request for equipment. */
export function RiskButtons({ riskItem, isConfidential, isOnCard = false }: RiskButtonsProps) {
    const { t } = useTranslation('assessment');
    const navigation = useNavigation();
    if (!isConfidential || riskItem.status === 'resolved') {
        return (
            <>
                <ResolveButton riskItem={riskItem} isConfidential={isConfidential} isOnCard={isOnCard} />
                <RequestActionButton riskItem={riskItem} isOnCard={isOnCard} />
            </>
        );
    }
    return (
        <>
            <Button
                size={isOnCard ? 'small' : 'large'}
                icon="message-circle"
                label={t('risk.talk')}
                accessibilityLabel={`${t('risk.talk')}: ${riskItem.title}`}
                onPress={() => navigation.navigate('SupportForm')}
            />
            <ResolveButton riskItem={riskItem} isConfidential isOnCard={isOnCard} />
        </>
    );
}
