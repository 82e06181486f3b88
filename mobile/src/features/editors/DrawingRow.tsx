import { DRAWING_NAMES, type DrawingName } from '@nookwell/contract';
import { Row, Sheet } from '@shared/ui';
import { Illustration } from '@shared/ui/illustrations';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PictureGrid } from './PictureGrid';

export const PICTURE_HEIGHT = 84;

interface DrawingRowProps {
    title: string;
    value: DrawingName | null;
    /** What a `value` of null shows. */
    defaultOption: { label: string; picture: ReactNode };
    onChange: (name: DrawingName | null) => void;
}

/** Names the chosen drawing, and opens a sheet to choose another. */
export function DrawingRow({ title, value, defaultOption, onChange }: DrawingRowProps) {
    const { t } = useTranslation('drawings');
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const drawingOptions = DRAWING_NAMES.map(name => ({
        value: name,
        label: t(`names.${name}`),
        picture: <Illustration name={name} height={PICTURE_HEIGHT} />,
    }));

    function selectDrawing(name: DrawingName | null) {
        onChange(name);
        setIsSheetOpen(false);
    }

    return (
        <>
            <Row
                title={title}
                value={value ? t(`names.${value}`) : defaultOption.label}
                onPress={() => setIsSheetOpen(true)}
            />
            <Sheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
                <PictureGrid
                    options={[{ value: null, ...defaultOption }, ...drawingOptions]}
                    selection={{ label: title, value }}
                    onSelect={selectDrawing}
                />
            </Sheet>
        </>
    );
}
