import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { calculateShare } from '@shared/lib/calculate-share';
import { Card, ProgressBar, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface ShareTileProps {
    title: string;
    count: number;
    total: number;
    onPress: () => void;
}

export function ShareTile({ title, count, total, onPress }: ShareTileProps) {
    const { t } = useTranslation('dashboard');
    const { formatPercent } = useFormatters();
    const share = calculateShare(count, total);
    const countText = t('figures.share', { count, total });
    return (
        <Card
            label={`${title} ${formatPercent(share)} ${countText}`}
            onPress={onPress}
            containerClassName="shrink grow basis-[8rem]"
            className="gap-0 px-4"
        >
            <Text variant="caption" tone="muted" className="grow">
                {title}
            </Text>
            <Text variant="figure">{formatPercent(share)}</Text>
            <View aria-hidden className="mb-2 mt-1.5">
                <ProgressBar progress={share} label={title} />
            </View>
            <Text variant="footnote" tone="muted">
                {countText}
            </Text>
        </Card>
    );
}
