import type { ScreenProps } from '@shared/config/navigation';
import { InfoPageView } from '@widgets/info/InfoPageView';

export function InfoPageScreen({ route }: ScreenProps<'InfoPage'>) {
    return <InfoPageView pageId={route.params.pageId} />;
}
