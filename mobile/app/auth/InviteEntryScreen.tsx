import type { ScreenProps } from '@shared/config/navigation';
import { InviteEntry } from '@widgets/auth/InviteEntry';

export function InviteEntryScreen({ route }: ScreenProps<'InviteEntry'>) {
    return <InviteEntry key={route.params?.inviteCode} {...route.params} />;
}
