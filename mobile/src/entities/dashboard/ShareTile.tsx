import { MIN_PEOPLE_PER_AVERAGE } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { calculateShare } from '@shared/lib/calculate-share';
import { Card, Icon, ProgressBar, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface ShareTileProps {
    title: string;
    /** Null when the figure is withheld. */
    count: number | null;
    totalCount: number;
    /** The caption while `totalCount` is 0. */
    emptyText?: string;
    onPress: () => void;
}

export function ShareTile({ title, count, totalCount, emptyText, onPress }: ShareTileProps) {
    const { t } = useTranslation('dashboard');
    const { formatPercent } = useFormatters();
    const share = calculateShare(count ?? 0, totalCount);
    const isLargeText = useIsLargeText();
    const shareText = count === null ? t('withheld.figure') : formatPercent(share);
    const shareCaption =
        totalCount > 0 ? t('figures.share', { count, totalCount }) : (emptyText ?? t('figures.noEmployees'));
    const countText = count === null ? t('withheld.caption', { count: MIN_PEOPLE_PER_AVERAGE }) : shareCaption;
    return (
        <Card
            label={`${title} ${shareText} ${countText}`}
            onPress={onPress}
            containerClassName={isLargeText ? 'shrink grow basis-full' : 'shrink grow basis-[8rem]'}
            className="gap-0 px-4"
        >
            <Text variant="caption" tone="muted" className="grow">
                {title}
            </Text>
            {count === null ? (
                <View className="my-1.5 gap-1">
                    <Icon name="lock" tone="muted" />
                    <Text variant="title">{shareText}</Text>
                </View>
            ) : (
                <>
                    <Text variant="figure">{shareText}</Text>
                    <View aria-hidden className="mb-2 mt-1.5">
                        <ProgressBar progress={share} label={title} />
                    </View>
                </>
            )}
            <Text variant="footnote" tone="muted">
                {countText}
            </Text>
        </Card>
    );
}
