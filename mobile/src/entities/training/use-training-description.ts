import { findActivityName, type TrainingItem } from '@nookwell/contract';
import { useTranslation } from 'react-i18next';

/** The kind and the duration, such as "Guide · 3 min". */
export function useTrainingDescription(item: Pick<TrainingItem, 'type' | 'durationMin' | 'activity'>): string {
    const { t } = useTranslation('training');
    const { durationMin } = item;
    const kind = t(findActivityName(item.activity) ? 'type.activity' : `type.${item.type}`);
    return durationMin === null ? kind : `${kind} · ${t('duration', { durationMin })}`;
}
