import type { ScreenProps } from '@shared/config/navigation';
import { InviteFlow } from '@widgets/people/InviteFlow';

export function InvitePersonScreen({ route }: ScreenProps<'InvitePerson'>) {
    return <InviteFlow initialRole={route.params?.role} />;
}
