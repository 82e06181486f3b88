import { ReviewQueueList } from '@widgets/compliance/ReviewQueueList';

export function ReviewQueueScreen() {
    return <ReviewQueueList />;
}
