import type { ScreenProps } from '@shared/config/navigation';
import { CommonRiskPeople } from '@widgets/reports/CommonRiskPeople';
import { OpenRiskList } from '@widgets/reports/OpenRiskList';

export function OpenRisksScreen({ route }: ScreenProps<'OpenRisks'>) {
    if (route.params?.title) return <CommonRiskPeople risk={route.params} />;
    return <OpenRiskList initialFilter={route.params} />;
}
