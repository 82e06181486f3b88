import { MoodFace } from '@entities/check-in/MoodFace';
import { getMoodKey, MOODS } from '@entities/check-in/moods';
import { useNavigation } from '@react-navigation/native';
import { useAssessmentSummary } from '@shared/hooks/assessment/use-assessment-summary';
import { useCheckInDates } from '@shared/hooks/check-in/use-check-in-dates';
import { useOwnTimeZone } from '@shared/hooks/prompts/use-own-time-zone';
import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { useCurrentTime } from '@shared/hooks/use-current-time';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { Card, FadeIn, Icon, SpringPressable, Text, type IconName } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const QUESTIONS_PER_MINUTE = 5;

function CheckInTile({ lastCheckInAt }: { lastCheckInAt: string | null }) {
    const { t } = useTranslation(['home', 'checkIn']);
    const navigation = useNavigation();
    const { getDate, formatTime } = useCheckInDates(useOwnTimeZone());
    const now = useCurrentTime();
    const title = t('checkIn:title');
    const caption =
        lastCheckInAt && getDate(lastCheckInAt) === getDate(now)
            ? t('checkedInAt', { time: formatTime(lastCheckInAt) })
            : t('checkIn:question');

    return (
        <FadeIn>
            <Card
                tone="inverse"
                label={`${title} ${caption}`}
                onPress={() => navigation.navigate('CheckIn', { source: 'manual' })}
                className="items-center gap-0.5 pb-6 pt-20"
            >
                <Text variant="header" tone="inverse" className="text-center font-bold">
                    {title}
                </Text>
                <Text variant="caption" tone="mutedInverse" className="text-center">
                    {caption}
                </Text>
            </Card>
            {/* A screen reader cannot reach a button inside another, so the faces are siblings of the tile. */}
            <View className="absolute top-5 flex-row self-center">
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

interface HalfWidthTileProps {
    index: number;
    icon: IconName;
    title: string;
    caption: string;
    onPress: () => void;
}

function HalfWidthTile({ index, icon, title, caption, onPress }: HalfWidthTileProps) {
    const isLargeText = useIsLargeText();
    return (
        <FadeIn
            index={index}
            className={mergeClassNames('min-w-[8rem] grow', isLargeText ? 'basis-full' : 'basis-2/5')}
        >
            <Card
                label={`${title} ${caption}`}
                onPress={onPress}
                containerClassName="grow"
                className="items-center gap-1 px-3 py-6"
            >
                <Icon name={icon} size={38} />
                <Text variant="title" className="pt-1.5 text-center">
                    {title}
                </Text>
                <Text variant="caption" tone="muted" className="text-center">
                    {caption}
                </Text>
            </Card>
        </FadeIn>
    );
}

export function HomeTiles({ lastCheckInAt }: { lastCheckInAt: string | null }) {
    const { t } = useTranslation(['home', 'support']);
    const navigation = useNavigation();
    const { hasDraft, questionCount, answeredCount } = useAssessmentSummary();

    function getAssessmentCaption(): string {
        if (questionCount === 0) return t('assessment.generic');
        if (hasDraft) return t('assessment.progress', { answeredCount, questionCount });
        return t('assessment.size', { count: questionCount, minutes: Math.ceil(questionCount / QUESTIONS_PER_MINUTE) });
    }

    return (
        <>
            <CheckInTile lastCheckInAt={lastCheckInAt} />
            <View className="flex-row flex-wrap gap-3">
                <HalfWidthTile
                    index={1}
                    icon="life-buoy"
                    title={t('support:title')}
                    caption={t('supportCaption')}
                    onPress={() => navigation.navigate('SupportForm')}
                />
                <HalfWidthTile
                    index={2}
                    icon="clipboard"
                    title={t(hasDraft ? 'assessment.continue' : 'assessment.start')}
                    caption={getAssessmentCaption()}
                    onPress={() => navigation.navigate('Assessment')}
                />
            </View>
        </>
    );
}
