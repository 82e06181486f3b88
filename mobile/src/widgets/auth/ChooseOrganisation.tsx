import { CrisisLinesLink } from '@features/auth/CrisisLinesLink';
import { useNavigation } from '@react-navigation/native';
import { useReceivedInvites } from '@shared/hooks/auth/use-received-invites';
import { formatEmail } from '@shared/lib/format-email';
import { signOut } from '@shared/lib/session/session';
import { Avatar, Banner, Button, Introduction, Row, RowGroup, Screen, SkeletonRows } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function ChooseOrganisation() {
    const { t } = useTranslation('auth');
    const navigation = useNavigation();
    const query = useReceivedInvites();
    const invites = query.data ?? [];

    return (
        <Screen onRefresh={query.refetch} contentClassName="pb-2 pt-8">
            <Introduction illustration="organisation" title={t('choose.title')} message={t('choose.message')} />
            {query.isPending && <SkeletonRows rowCount={1} />}
            {query.isError && (
                <Banner tone="warning" icon="refresh-cw" title={t('choose.invitesFailed')} onPress={query.refetch} />
            )}
            {invites.length > 0 && (
                <RowGroup title={t('choose.invites', { count: invites.length })}>
                    {invites.map(invite => (
                        <Row
                            key={invite.code}
                            leading={<Avatar name={invite.organisationName} />}
                            title={invite.organisationName}
                            subtitle={[
                                t(`choose.invitedAs.${invite.role}`),
                                t('choose.invitedBy', { email: formatEmail(invite.inviterEmail) }),
                            ].join('\n')}
                            onPress={() => navigation.navigate('Join', { inviteCode: invite.code })}
                        />
                    ))}
                </RowGroup>
            )}
            <RowGroup>
                <Row
                    icon="key"
                    title={t('choose.join')}
                    subtitle={t('choose.joinHint')}
                    onPress={() => navigation.navigate('Join')}
                />
                <Row
                    icon="plus-circle"
                    title={t('choose.create')}
                    subtitle={t('choose.createHint')}
                    onPress={() => navigation.navigate('CreateOrganisation')}
                />
            </RowGroup>
            <Button variant="ghost" size="small" label={t('choose.signOut')} onPress={signOut} />
            <View className="grow justify-end">
                <CrisisLinesLink />
            </View>
        </Screen>
    );
}
