import { MIN_PEOPLE_PER_AVERAGE } from '@nookwell/contract';
import { Banner } from '@shared/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface WithheldFiguresProps {
    figure: 'rate' | 'moods' | 'trends';
    children?: ReactNode;
}

/** Replaces a wellbeing figure that covers too few people. */
export function WithheldFigures({ figure, children }: WithheldFiguresProps) {
    const { t } = useTranslation('dashboard');
    return (
        <Banner
            icon="lock"
            title={t(`withheld.${figure}.title`)}
            message={t(`withheld.${figure}.message`, { count: MIN_PEOPLE_PER_AVERAGE })}
        >
            {children}
        </Banner>
    );
}
