import { CheckInHistory } from '@widgets/check-in/CheckInHistory';

export function CheckInHistoryScreen() {
    return <CheckInHistory />;
}
