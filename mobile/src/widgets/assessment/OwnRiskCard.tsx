import { ActionProgress } from '@entities/action/ActionProgress';
import { RiskCard } from '@entities/risk/RiskCard';
import { RiskStatusBadges } from '@entities/risk/RiskStatusBadges';
import { TrainingRow } from '@entities/training/TrainingRow';
import { CompleteActionButton } from '@features/risk/CompleteActionButton';
import { RiskButtons } from '@features/risk/RiskButtons';
import { useNavigation } from '@react-navigation/native';
import { useLinkedTraining } from '@shared/hooks/training/use-training';
import type { LocalRiskItem } from '@shared/lib/assessment/apply-pending-changes';
import { memo } from 'react';
import { View } from 'react-native';

interface OwnRiskCardProps {
    riskItem: LocalRiskItem;
    isConfidential: boolean;
}

/** One of the user's current risk items, with its linked training and its actions. */
export const OwnRiskCard = memo(function OwnRiskCard({ riskItem, isConfidential }: OwnRiskCardProps) {
    const navigation = useNavigation();
    const trainingItems = useLinkedTraining(riskItem.trainingIds);
    return (
        <RiskCard
            riskItem={riskItem}
            badges={
                <View className="flex-row">
                    <RiskStatusBadges riskItem={riskItem} isCurrent />
                </View>
            }
            caption={riskItem.status === 'open' ? riskItem.advice : ''}
            onPress={() => navigation.navigate('RiskItem', { riskItemId: riskItem.id }, { pop: true })}
        >
            {riskItem.status === 'open' &&
                trainingItems.map(item => (
                    <View key={item.id} className="rounded-input bg-background">
                        <TrainingRow
                            item={item}
                            onPress={() => navigation.navigate('TrainingItem', { trainingId: item.id })}
                        />
                    </View>
                ))}
            {riskItem.action && (
                <View className="gap-3 rounded-input bg-background p-4.5">
                    <ActionProgress action={riskItem.action} isQueued={riskItem.isActionQueued} />
                    <CompleteActionButton
                        action={riskItem.action}
                        riskTitle={riskItem.title}
                        isConfidential={isConfidential}
                        riskItem={riskItem}
                    />
                </View>
            )}
            <RiskButtons riskItem={riskItem} isConfidential={isConfidential} isOnCard />
        </RiskCard>
    );
});
