import { TransferOwnership } from '@widgets/settings/TransferOwnership';

export function TransferOwnershipScreen() {
    return <TransferOwnership />;
}
