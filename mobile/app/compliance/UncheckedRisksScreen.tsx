import { UncheckedRiskList } from '@widgets/compliance/UncheckedRiskList';

export function UncheckedRisksScreen() {
    return <UncheckedRiskList />;
}
