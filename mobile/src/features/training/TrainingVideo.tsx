import { isMediaFileUrl } from '@nookwell/contract';
import { useIsFocused } from '@react-navigation/native';
import { useIsOnline } from '@shared/hooks/network';
import { useOpenUrl } from '@shared/hooks/use-open-url';
import { Button, Card, Icon, Text, type IconName } from '@shared/ui';
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const VIDEO_STYLE = { width: '100%', height: '100%' } as const;

interface TrainingVideoProps {
    videoUrl: string;
    title: string;
    onPlayToEnd?: () => void;
}

function VideoNotice({ icon, message, children }: { icon: IconName; message: string; children?: ReactNode }) {
    return (
        <Card className="min-h-52 items-center justify-center gap-3 py-6">
            <Icon name={icon} size={36} />
            <Text tone="muted" className="text-center">
                {message}
            </Text>
            {children ? <View className="max-w-full gap-2">{children}</View> : null}
        </Card>
    );
}

function BrowserButton({ videoUrl, variant }: { videoUrl: string; variant: 'primary' | 'surface' }) {
    const { t } = useTranslation('training');
    const openUrl = useOpenUrl();
    return (
        <Button
            size="small"
            variant={variant}
            icon="external-link"
            label={t('video.openInBrowser')}
            onPress={() => openUrl(videoUrl)}
        />
    );
}

function VideoPlayer({ videoUrl, title, onPlayToEnd, onRetry }: TrainingVideoProps & { onRetry: () => void }) {
    const { t } = useTranslation(['training', 'common']);
    const isOnline = useIsOnline();
    const isFocused = useIsFocused();
    const player = useVideoPlayer(videoUrl);
    const { status } = useEvent(player, 'statusChange', { status: player.status });
    useEventListener(player, 'playToEnd', () => onPlayToEnd?.());

    // Not a focus effect's cleanup: that also runs on unmount, when the player has already been released.
    useEffect(() => {
        if (!isFocused) player.pause();
    }, [isFocused, player]);

    if (!isOnline && status !== 'readyToPlay') return <VideoNotice icon="wifi-off" message={t('video.offline')} />;
    if (status === 'error') {
        return (
            <VideoNotice icon="video-off" message={t('video.failed')}>
                <Button size="small" icon="refresh-cw" label={t('common:actions.retry')} onPress={onRetry} />
                <BrowserButton videoUrl={videoUrl} variant="surface" />
            </VideoNotice>
        );
    }
    return (
        <View role="group" aria-label={title} className="aspect-video overflow-hidden rounded-card bg-card">
            <VideoView player={player} style={VIDEO_STYLE} nativeControls fullscreenOptions={{ enable: true }} />
        </View>
    );
}

/** Plays a media file in the app. A web page, which the player cannot open, is offered in the browser. */
export function TrainingVideo(props: TrainingVideoProps) {
    const { t } = useTranslation('training');
    const [attemptCount, setAttemptCount] = useState(0);

    if (!isMediaFileUrl(props.videoUrl)) {
        return (
            <VideoNotice icon="play-circle" message={t('video.webPage')}>
                <BrowserButton videoUrl={props.videoUrl} variant="primary" />
            </VideoNotice>
        );
    }
    return <VideoPlayer key={attemptCount} {...props} onRetry={() => setAttemptCount(attemptCount + 1)} />;
}
