import type { ScreenProps } from '@shared/config/navigation';
import { Join } from '@widgets/auth/Join';

export function JoinScreen({ route }: ScreenProps<'Join'>) {
    return <Join key={route.params?.inviteCode} {...route.params} />;
}
