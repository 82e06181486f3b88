import type { PersonReference } from '@nookwell/contract';
import { Avatar, Hint, Row, RowGroup, Sheet } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** Shows up to two names of `readers` inline, and all of them in a sheet. */
export function SupportReadersHint({ readers }: { readers: PersonReference[] | undefined }) {
    const { t } = useTranslation('support');
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    if (!readers) return <Hint text={t('readers.unknown')} />;

    const [first = '', second] = readers.map(reader => reader.displayName);
    const names = second === undefined ? first : t('readers.pair', { first, second });
    const text = readers.length > 2 ? t('readers.many', { totalCount: readers.length }) : t('readers.named', { names });

    return (
        <>
            <Hint text={text} onPress={() => setIsSheetOpen(true)} />
            <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('readers.title')}>
                <RowGroup footer={t('readers.explanation')}>
                    {readers.map(({ id, displayName }) => (
                        <Row key={id} title={displayName} leading={<Avatar name={displayName} />} />
                    ))}
                </RowGroup>
            </Sheet>
        </>
    );
}
