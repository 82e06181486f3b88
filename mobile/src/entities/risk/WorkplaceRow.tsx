import { useNavigation } from '@react-navigation/native';
import { useSectionName } from '@shared/hooks/assessment/use-section-name';
import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import type { WorkplaceItem } from '@shared/lib/assessment/workplace-items';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { Icon, Row, Text } from '@shared/ui';
import { STATUS_TONES } from '@shared/ui/tones';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RISK_STYLES } from './risk-styles';

interface WorkplaceRowProps {
    item: WorkplaceItem;
    /** The 1-based position in the order of fixing, which an open item shows. */
    rank: number;
}

export const WorkplaceRow = memo(function WorkplaceRow({ item, rank }: WorkplaceRowProps) {
    const { t } = useTranslation('assessment');
    const navigation = useNavigation();
    const { id, title, colour, status } = item;
    const sectionName = useSectionName()(item.section);
    const isLargeText = useIsLargeText();
    if (status === null) return <Row title={title} subtitle={sectionName} />;

    const isResolved = status === 'resolved';
    const labelParts = isResolved
        ? [title, sectionName, t('risk.resolved')]
        : [rank, title, sectionName, t(`colour.${colour}`)];
    const { className, textTone } = STATUS_TONES[RISK_STYLES[colour].tone];
    return (
        <Row
            title={title}
            subtitle={sectionName}
            label={labelParts.join(', ')}
            leading={
                <View
                    className={mergeClassNames(
                        'items-center justify-center rounded-full px-1',
                        isLargeText ? 'min-h-11 min-w-11' : 'min-h-8 min-w-8',
                        className
                    )}
                >
                    {isResolved ? (
                        <Icon name="check" size={16} tone={textTone} />
                    ) : (
                        <Text variant="label" tone={textTone} className="font-bold">
                            {rank}
                        </Text>
                    )}
                </View>
            }
            onPress={() => navigation.navigate('RiskItem', { riskItemId: id }, { pop: true })}
        />
    );
});
