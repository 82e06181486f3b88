import type { ScreenProps } from '@shared/config/navigation';
import { ConfirmEmail } from '@widgets/settings/ConfirmEmail';

export function ConfirmEmailScreen({ route }: ScreenProps<'ConfirmEmail'>) {
    return <ConfirmEmail email={route.params.email} />;
}
