import { Choice, ChoiceGroup, Row, Sheet, Text, type IconName } from '@shared/ui';
import { useState } from 'react';

interface PickerRowProps<Value> {
    icon: IconName;
    title: string;
    /** Shown above the options. */
    description?: string;
    options: readonly Value[];
    value: Value;
    getLabel: (value: Value) => string;
    onChange: (value: Value) => void;
}

/** A row that shows `value`, and opens a sheet in which one tap selects another of `options`. */
export function PickerRow<Value>({
    icon,
    title,
    description,
    options,
    value,
    getLabel,
    onChange,
}: PickerRowProps<Value>) {
    const [isOpen, setIsOpen] = useState(false);

    function selectOption(option: Value) {
        setIsOpen(false);
        onChange(option);
    }

    return (
        <>
            <Row icon={icon} title={title} value={getLabel(value)} onPress={() => setIsOpen(true)} />
            <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
                {description && (
                    <Text tone="muted" className="px-1">
                        {description}
                    </Text>
                )}
                <ChoiceGroup label={title}>
                    {options.map(option => (
                        <Choice
                            key={String(option)}
                            label={getLabel(option)}
                            isSelected={option === value}
                            onPress={() => selectOption(option)}
                        />
                    ))}
                </ChoiceGroup>
            </Sheet>
        </>
    );
}
