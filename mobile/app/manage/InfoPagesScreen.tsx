import { InfoPageList } from '@widgets/editors/InfoPageList';

export function InfoPagesScreen() {
    return <InfoPageList />;
}
