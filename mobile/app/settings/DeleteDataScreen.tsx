import { DeleteData } from '@widgets/settings/DeleteData';

export function DeleteDataScreen() {
    return <DeleteData />;
}
