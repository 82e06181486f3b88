import { MAX_FLAGGED_MOOD } from '@nookwell/contract';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { Text } from '@shared/ui';
import { View } from 'react-native';

import { MoodFace } from './MoodFace';

const FACE_SIZE = 32;

interface DayFaceProps {
    date: string;
    /** `null` is a day without a check-in, and `undefined` one that is in the future or not loaded. */
    mood: number | null | undefined;
    isToday: boolean;
    /** For an administrator. A person's own low days look like their others. */
    marksLowMood?: boolean;
}

/** One cell of a calendar. Decorative: the caller labels it. */
export function DayFace({ date, mood, isToday, marksLowMood = false }: DayFaceProps) {
    const isMarked = marksLowMood && typeof mood === 'number' && mood <= MAX_FLAGGED_MOOD;
    const moodColour = isMarked ? 'warning' : 'foreground';
    return (
        <View aria-hidden className="items-center gap-1">
            <View className={mergeClassNames('min-w-6 items-center rounded-full px-1', isToday && 'bg-foreground')}>
                <Text variant="footnote" tone={isToday ? 'inverse' : 'muted'} numberOfLines={1}>
                    {Number(date.slice(-2))}
                </Text>
            </View>
            <View
                className={mergeClassNames(
                    'size-8 rounded-full',
                    isMarked && 'bg-warning-surface',
                    mood === undefined && 'bg-muted opacity-40'
                )}
            >
                {mood !== undefined && (
                    <MoodFace
                        mood={mood}
                        size={FACE_SIZE}
                        strokeWidth={mood === null ? 0.8 : 1.6}
                        colour={mood === null ? 'mutedForeground' : moodColour}
                    />
                )}
            </View>
        </View>
    );
}
