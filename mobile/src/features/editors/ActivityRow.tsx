import { ACTIVITY_NAMES, type ActivityName } from '@nookwell/contract';
import { Choice, ChoiceGroup, Hint, Row, Sheet } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface ActivityRowProps {
    value: ActivityName | null;
    onChange: (name: ActivityName | null) => void;
}

/** Names the guided activity that a guide starts, and opens a sheet to choose one. */
export function ActivityRow({ value, onChange }: ActivityRowProps) {
    const { t } = useTranslation(['editors', 'activities']);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const getLabel = (name: ActivityName | null) => (name ? t(`activities:names.${name}`) : t('training.noActivity'));

    function selectActivity(name: ActivityName | null) {
        onChange(name);
        setIsSheetOpen(false);
    }

    return (
        <>
            <Row title={t('training.activity')} value={getLabel(value)} onPress={() => setIsSheetOpen(true)} />
            <Sheet isOpen={isSheetOpen} title={t('training.activity')} onClose={() => setIsSheetOpen(false)}>
                <ChoiceGroup label={t('training.activity')}>
                    {[null, ...ACTIVITY_NAMES].map(name => (
                        <Choice
                            key={String(name)}
                            label={getLabel(name)}
                            isSelected={name === value}
                            onPress={() => selectActivity(name)}
                        />
                    ))}
                </ChoiceGroup>
                <Hint icon="info" text={t('training.activityHint')} />
            </Sheet>
        </>
    );
}
