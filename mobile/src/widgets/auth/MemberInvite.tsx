import { inviteCodeSchema, type ReceivedInvite } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useReceivedInvites } from '@shared/hooks/auth/use-received-invites';
import { useMe } from '@shared/hooks/session';
import { formatEmail } from '@shared/lib/format-email';
import { Banner, Button, Introduction, QueryView, Screen, SkeletonParagraphs } from '@shared/ui';
import { useTranslation } from 'react-i18next';

function OtherOrganisationHelp({ invite }: { invite: ReceivedInvite }) {
    const { t } = useTranslation('auth');
    const { user, organisation } = useMe();
    const { name } = organisation;
    return (
        <>
            <Introduction
                illustration="people"
                title={t('otherOrganisation.heading', { invitingName: invite.organisationName })}
                message={t('otherOrganisation.message', { name })}
            />
            <Banner
                icon="mail"
                title={t('otherOrganisation.keepTitle')}
                message={t('otherOrganisation.keepMessage', { inviterEmail: formatEmail(invite.inviterEmail) })}
            />
            <Banner
                icon="log-in"
                title={t('otherOrganisation.moveTitle')}
                message={t(`otherOrganisation.${user.role === 'owner' ? 'ownerMoveMessage' : 'moveMessage'}`, { name })}
            />
        </>
    );
}

/** An invite link that a member has opened: another organisation's invite, or one that they cannot use. */
export function MemberInvite({ inviteCode }: { inviteCode: string }) {
    const { t } = useTranslation('auth');
    const navigation = useNavigation();
    const { user, organisation } = useMe();
    const query = useReceivedInvites();
    const invite = query.data?.find(({ code }) => code === inviteCodeSchema.safeParse(inviteCode).data);

    return (
        <Screen
            onRefresh={query.refetch}
            footer={
                invite ? (
                    <Button
                        variant="secondary"
                        label={t('otherOrganisation.openSettings')}
                        onPress={() => navigation.navigate('Settings')}
                    />
                ) : (
                    <Button label={t('memberInvite.continue')} onPress={() => navigation.goBack()} />
                )
            }
        >
            <QueryView query={query} skeleton={<SkeletonParagraphs />}>
                {() =>
                    invite ? (
                        <OtherOrganisationHelp invite={invite} />
                    ) : (
                        <Introduction
                            illustration="people"
                            title={t('memberInvite.title', { name: organisation.name })}
                            message={t('memberInvite.message', { email: formatEmail(user.email) })}
                        />
                    )
                }
            </QueryView>
        </Screen>
    );
}
