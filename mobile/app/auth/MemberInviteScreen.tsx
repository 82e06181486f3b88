import type { ScreenProps } from '@shared/config/navigation';
import { MemberInvite } from '@widgets/auth/MemberInvite';

export function MemberInviteScreen({ route }: ScreenProps<'MemberInvite'>) {
    return <MemberInvite key={route.params.inviteCode} {...route.params} />;
}
