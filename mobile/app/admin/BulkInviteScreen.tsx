import { BulkInviteFlow } from '@widgets/people/BulkInviteFlow';

export function BulkInviteScreen() {
    return <BulkInviteFlow />;
}
