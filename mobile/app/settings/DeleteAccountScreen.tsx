import { DeleteAccount } from '@widgets/settings/DeleteAccount';

export function DeleteAccountScreen() {
    return <DeleteAccount />;
}
