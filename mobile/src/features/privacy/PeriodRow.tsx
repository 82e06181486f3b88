import { usePeriodFormatter, type RetentionKind } from '@entities/privacy/retention-periods';
import { Choice, ChoiceGroup, Row, Sheet, Text } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const MONTH_OPTIONS: Record<RetentionKind['name'], (number | null)[]> = {
    checkIns: [null, 3, 6, 12, 24, 36],
    closedRequests: [null, 6, 12, 24, 36, 72],
    leavers: [null, 6, 12, 36, 72, 120],
};

interface PeriodRowProps {
    kind: RetentionKind;
    monthCount: number | null;
    onChange: (monthCount: number | null) => void;
}

export function PeriodRow({ kind: { name, icon }, monthCount, onChange }: PeriodRowProps) {
    const { t } = useTranslation('privacy');
    const formatPeriod = usePeriodFormatter();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const title = t(`retention.${name}.title`);

    function selectOption(option: number | null) {
        setIsSheetOpen(false);
        onChange(option);
    }

    return (
        <>
            <Row icon={icon} title={title} value={formatPeriod(monthCount)} onPress={() => setIsSheetOpen(true)} />
            <Sheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
                <Text tone="muted" className="px-1">
                    {t(`retention.${name}.description`)}
                </Text>
                <ChoiceGroup label={title}>
                    {MONTH_OPTIONS[name].map(option => (
                        <Choice
                            key={String(option)}
                            label={formatPeriod(option)}
                            isSelected={option === monthCount}
                            onPress={() => selectOption(option)}
                        />
                    ))}
                </ChoiceGroup>
            </Sheet>
        </>
    );
}
