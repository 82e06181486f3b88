import { OrganisationForm } from '@features/manage/OrganisationForm';

export function OrganisationSettingsScreen() {
    return <OrganisationForm />;
}
