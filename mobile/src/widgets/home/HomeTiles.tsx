import { MoodFace } from '@entities/check-in/MoodFace';
import { getMoodKey, MOODS } from '@entities/check-in/moods';
import { getAssessmentExpiry } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useLatestAssessment } from '@shared/hooks/assessment/use-assessment-state';
import { useAssessmentSummary } from '@shared/hooks/assessment/use-assessment-summary';
import { useCheckInDates } from '@shared/hooks/check-in/use-check-in-dates';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useOwnTimeZone } from '@shared/hooks/prompts/use-own-time-zone';
import { useMe } from '@shared/hooks/session';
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

interface HalfWidthTileProps {
    index: number;
    icon: IconName;
    title: string;
    caption: string;
    /** Outlines the tile, for one that needs no attention. */
    isMuted?: boolean;
    onPress: () => void;
}

function HalfWidthTile({ index, icon, title, caption, isMuted = false, onPress }: HalfWidthTileProps) {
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
                tone={isMuted ? 'surface' : 'card'}
                className={mergeClassNames('items-center gap-1 px-3 py-4.5', isMuted && 'border border-muted')}
            >
                <Icon name={icon} size={34} tone={isMuted ? 'muted' : 'default'} />
                <Text variant="title" tone={isMuted ? 'muted' : 'default'} className="pt-1.5 text-center">
                    {title}
                </Text>
                <Text variant="caption" tone="muted" className="text-center">
                    {caption}
                </Text>
            </Card>
        </FadeIn>
    );
}

function AssessmentTile() {
    const { t } = useTranslation('home');
    const navigation = useNavigation();
    const { formatDate } = useFormatters();
    const { organisation, user } = useMe();
    const { hasDraft, questionCount, answeredCount } = useAssessmentSummary();
    const { assessment, dueReason } = useLatestAssessment();
    const submittedAt = hasDraft || dueReason ? null : assessment?.submittedAt;
    const expiresAt = submittedAt
        ? getAssessmentExpiry(submittedAt, organisation.assessmentValidityDays, user.reviewDueAt)
        : null;

    function getCaption(): string {
        if (expiresAt) return t('assessment.currentUntil', { date: formatDate(expiresAt) });
        if (questionCount === 0) return t('assessment.generic');
        if (hasDraft) return t('assessment.progress', { answeredCount, questionCount });
        return t('assessment.size', { count: questionCount, minutes: Math.ceil(questionCount / QUESTIONS_PER_MINUTE) });
    }

    return (
        <HalfWidthTile
            index={2}
            icon={expiresAt ? 'check-circle' : 'clipboard'}
            title={t(hasDraft ? 'assessment.continue' : 'assessment.start')}
            caption={getCaption()}
            isMuted={expiresAt !== null}
            onPress={() => navigation.navigate('Assessment')}
        />
    );
}

export function HomeTiles({ lastCheckInAt }: { lastCheckInAt: string | null }) {
    const { t } = useTranslation(['home', 'support']);
    const navigation = useNavigation();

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
                <AssessmentTile />
            </View>
        </>
    );
}
