import { DeleteOrganisationForm } from '@features/manage/DeleteOrganisationForm';

export function DeleteOrganisationScreen() {
    return <DeleteOrganisationForm />;
}
