import { findActivityName, type TrainingItem } from '@nookwell/contract';

export function getTrainingIcon({ type, activity }: Pick<TrainingItem, 'type'> & { activity?: string | null }) {
    if (findActivityName(activity)) return 'play';
    return type === 'video' ? 'play-circle' : 'book-open';
}
