import type { TrainingSummary } from '@nookwell/contract';
import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { Icon, Row } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { getTrainingIcon } from './get-training-icon';
import { TrainingThumbnail } from './TrainingThumbnail';
import { useTrainingDescription } from './use-training-description';

export function TrainingRow({ item, onPress }: { item: TrainingSummary; onPress?: () => void }) {
    const { t } = useTranslation('training');
    const description = useTrainingDescription(item);
    const isCompleted = item.completedAt !== null;
    const isLargeText = useIsLargeText();
    const icon = (
        <Icon name={isCompleted ? 'check-circle' : getTrainingIcon(item)} tone={isCompleted ? 'success' : 'default'} />
    );
    return (
        <Row
            leading={isLargeText ? icon : <TrainingThumbnail item={item} />}
            title={item.title}
            subtitle={isCompleted ? `${description} · ${t('completed')}` : description}
            hasChevron={false}
            onPress={onPress}
        />
    );
}
