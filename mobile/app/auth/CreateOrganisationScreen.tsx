import { CreateOrganisation } from '@widgets/auth/CreateOrganisation';

export function CreateOrganisationScreen() {
    return <CreateOrganisation />;
}
