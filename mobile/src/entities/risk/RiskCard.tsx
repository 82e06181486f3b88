import { getGroupProps } from '@shared/lib/accessibility';
import type { LocalRiskItem } from '@shared/lib/assessment/apply-pending-changes';
import { Card, Icon, SpringPressable, Text } from '@shared/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ReopeningNotice } from './ReopeningNotice';
import { ResolutionNote } from './ResolutionNote';

interface RiskCardProps {
    riskItem: LocalRiskItem;
    badges: ReactNode;
    /** Under the title: the advice for the employee, or the answer for an administrator. */
    caption: string;
    /** Opens the detail from the title. */
    onPress: () => void;
    children?: ReactNode;
}

export function RiskCard({ riskItem, badges, caption, onPress, children }: RiskCardProps) {
    return (
        <View {...getGroupProps(riskItem.title)}>
            <Card className="gap-3">
                {badges}
                <View className="-mt-2">
                    <SpringPressable
                        label={riskItem.title}
                        onPress={onPress}
                        className="min-h-11 flex-row items-center gap-3 py-1.5"
                    >
                        <Text variant="title" role="heading" className="flex-1">
                            {riskItem.title}
                        </Text>
                        <Icon name="chevron-right" tone="muted" />
                    </SpringPressable>
                    {caption !== '' && (
                        <Text variant="caption" tone="muted">
                            {caption}
                        </Text>
                    )}
                </View>
                <ReopeningNotice riskItem={riskItem} />
                <ResolutionNote riskItem={riskItem} />
                {children}
            </Card>
        </View>
    );
}
