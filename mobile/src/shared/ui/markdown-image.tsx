import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Row } from './row';
import { Text } from './text';

const DEFAULT_ASPECT_RATIO = 16 / 9;

/** Requests the image only after a tap, because the request discloses the page view to the host of `url`. */
export function MarkdownImage({ url, description }: { url: string; description: string }) {
    const { t } = useTranslation('info');
    const [status, setStatus] = useState<'hidden' | 'shown' | 'failed'>('hidden');
    const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
    const host = /^https:\/\/(?:[^/?#]*@)?([^/?#]+)/i.exec(url)?.[1];
    const title = description || t('markdown.image');

    function showImage() {
        setStatus('shown');
        Image.getSize(
            url,
            (width, height) => setAspectRatio(width / height || DEFAULT_ASPECT_RATIO),
            () => setStatus('failed')
        );
    }

    if (!host) return <Text tone="muted">{title}</Text>;
    return (
        <View className="my-1 overflow-hidden rounded-input bg-card">
            {status === 'shown' ? (
                <Image accessible alt={title} source={{ uri: url }} style={{ width: '100%', aspectRatio }} />
            ) : (
                <Row
                    icon="image"
                    title={title}
                    subtitle={status === 'failed' ? t('markdown.imageFailed') : t('markdown.loadImage', { host })}
                    hasChevron={false}
                    onPress={showImage}
                />
            )}
        </View>
    );
}
