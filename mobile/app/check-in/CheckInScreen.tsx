import type { ScreenProps } from '@shared/config/navigation';
import { CheckInFlow } from '@widgets/check-in/CheckInFlow';

export function CheckInScreen({ route }: ScreenProps<'CheckIn'>) {
    return <CheckInFlow {...route.params} />;
}
