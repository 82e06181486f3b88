import { DIAGRAM_NAMES, type DiagramName } from '@nookwell/contract';
import { IconButton, Sheet } from '@shared/ui';
import { DiagramPicture } from '@shared/ui/illustrations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PictureGrid } from './PictureGrid';

/** Opens a sheet of the labelled drawings that Markdown can include. */
export function DiagramButton({ onSelect }: { onSelect: (name: DiagramName) => void }) {
    const { t } = useTranslation(['editors', 'drawings']);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const options = DIAGRAM_NAMES.map(name => ({
        value: name,
        label: t(`drawings:diagrams.${name}.title`),
        picture: <DiagramPicture name={name} />,
    }));

    function selectDiagram(name: DiagramName) {
        onSelect(name);
        setIsSheetOpen(false);
    }

    return (
        <>
            <IconButton icon="image" label={t('markdown.drawing')} onPress={() => setIsSheetOpen(true)} />
            <Sheet isOpen={isSheetOpen} title={t('markdown.drawing')} onClose={() => setIsSheetOpen(false)}>
                <PictureGrid options={options} onSelect={selectDiagram} />
            </Sheet>
        </>
    );
}
