import { ActionProgress } from '@entities/action/ActionProgress';
import { RiskCard } from '@entities/risk/RiskCard';
import { TrainingRow } from '@entities/training/TrainingRow';
import { RequestActionButton } from '@features/risk/RequestActionButton';
import { ResolveButton } from '@features/risk/ResolveButton';
import { useNavigation } from '@react-navigation/native';
import { useLinkedTraining } from '@shared/hooks/training/use-training';
import type { LocalRiskItem } from '@shared/lib/assessment/apply-pending-changes';
import { memo } from 'react';
import { View } from 'react-native';

/** One of the user's current risk items, with its linked training and its actions. */
export const OwnRiskCard = memo(function OwnRiskCard({ riskItem }: { riskItem: LocalRiskItem }) {
    const navigation = useNavigation();
    const trainingItems = useLinkedTraining(riskItem.trainingIds);
    return (
        <RiskCard riskItem={riskItem}>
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
                <View className="rounded-input bg-background p-4.5">
                    <ActionProgress action={riskItem.action} isQueued={riskItem.isActionQueued} />
                </View>
            )}
            <ResolveButton riskItem={riskItem} isOnCard />
            <RequestActionButton riskItem={riskItem} isOnCard />
        </RiskCard>
    );
});
