import { MIN_PEOPLE_PER_AVERAGE } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { calculateShare } from '@shared/lib/calculate-share';
import { ProgressBar } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { FigureTile } from './FigureTile';

interface ShareTileProps {
    title: string;
    /** Null when the figure is withheld. */
    count: number | null;
    totalCount: number;
    /** The caption while `totalCount` is 0. */
    emptyText?: string;
    onPress: () => void;
}

export function ShareTile({ count, totalCount, emptyText, ...tile }: ShareTileProps) {
    const { t } = useTranslation('dashboard');
    const { formatPercent } = useFormatters();
    if (count === null) {
        const caption = t('withheld.caption', { count: MIN_PEOPLE_PER_AVERAGE });
        return <FigureTile {...tile} value={t('withheld.figure')} tone="muted" caption={caption} />;
    }
    const share = calculateShare(count, totalCount);
    return (
        <FigureTile
            {...tile}
            value={formatPercent(share)}
            bar={<ProgressBar progress={share} label={tile.title} />}
            caption={
                totalCount > 0 ? t('figures.share', { count, totalCount }) : (emptyText ?? t('figures.noEmployees'))
            }
        />
    );
}
