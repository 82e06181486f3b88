import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Illustration, type IllustrationName } from './illustrations';
import { Text } from './text';

export interface StateLayoutProps {
    title: string;
    message?: string;
    /** The actions under the text. */
    children?: ReactNode;
}

export function StateLayout({ graphic, title, message, children }: StateLayoutProps & { graphic: ReactNode }) {
    const isLargeText = useIsLargeText();
    return (
        <View className={mergeClassNames('grow justify-center gap-6 pt-4', isLargeText ? 'px-0 pb-4' : 'px-4 pb-12')}>
            {graphic}
            <View className="gap-2">
                <Text variant="subheading" className="text-center">
                    {title}
                </Text>
                {message ? (
                    <Text tone="muted" className="text-center">
                        {message}
                    </Text>
                ) : null}
            </View>
            {children ? <View className="gap-3">{children}</View> : null}
        </View>
    );
}

export function EmptyState({ illustration, ...props }: StateLayoutProps & { illustration: IllustrationName }) {
    return <StateLayout graphic={<Illustration name={illustration} />} {...props} />;
}
