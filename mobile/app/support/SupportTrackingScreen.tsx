import { SupportTracking } from '@widgets/support/SupportTracking';

export function SupportTrackingScreen() {
    return <SupportTracking />;
}
