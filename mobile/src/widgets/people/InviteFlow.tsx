import { InviteCodeCard } from '@features/people/InviteCodeCard';
import { InviteForm } from '@features/people/InviteForm';
import type { GrantableRole, Invite } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { formatEmail } from '@shared/lib/format-email';
import { Button, Screen, SuccessState } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

export function InviteFlow({ initialRole = 'employee' }: { initialRole?: GrantableRole }) {
    const { t } = useTranslation(['people', 'common']);
    const navigation = useNavigation();
    const [invite, setInvite] = useState<Invite | null>(null);
    if (!invite) return <InviteForm initialRole={initialRole} onInvited={setInvite} />;

    return (
        <Screen
            title={t('invite.title')}
            footer={
                <>
                    <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />
                    <Button variant="ghost" size="small" label={t('invite.another')} onPress={() => setInvite(null)} />
                </>
            }
        >
            <SuccessState
                title={t('invite.successTitle')}
                message={t('invite.successMessage', { email: formatEmail(invite.email) })}
            >
                <InviteCodeCard invite={invite} />
            </SuccessState>
        </Screen>
    );
}
