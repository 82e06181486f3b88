import type { PersonReference } from '@nookwell/contract';
import { Choice, ChoiceGroup } from '@shared/ui';
import { useTranslation } from 'react-i18next';

interface ReaderChoicesProps {
    readers: PersonReference[];
    selectedIds: string[];
    onChange: (selectedIds: string[]) => void;
}

export function ReaderChoices({ readers, selectedIds, onChange }: ReaderChoicesProps) {
    const { t } = useTranslation('support');
    return (
        <ChoiceGroup type="checkbox" label={t('readers.title')}>
            {readers.map(({ id, displayName }) => {
                const isSelected = selectedIds.includes(id);
                return (
                    <Choice
                        key={id}
                        type="checkbox"
                        label={displayName}
                        isSelected={isSelected}
                        onPress={() =>
                            onChange(isSelected ? selectedIds.filter(otherId => otherId !== id) : [...selectedIds, id])
                        }
                    />
                );
            })}
        </ChoiceGroup>
    );
}
