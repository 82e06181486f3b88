import { CountdownRing } from '@features/training/CountdownRing';
import type { ActivityName } from '@nookwell/contract';
import { ACTIVITIES } from '@shared/constants/activities';
import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { useActivityTimer } from '@shared/hooks/training/use-activity-timer';
import { useAnnouncement } from '@shared/lib/accessibility';
import { Button, FadeIn, IconButton, ProgressBar, Screen, Text } from '@shared/ui';
import { AnimatedScene } from '@shared/ui/illustrations';
import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

/** Below this window height the drawing shrinks, and the timer moves beside the step's number. */
const MIN_WINDOW_HEIGHT_FOR_LARGE_TIMER = 760;

export function ActivityPlayer({ activityName, onFinish }: { activityName: ActivityName; onFinish: () => void }) {
    const { t } = useTranslation(['activities', 'common']);
    const isShortWindow = useWindowDimensions().height < MIN_WINDOW_HEIGHT_FOR_LARGE_TIMER;
    const isCompact = useIsLargeText() || isShortWindow;
    const activity = ACTIVITIES[activityName];
    const timer = useActivityTimer(activity, onFinish);
    const step = activity.steps[timer.stepIndex]!;
    const title = t(`steps.${step}.title`);
    const instruction = t(`steps.${step}.instruction`);
    const position = t('position', { number: timer.stepIndex + 1, totalCount: activity.steps.length });
    useAnnouncement(`${position}. ${title}. ${instruction}`);
    // The user's hands are off the phone for longer than its screen timeout.
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });

    const ring = (
        <CountdownRing
            remainingSeconds={timer.remainingSeconds}
            totalSeconds={activity.secondsPerStep}
            size={isCompact ? 56 : 120}
        />
    );
    const subheader = (
        <View className="flex-row items-center gap-4">
            <View className="flex-1 gap-3">
                <ProgressBar progress={(timer.stepIndex + 1) / activity.steps.length} label={position} />
                <View className="flex-row flex-wrap justify-between gap-x-3">
                    <Text variant="caption" tone="muted">
                        {position}
                    </Text>
                    {!timer.isPlaying && (
                        <Text variant="caption" className="font-bold">
                            {t('paused')}
                        </Text>
                    )}
                </View>
            </View>
            {isCompact && ring}
        </View>
    );
    const footer = (
        <View className="flex-row items-center gap-2">
            <IconButton
                size="large"
                icon="arrow-left"
                label={t('previous')}
                disabled={timer.stepIndex === 0}
                onPress={timer.openPreviousStep}
            />
            <IconButton
                size="large"
                icon={timer.isPlaying ? 'pause' : 'play'}
                label={t(timer.isPlaying ? 'pause' : 'resume')}
                onPress={timer.togglePause}
            />
            <Button
                className="flex-1"
                variant={activity.isSelfPaced ? 'primary' : 'secondary'}
                label={timer.isLastStep ? t('finish') : t('common:actions.next')}
                onPress={timer.openNextStep}
            />
        </View>
    );

    return (
        <Screen title={t(`names.${activityName}`)} leading="close" subheader={subheader} footer={footer}>
            <FadeIn key={step}>
                <View className="gap-4">
                    <AnimatedScene name={step} isPlaying={timer.isPlaying} maxHeight={isCompact ? 150 : 240} />
                    <View className="gap-2">
                        <Text variant="subheading" className="text-center">
                            {title}
                        </Text>
                        <Text tone="muted" className="text-center">
                            {instruction}
                        </Text>
                    </View>
                </View>
            </FadeIn>
            {!isCompact && <View className="grow items-center justify-end pb-4">{ring}</View>}
        </Screen>
    );
}
