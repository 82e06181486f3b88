import type { Person } from '@nookwell/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useDeletePersonData } from '@shared/hooks/people/use-person-mutations';
import { Row, RowGroup, Sheet, showToast, Text, TypedConfirmation } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

export function DeletePersonData({ person }: { person: Person }) {
    const { t } = useTranslation('people');
    const navigation = useNavigation();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const deleteMutation = useDeletePersonData(person.id);

    function confirmDeletion() {
        deleteMutation.mutate(undefined, {
            onSuccess() {
                setIsSheetOpen(false);
                // The screens below this one can show the deleted records.
                navigation.dispatch(StackActions.popToTop());
                showToast(t('deleteData.success'));
            },
        });
    }

    return (
        <>
            <RowGroup title={t('person.manage')}>
                <Row
                    icon="trash-2"
                    tone="danger"
                    title={t('deleteData.action')}
                    hasChevron={false}
                    onPress={() => setIsSheetOpen(true)}
                />
            </RowGroup>
            <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('deleteData.action')}>
                <Text tone="muted" className="px-1">
                    {t('deleteData.message', { name: person.displayName })}
                </Text>
                <TypedConfirmation
                    phrase={t('deleteData.phrase')}
                    submitLabel={t('deleteData.confirm')}
                    onConfirm={confirmDeletion}
                    isPending={deleteMutation.isPending}
                    error={deleteMutation.error}
                />
            </Sheet>
        </>
    );
}
