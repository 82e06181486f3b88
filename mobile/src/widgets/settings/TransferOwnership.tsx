import { RowAvatar } from '@entities/people/RowAvatar';
import { PeopleSearchField, usePeopleSearch } from '@features/people/PeopleSearchField';
import type { Person } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useErrorMessage } from '@shared/hooks/errors/use-error-message';
import { useOwnerCandidates, useOwnershipTransfer } from '@shared/hooks/settings/use-ownership-transfer';
import { useTheme } from '@shared/hooks/theme/use-theme';
import { useConfirmation } from '@shared/hooks/use-confirmation';
import { formatEmail } from '@shared/lib/format-email';
import { Button, EmptyState, QueryList, Row, Screen, showToast, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

function CandidateList({ search }: { search: string }) {
    const { t } = useTranslation(['settings', 'people', 'common']);
    const navigation = useNavigation();
    const { colours } = useTheme();
    const requestConfirmation = useConfirmation();
    const getErrorMessage = useErrorMessage();
    const query = useOwnerCandidates(search);
    const transfer = useOwnershipTransfer();

    async function transferTo({ id, displayName: name }: Person) {
        const isConfirmed = await requestConfirmation({
            title: t('people:transfer.title', { name }),
            message: t('people:transfer.message'),
            confirmLabel: t('people:transfer.confirm'),
            isDestructive: true,
        });
        if (!isConfirmed) return;
        transfer.mutate(id, {
            onSuccess() {
                showToast(t('people:transfer.success', { name }));
                navigation.goBack();
            },
            onError: error => showToast(getErrorMessage(error), 'danger'),
        });
    }

    return (
        <QueryList
            query={query}
            items={query.data?.filter(person => person.role !== 'owner')}
            header={!search && <Text tone="muted">{t('transfer.hint')}</Text>}
            renderItem={person => (
                <Row
                    title={person.displayName}
                    subtitle={`${formatEmail(person.email)}\n${t(`common:roles.${person.role}`)}`}
                    leading={<RowAvatar name={person.displayName} />}
                    trailing={
                        transfer.isPending &&
                        transfer.variables === person.id && <ActivityIndicator aria-hidden color={colours.foreground} />
                    }
                    disabled={transfer.isPending}
                    onPress={() => transferTo(person)}
                />
            )}
            empty={
                <EmptyState
                    illustration="people"
                    title={t(search ? 'transfer.noMatchTitle' : 'transfer.emptyTitle')}
                    message={t('transfer.emptyMessage')}
                >
                    <Button
                        label={t('people:invite.action')}
                        onPress={() => navigation.navigate('InvitePerson', { role: 'admin' })}
                    />
                </EmptyState>
            }
        />
    );
}

export function TransferOwnership() {
    const { t } = useTranslation('people');
    const searchState = usePeopleSearch();
    return (
        <Screen title={t('transfer.action')} body="fixed" subheader={<PeopleSearchField state={searchState} />}>
            {!searchState.isTooLong && <CandidateList search={searchState.search} />}
        </Screen>
    );
}
