import { getLinkPageUrl, type Invite } from '@nookwell/contract';
import { httpClient } from '@shared/api/http-client';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useLanguage } from '@shared/hooks/locale/use-language';
import { useMe } from '@shared/hooks/session';
import { announceMessage } from '@shared/lib/accessibility';
import { Button, Card, FieldError, Text } from '@shared/ui';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';

export function InviteCodeCard({ invite: { code, email, expiresAt } }: { invite: Invite }) {
    const { t } = useTranslation('people');
    const { formatDate } = useFormatters();
    const language = useLanguage();
    const { organisation } = useMe();
    const message = t('invite.shareMessage', {
        organisation: organisation.name,
        email,
        code,
        link: getLinkPageUrl(httpClient.getUri(), language, `join/${code}`),
    });
    const shareMutation = useMutation({ mutationFn: () => Share.share({ message }) });
    const copyMutation = useMutation({
        mutationFn: () => setStringAsync(code),
        onSuccess: () => announceMessage(t('invite.copied')),
    });

    return (
        <Card className="gap-1">
            <Text variant="caption" tone="muted" className="text-center">
                {t('invite.code')}
            </Text>
            <Text
                selectable
                variant="figure"
                className="text-center tracking-[2px]"
            >{`${code.slice(0, 4)} ${code.slice(4)}`}</Text>
            <Text variant="caption" tone="muted" className="text-center">
                {t('invite.validUntil', { date: formatDate(expiresAt) })}
            </Text>
            <View className="mt-3 flex-row flex-wrap gap-2">
                <Button
                    className="grow"
                    size="small"
                    variant="surface"
                    icon="share"
                    label={t('invite.share')}
                    onPress={() => shareMutation.mutate()}
                />
                <Button
                    className="grow"
                    size="small"
                    variant="surface"
                    icon={copyMutation.data ? 'check' : 'copy'}
                    label={t(copyMutation.data ? 'invite.copied' : 'invite.copy')}
                    onPress={() => copyMutation.mutate()}
                />
            </View>
            <FieldError message={shareMutation.isError || copyMutation.isError ? t('invite.shareFailed') : undefined} />
        </Card>
    );
}
