import type { ScreenProps } from '@shared/config/navigation';
import { SupportForm } from '@widgets/support/SupportForm';

export function SupportFormScreen({ route }: ScreenProps<'SupportForm'>) {
    return <SupportForm {...route.params} />;
}
