import type { ScreenProps } from '@shared/config/navigation';
import { WhoSeesWhat } from '@widgets/privacy/WhoSeesWhat';

export function WhoSeesWhatScreen({ route }: ScreenProps<'WhoSeesWhat'>) {
    return <WhoSeesWhat {...route.params} />;
}
