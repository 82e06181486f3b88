import { CheckInReview } from '@widgets/reports/CheckInReview';

export function CheckInReviewScreen() {
    return <CheckInReview />;
}
