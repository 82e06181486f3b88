import { ChooseOrganisation } from '@widgets/auth/ChooseOrganisation';

export function ChooseOrganisationScreen() {
    return <ChooseOrganisation />;
}
