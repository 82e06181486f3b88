import type { TrainingSummary } from '@nookwell/contract';
import { Icon, Row } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { TRAINING_ICONS } from './training-icons';
import { useTrainingDescription } from './use-training-description';

export function TrainingRow({ item, onPress }: { item: TrainingSummary; onPress?: () => void }) {
    const { t } = useTranslation('training');
    const description = useTrainingDescription(item);
    const isCompleted = item.completedAt !== null;
    return (
        <Row
            leading={
                <Icon
                    name={isCompleted ? 'check-circle' : TRAINING_ICONS[item.type]}
                    tone={isCompleted ? 'success' : 'default'}
                />
            }
            title={item.title}
            subtitle={isCompleted ? `${description} · ${t('completed')}` : description}
            onPress={onPress}
        />
    );
}
