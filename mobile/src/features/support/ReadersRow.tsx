import type { PersonReference } from '@nookwell/contract';
import { useReaderNames } from '@shared/hooks/support/use-reader-names';
import { getChosenReaders } from '@shared/hooks/support/use-support-readers';
import { Button, FieldError, Row, Sheet, Text } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReaderChoices } from './ReaderChoices';

const MAX_NAME_COUNT = 3;

interface ReadersRowProps {
    /** Undefined until the list has loaded once. */
    readers: PersonReference[] | undefined;
    /** Null stands for all. */
    readerIds: string[] | null;
    onChange: (readerIds: string[] | null) => void;
}

/** Names who will read a new request, and opens a sheet in which the author unticks all but at least one. */
export function ReadersRow({ readers, readerIds, onChange }: ReadersRowProps) {
    const { t } = useTranslation('support');
    const formatNames = useReaderNames();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const [isLastUnticked, setIsLastUnticked] = useState(false);
    if (!readers) {
        return (
            <Row
                icon="lock"
                title={t('readers.title')}
                subtitle={t(readerIds ? 'readers.sameAsBefore' : 'readers.unknown')}
            />
        );
    }

    const chosenReaders = getChosenReaders(readers, readerIds);
    const totalCount = readers.length;

    function describeReaders(): string {
        if (chosenReaders.length === 0) return t('readers.required');
        if (!readerIds && totalCount > MAX_NAME_COUNT) return t('readers.many', { totalCount });
        return t('readers.named', { names: formatNames(chosenReaders) });
    }

    function selectReaders(selectedIds: string[]) {
        setIsLastUnticked(selectedIds.length === 0);
        if (selectedIds.length === 0) return;
        // Ticking the only administrator left is a choice of that person, not of everyone who follows.
        onChange(selectedIds.length === totalCount && totalCount > 1 ? null : selectedIds);
    }

    function closeSheet() {
        setIsSheetOpen(false);
        setIsLastUnticked(false);
    }

    return (
        <>
            <Row
                icon="lock"
                title={t('readers.title')}
                subtitle={describeReaders()}
                onPress={() => setIsSheetOpen(true)}
            />
            <Sheet
                isOpen={isSheetOpen}
                onClose={closeSheet}
                title={t('readers.title')}
                footer={
                    <>
                        <FieldError message={isLastUnticked ? t('readers.keepOne') : undefined} />
                        <Button label={t('readers.done')} onPress={closeSheet} />
                    </>
                }
            >
                {totalCount > 1 && <Text className="px-1">{t('readers.instruction')}</Text>}
                <ReaderChoices
                    readers={readers}
                    selectedIds={chosenReaders.map(reader => reader.id)}
                    onChange={selectReaders}
                />
                <Text variant="caption" tone="muted" className="px-1">
                    {`${t(readerIds ? 'readers.chosenExplanation' : 'readers.allExplanation')} ${t('readers.explanation')}`}
                </Text>
            </Sheet>
        </>
    );
}
