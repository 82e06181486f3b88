import { getGroupProps } from '@shared/lib/accessibility';
import type { LocalRiskItem } from '@shared/lib/assessment/apply-pending-changes';
import { Card, Text } from '@shared/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ResolutionNote } from './ResolutionNote';
import { RiskRating } from './RiskRating';

export function RiskCard({ riskItem, children }: { riskItem: LocalRiskItem; children?: ReactNode }) {
    return (
        <View {...getGroupProps(riskItem.title)}>
            <Card className="gap-3">
                <RiskRating riskItem={riskItem} />
                <View className="gap-1">
                    <Text variant="title" role="heading">
                        {riskItem.title}
                    </Text>
                    {riskItem.status === 'open' && riskItem.advice !== '' && (
                        <Text variant="caption" tone="muted">
                            {riskItem.advice}
                        </Text>
                    )}
                </View>
                <ResolutionNote riskItem={riskItem} />
                {children}
            </Card>
        </View>
    );
}
