import { useHasScope, useMe } from '@shared/hooks/session';
import { Banner, Hint, Row, RowGroup, Sheet } from '@shared/ui';
import { Illustration } from '@shared/ui/illustrations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StarterSetButton } from './StarterSetButton';

const ADDITIONS = [
    { name: 'questions', icon: 'clipboard' },
    { name: 'training', icon: 'play-circle' },
    { name: 'drawings', icon: 'image' },
] as const;

/** Offers what the starter set has gained since the organisation imported it. */
export function StarterSetOffer() {
    const { t } = useTranslation('editors');
    const { hasStarterSetAdditions } = useMe().organisation;
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const canEditContent = useHasScope('workstation');
    if (!hasStarterSetAdditions || !canEditContent) return null;

    return (
        <>
            <Banner icon="package" title={t('additions.offer')} onPress={() => setIsSheetOpen(true)} />
            <Sheet
                isOpen={isSheetOpen}
                title={t('additions.title')}
                onClose={() => setIsSheetOpen(false)}
                footer={<StarterSetButton variant="primary" label={t('additions.add')} />}
            >
                <Illustration name="workstation" height={120} />
                <RowGroup>
                    {ADDITIONS.map(({ name, icon }) => (
                        <Row
                            key={name}
                            icon={icon}
                            title={t(`additions.${name}.title`)}
                            subtitle={t(`additions.${name}.message`)}
                        />
                    ))}
                </RowGroup>
                <Hint icon="lock" text={t('additions.editsKept')} />
            </Sheet>
        </>
    );
}
