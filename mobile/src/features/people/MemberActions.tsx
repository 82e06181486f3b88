import type { Person } from '@nookwell/contract';
import { useErrorMessage } from '@shared/hooks/errors/use-error-message';
import { useRemovePerson, useRequestReassessment } from '@shared/hooks/people/use-person-mutations';
import { useHasScope, useMe } from '@shared/hooks/session';
import { useTheme } from '@shared/hooks/theme/use-theme';
import { useConfirmation } from '@shared/hooks/use-confirmation';
import { Row, RowGroup, showToast, type IconName } from '@shared/ui';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { RoleSheet } from './RoleSheet';
import { ScopeSheet } from './ScopeSheet';

interface ConfirmedActionRowProps {
    action: 'reassess' | 'remove';
    icon: IconName;
    name: string;
    mutation: UseMutationResult<unknown, Error, void>;
}

function ConfirmedActionRow({ action, icon, name, mutation }: ConfirmedActionRowProps) {
    const { t } = useTranslation('people');
    const requestConfirmation = useConfirmation();
    const { colours } = useTheme();
    const getErrorMessage = useErrorMessage();

    async function handlePress() {
        const isConfirmed = await requestConfirmation({
            title: t(`${action}.title`, { name }),
            message: t(`${action}.message`),
            confirmLabel: t(`${action}.confirm`),
            isDestructive: action !== 'reassess',
        });
        if (!isConfirmed) return;
        try {
            await mutation.mutateAsync();
            showToast(t(`${action}.success`, { name }));
        } catch (error) {
            showToast(getErrorMessage(error), 'danger');
        }
    }

    return (
        <Row
            icon={icon}
            title={t(`${action}.action`)}
            tone={action === 'remove' ? 'danger' : 'default'}
            trailing={mutation.isPending && <ActivityIndicator aria-hidden color={colours.foreground} />}
            hasChevron={false}
            disabled={mutation.isPending}
            onPress={handlePress}
        />
    );
}

/** The administrator's actions for an active member. */
export function MemberActions({ person }: { person: Person }) {
    const { t } = useTranslation(['people', 'common', 'scopes']);
    const { user } = useMe();
    const canManagePeople = useHasScope('all');
    const hasWorkstationScope = useHasScope('workstation');
    const [openSheet, setOpenSheet] = useState<'role' | 'scope' | null>(null);
    const reassessmentMutation = useRequestReassessment(person.id);
    const removalMutation = useRemovePerson(person.id);
    const { role, displayName: name } = person;
    const isSelf = user.id === person.id;
    const isOwner = role === 'owner';
    const canReassess = hasWorkstationScope && !isSelf && !person.isAssessmentDue;
    const closeSheet = () => setOpenSheet(null);
    if (!canManagePeople && !canReassess) return null;

    return (
        <>
            <RowGroup
                title={t('person.manage')}
                footer={isOwner && canManagePeople ? t('person.ownerNote') : undefined}
            >
                {canManagePeople && (
                    <Row
                        icon="shield"
                        title={t('role.label')}
                        value={t(`common:roles.${role}`)}
                        onPress={isOwner ? undefined : () => setOpenSheet('role')}
                    />
                )}
                {canManagePeople && role === 'admin' && (
                    <Row
                        icon="eye"
                        title={t('scopes:label')}
                        value={t(`scopes:name.${person.adminScope}`)}
                        onPress={user.role === 'owner' ? () => setOpenSheet('scope') : undefined}
                    />
                )}
                {canReassess && (
                    <ConfirmedActionRow
                        action="reassess"
                        icon="refresh-cw"
                        name={name}
                        mutation={reassessmentMutation}
                    />
                )}
                {canManagePeople && !isSelf && !isOwner && (
                    <ConfirmedActionRow action="remove" icon="user-x" name={name} mutation={removalMutation} />
                )}
            </RowGroup>
            {openSheet === 'role' && !isOwner && (
                <RoleSheet
                    userId={person.id}
                    currentRole={role}
                    currentScope={person.adminScope}
                    onClose={closeSheet}
                />
            )}
            {openSheet === 'scope' && role === 'admin' && <ScopeSheet person={person} onClose={closeSheet} />}
        </>
    );
}
