import { CrisisLineList } from '@features/support/CrisisLineList';
import { Button, Card, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';

interface SupportOfferProps {
    title: string;
    message: string;
    /** Omitted when the screen's footer holds the button. */
    onRequestSupport?: () => void;
}

/** The two ways to get help: a request to the administrators, and a call. */
export function SupportOffer({ title, message, onRequestSupport }: SupportOfferProps) {
    const { t } = useTranslation('support');
    return (
        <>
            <Card>
                <Text variant="title" role="heading">
                    {title}
                </Text>
                <Text variant="caption" tone="muted" className={onRequestSupport && 'pb-2'}>
                    {message}
                </Text>
                {onRequestSupport && <Button icon="life-buoy" label={t('title')} onPress={onRequestSupport} />}
            </Card>
            <CrisisLineList hasTitle={false} isCompact />
        </>
    );
}
