import type { ScreenProps } from '@shared/config/navigation';
import { RiskRecordView } from '@widgets/compliance/RiskRecordView';

export function RiskRecordScreen({ route }: ScreenProps<'RiskRecord'>) {
    return <RiskRecordView riskItemId={route.params.riskItemId} />;
}
