import { BulkInviteFlow } from '@widgets/invite-import/BulkInviteFlow';

export function BulkInviteScreen() {
    return <BulkInviteFlow />;
}
