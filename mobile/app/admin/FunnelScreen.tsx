import type { ScreenProps } from '@shared/config/navigation';
import { FunnelDirectory } from '@widgets/funnel/FunnelDirectory';

export function FunnelScreen({ route }: ScreenProps<'Funnel'>) {
    return <FunnelDirectory initialFilter={route.params.filter} isWithoutTeam={route.params.isWithoutTeam} />;
}
