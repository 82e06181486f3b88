import type { Person } from '@nookwell/contract';
import { usePersonExport } from '@shared/hooks/privacy/use-person-export';
import { useMe } from '@shared/hooks/session';
import { Button, ErrorNotice, Row, RowGroup, Sheet } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** The export for an access request. */
export function PersonExportRow({ person }: { person: Person }) {
    const { t } = useTranslation('privacy');
    const { user } = useMe();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const exportMutation = usePersonExport(person.id);

    function openSheet() {
        exportMutation.reset();
        setIsSheetOpen(true);
    }

    return (
        <>
            <Row
                icon="download"
                title={t('personExport.title')}
                subtitle={t('personExport.hint')}
                hasChevron={false}
                onPress={openSheet}
            />
            <Sheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                title={t('personExport.title')}
                footer={
                    <>
                        <ErrorNotice error={exportMutation.error} />
                        <Button
                            label={t('personExport.confirm')}
                            isLoading={exportMutation.isPending}
                            onPress={() => exportMutation.mutate(undefined, { onSuccess: () => setIsSheetOpen(false) })}
                        />
                    </>
                }
            >
                <RowGroup footer={t('personExport.recorded', { name: person.displayName })}>
                    <Row
                        icon="file-text"
                        title={t('personExport.included')}
                        subtitle={t(`personExport.scope.${user.adminScope}`)}
                    />
                    <Row icon="eye-off" title={t('personExport.omitted')} subtitle={t('personExport.omittedText')} />
                </RowGroup>
            </Sheet>
        </>
    );
}
