import { MAX_FLAGGED_MOOD } from '@nookwell/contract';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { Text } from '@shared/ui';
import { View } from 'react-native';

import { MoodFace } from './MoodFace';

const FACE_SIZE = 36;

interface DayFaceProps {
    date: string;
    /** `null` is a day without a check-in. */
    mood: number | null;
    isToday: boolean;
    hasNote?: boolean;
    /** For an administrator. A person's own low days look like their others. */
    marksLowMood?: boolean;
}

/** One cell of a calendar. Decorative: the caller labels it. */
export function DayFace({ date, mood, isToday, hasNote = false, marksLowMood = false }: DayFaceProps) {
    const isMarked = marksLowMood && mood !== null && mood <= MAX_FLAGGED_MOOD;
    return (
        <View aria-hidden className="items-center gap-0.5">
            <View className={mergeClassNames('min-w-6 items-center rounded-full px-1', isToday && 'bg-foreground')}>
                <Text variant="footnote" tone={isToday ? 'inverse' : 'muted'} numberOfLines={1}>
                    {Number(date.slice(-2))}
                </Text>
            </View>
            <View className={mergeClassNames('size-9 rounded-full', isMarked && 'bg-warning-surface')}>
                {mood === null ? (
                    <View className="m-0.5 flex-1 rounded-full bg-muted opacity-50" />
                ) : (
                    <MoodFace mood={mood} size={FACE_SIZE} colour={isMarked ? 'warning' : 'foreground'} />
                )}
                {hasNote && (
                    <View className="absolute right-0 top-0 size-3 rounded-full border-2 border-background bg-foreground" />
                )}
            </View>
        </View>
    );
}
