import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { Card, Text } from '@shared/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasNarrowTiles } from './use-has-narrow-tiles';

interface FigureTileProps {
    title: string;
    value: string;
    /** `muted` is for a word in place of the figure. */
    tone?: 'default' | 'danger' | 'muted';
    caption: string;
    bar?: ReactNode;
    onPress: () => void;
}

/** For a wrapping row. In three columns each title has two lines, so that the figures align. */
export function FigureTile({ title, value, tone = 'default', caption, bar, onPress }: FigureTileProps) {
    const wideClassName = useIsLargeText() ? 'grow basis-full' : 'grow basis-2/5';
    const isNarrow = useHasNarrowTiles();
    return (
        <Card
            label={`${title} ${value} ${caption}`}
            onPress={onPress}
            containerClassName={isNarrow ? 'flex-1' : wideClassName}
            className={isNarrow ? 'gap-0 px-3 py-3.5' : 'gap-0 px-4 py-3.5'}
        >
            <Text variant="footnote" tone="muted" className={isNarrow ? 'min-h-9' : 'grow'}>
                {title}
            </Text>
            <Text
                variant={tone === 'muted' ? 'label' : 'figure'}
                tone={tone}
                className={tone === 'muted' ? 'py-[7px]' : 'text-heading'}
            >
                {value}
            </Text>
            {bar && (
                <View aria-hidden className="mb-1.5 mt-1">
                    {bar}
                </View>
            )}
            <Text variant="footnote" tone="muted">
                {caption}
            </Text>
        </Card>
    );
}
