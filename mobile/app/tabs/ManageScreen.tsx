import { ManageMenu } from '@widgets/manage/ManageMenu';

export function ManageScreen() {
    return <ManageMenu />;
}
