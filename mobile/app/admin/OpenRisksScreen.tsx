import type { ScreenProps } from '@shared/config/navigation';
import { OpenRiskList } from '@widgets/reports/OpenRiskList';

export function OpenRisksScreen({ route }: ScreenProps<'OpenRisks'>) {
    return <OpenRiskList initialFilter={route.params} />;
}
