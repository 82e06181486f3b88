import { EditableInfoPageList } from '@widgets/editors/EditableInfoPageList';

export function InfoPagesScreen() {
    return <EditableInfoPageList />;
}
