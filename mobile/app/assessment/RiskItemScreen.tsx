import type { ScreenProps } from '@shared/config/navigation';
import { RiskItemView } from '@widgets/assessment/RiskItemView';

export function RiskItemScreen({ route }: ScreenProps<'RiskItem'>) {
    return <RiskItemView riskItemId={route.params.riskItemId} />;
}
