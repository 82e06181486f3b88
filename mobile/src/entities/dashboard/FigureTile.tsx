import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { Card, Text } from '@shared/ui';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MIN_THREE_COLUMN_WIDTH = 360;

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
    const isLargeText = useIsLargeText();
    const isNarrow = useWindowDimensions().width >= MIN_THREE_COLUMN_WIDTH && !isLargeText;
    return (
        <Card
            label={`${title} ${value} ${caption}`}
            onPress={onPress}
            containerClassName={isLargeText ? 'shrink grow basis-full' : 'shrink grow basis-[6.5rem]'}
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
