import type { SignOff } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { Card, Icon, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function SignOffCard({ signOff }: { signOff: SignOff }) {
    const { t } = useTranslation(['assessment', 'reviews']);
    const { formatDate } = useFormatters();
    const name = signOff.administratorName ?? t('signOff.formerAdministrator');
    return (
        <Card className="gap-3">
            <View className="flex-row items-center gap-3">
                <View className="size-11 items-center justify-center rounded-full bg-foreground">
                    <Icon name="user-check" tone="inverse" />
                </View>
                <View className="flex-1">
                    <Text variant="title" role="heading">
                        {t('signOff.title')}
                    </Text>
                    <Text variant="caption" tone="muted">
                        {`${name} · ${formatDate(signOff.signedAt)}`}
                    </Text>
                </View>
            </View>
            {signOff.comment !== null && <Text>{signOff.comment}</Text>}
            {signOff.isBulk && (
                <Text variant="caption" tone="muted">
                    {t('reviews:lowRisk.record')}
                </Text>
            )}
            {signOff.isSelfSigned && (
                <Text variant="caption" tone="muted">
                    {t('signOff.selfSigned')}
                </Text>
            )}
        </Card>
    );
}
