import type { TrainingItem } from '@nookwell/contract';
import { useTranslation } from 'react-i18next';

/** The type and the duration, such as "Guide · 3 min". */
export function useTrainingDescription({ type, durationMin }: Pick<TrainingItem, 'type' | 'durationMin'>): string {
    const { t } = useTranslation('training');
    return durationMin === null ? t(`type.${type}`) : `${t(`type.${type}`)} · ${t('duration', { durationMin })}`;
}
