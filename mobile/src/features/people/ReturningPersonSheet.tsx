import type { Leaver } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { Button, Choice, ChoiceGroup, Sheet, Text } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface ReturningPersonSheetProps {
    /** The removed people who had the invited address. */
    leavers: Leaver[];
    /** `returningUserId` is null for someone new. */
    onConfirm: (returningUserId: string | null) => void;
    onClose: () => void;
}

/** Nothing is preselected: a wrong answer gives one person's records to another. */
export function ReturningPersonSheet({ leavers, onConfirm, onClose }: ReturningPersonSheetProps) {
    const { t } = useTranslation('people');
    const { formatDate } = useFormatters();
    const [returningUserId, setReturningUserId] = useState<string | null>();

    return (
        <Sheet
            isOpen
            onClose={onClose}
            title={t('returning.title')}
            footer={
                <Button
                    label={t('returning.confirm')}
                    disabled={returningUserId === undefined}
                    onPress={() => returningUserId !== undefined && onConfirm(returningUserId)}
                />
            }
        >
            <Text tone="muted" className="px-1">
                {t('returning.message', { count: leavers.length })}
            </Text>
            <ChoiceGroup label={t('returning.title')}>
                {leavers.map(({ id, displayName, removedAt }) => (
                    <Choice
                        key={id}
                        label={t('returning.leaver', { name: displayName })}
                        description={t('returning.leaverHint', { date: formatDate(removedAt) })}
                        isSelected={returningUserId === id}
                        onPress={() => setReturningUserId(id)}
                    />
                ))}
                <Choice
                    label={t('returning.newcomer')}
                    description={t('returning.newcomerHint')}
                    isSelected={returningUserId === null}
                    onPress={() => setReturningUserId(null)}
                />
            </ChoiceGroup>
        </Sheet>
    );
}
