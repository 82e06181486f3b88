import { ChangeEmail } from '@widgets/settings/ChangeEmail';

export function ChangeEmailScreen() {
    return <ChangeEmail />;
}
