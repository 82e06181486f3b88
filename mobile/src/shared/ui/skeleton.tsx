import { mergeClassNames } from '@shared/lib/merge-class-names';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';
import { RowGroup } from './row';

/** A pulsing placeholder, sized by `className`. */
export function Skeleton({ className }: { className?: string }) {
    const isMotionReduced = useReducedMotion();
    const opacity = useSharedValue(0.8);
    useEffect(() => {
        if (!isMotionReduced) opacity.set(withRepeat(withTiming(0.35, { duration: 800 }), -1, true));
    }, [isMotionReduced, opacity]);
    const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
    return (
        <View aria-hidden className={mergeClassNames('overflow-hidden rounded-card', className)}>
            <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
                <View className="flex-1 bg-muted" />
            </Animated.View>
        </View>
    );
}

const LINE_CLASS_NAMES = ['h-4 w-full', 'h-4 w-11/12', 'h-4 w-full', 'h-4 w-3/5'];

export function SkeletonParagraphs() {
    const { t } = useTranslation();
    return (
        <View accessible role="progressbar" aria-label={t('states.loading')} className="gap-7 pt-1">
            {[0, 1, 2].map(paragraphIndex => (
                <View key={paragraphIndex} className="gap-2.5">
                    {LINE_CLASS_NAMES.map((className, lineIndex) => (
                        <Skeleton key={lineIndex} className={className} />
                    ))}
                </View>
            ))}
        </View>
    );
}

export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }) {
    const { t } = useTranslation();
    return (
        <View accessible role="progressbar" aria-label={t('states.loading')}>
            <RowGroup>
                {Array.from({ length: rowCount }, (_, index) => (
                    <View key={index} className="gap-2.5 p-4.5">
                        <Skeleton className={index % 2 === 0 ? 'h-4 w-3/5' : 'h-4 w-2/5'} />
                        <Skeleton className={index % 2 === 0 ? 'h-3 w-1/3' : 'h-3 w-1/2'} />
                    </View>
                ))}
            </RowGroup>
        </View>
    );
}
