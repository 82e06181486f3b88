import type { ScreenProps } from '@shared/config/navigation';
import { SupportRequestDetail } from '@widgets/support-queue/SupportRequestDetail';

export function SupportRequestScreen({ route }: ScreenProps<'SupportRequest'>) {
    return <SupportRequestDetail requestId={route.params.requestId} />;
}
