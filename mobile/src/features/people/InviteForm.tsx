import { RoleChoices } from '@entities/people/RoleChoices';
import { inviteInputSchema, type GrantableRole, type Invite, type InviteInput } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { hasErrorCode } from '@shared/api/errors';
import { useDiscardGuard } from '@shared/hooks/forms/use-discard-guard';
import { useSchemaForm } from '@shared/hooks/forms/use-schema-form';
import { useCreateInvite, useLeaverLookup } from '@shared/hooks/people/use-invites';
import { useMe } from '@shared/hooks/session';
import { Button, ErrorNotice, FormTextField, Row, RowGroup, Screen, SectionHeading, Text } from '@shared/ui';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ReturningPersonSheet } from './ReturningPersonSheet';

const isAlreadyMemberError = (error: unknown) => hasErrorCode(error, 'already_member');

export function InviteForm({
    initialRole,
    onInvited,
}: {
    initialRole: GrantableRole;
    onInvited: (invite: Invite) => void;
}) {
    const { t } = useTranslation('people');
    const navigation = useNavigation();
    const form = useSchemaForm(inviteInputSchema, { email: '', role: initialRole });
    const { field: roleField } = useController({ control: form.control, name: 'role' });
    const { field: scopeField } = useController({ control: form.control, name: 'adminScope' });
    const isOwner = useMe().user.role === 'owner';
    const leaverLookup = useLeaverLookup();
    const inviteMutation = useCreateInvite();
    const isSending = leaverLookup.isPending || inviteMutation.isPending;
    const error = leaverLookup.error ?? inviteMutation.error;
    useDiscardGuard(Boolean(form.formState.dirtyFields.email));

    function sendInvite({ adminScope, ...recipient }: InviteInput) {
        leaverLookup.reset();
        inviteMutation.mutate(recipient.role === 'admin' ? { ...recipient, adminScope } : recipient, {
            onSuccess: onInvited,
            onError: inviteError =>
                isAlreadyMemberError(inviteError) && form.setError('email', { message: t('invite.alreadyMember') }),
        });
    }

    const submitForm = form.handleSubmit(recipient => {
        if (isSending) return;
        inviteMutation.reset();
        leaverLookup.mutate(recipient, { onSuccess: leavers => leavers.length === 0 && sendInvite(recipient) });
    });

    return (
        <Screen
            title={t('invite.title')}
            footer={
                <>
                    <ErrorNotice error={isAlreadyMemberError(error) ? null : error} />
                    <Button label={t('invite.send')} isLoading={isSending} onPress={submitForm} />
                </>
            }
        >
            <Text variant="heading">{t('invite.heading')}</Text>
            <FormTextField
                control={form.control}
                name="email"
                label={t('invite.email')}
                hint={t('invite.emailHint')}
                inputMode="email"
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="done"
            />
            <SectionHeading title={t('role.label')} />
            <RoleChoices
                value={roleField.value}
                onChange={roleField.onChange}
                adminScope={scopeField.value}
                onScopeChange={isOwner ? scopeField.onChange : undefined}
            />
            <SectionHeading title={t('invite.bulkHeading')} />
            <RowGroup>
                <Row
                    icon="users"
                    title={t('invite.bulk')}
                    subtitle={t('invite.bulkSubtitle')}
                    onPress={() => navigation.navigate('BulkInvite')}
                />
            </RowGroup>
            {leaverLookup.isSuccess && leaverLookup.data.length > 0 && (
                <ReturningPersonSheet
                    leavers={leaverLookup.data}
                    onConfirm={returningUserId => sendInvite({ ...leaverLookup.variables, returningUserId })}
                    onClose={leaverLookup.reset}
                />
            )}
        </Screen>
    );
}
