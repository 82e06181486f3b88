import { MoodFace } from '@entities/check-in/MoodFace';
import { getMoodKey, MOODS } from '@entities/check-in/moods';
import { getCalendarDate } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useCheckInDates } from '@shared/hooks/check-in/use-check-in-dates';
import { useLastCheckIn } from '@shared/hooks/check-in/use-last-check-in';
import { useOwnTimeZone } from '@shared/hooks/prompts/use-own-time-zone';
import { useCurrentTime } from '@shared/hooks/use-current-time';
import { Card, FadeIn, SpringPressable, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function CheckInTile() {
    const { t } = useTranslation(['home', 'checkIn']);
    const navigation = useNavigation();
    const { checkIn, date } = useLastCheckIn();
    const { formatTime } = useCheckInDates(checkIn?.timezone);
    const today = getCalendarDate(useCurrentTime(), useOwnTimeZone());
    const title = t('checkIn:title');
    const caption =
        checkIn && date === today ? t('checkedInAt', { time: formatTime(checkIn.createdAt) }) : t('checkIn:question');

    return (
        <FadeIn>
            <Card
                tone="inverse"
                label={`${title} ${caption}`}
                onPress={() => navigation.navigate('CheckIn', { source: 'manual' })}
                className="items-center gap-0.5 pb-5 pt-[4.5rem]"
            >
                <Text variant="header" tone="inverse" className="text-center font-bold">
                    {title}
                </Text>
                <Text variant="caption" tone="mutedInverse" className="text-center">
                    {caption}
                </Text>
            </Card>
            {/* A screen reader cannot reach a button inside another, so the faces are siblings of the tile. */}
            <View className="absolute top-4 flex-row self-center">
                {MOODS.map(mood => (
                    <SpringPressable
                        key={mood}
                        label={t('checkIn:moodShortcut', { mood: t(`checkIn:${getMoodKey(mood)}`) })}
                        onPress={() => navigation.navigate('CheckIn', { source: 'manual', mood })}
                        className="size-[3.25rem] items-center justify-center"
                    >
                        <MoodFace mood={mood} size={40} colour="background" />
                    </SpringPressable>
                ))}
            </View>
        </FadeIn>
    );
}
