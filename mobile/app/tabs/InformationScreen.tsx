import { InfoPageList } from '@widgets/info/InfoPageList';

export function InformationScreen() {
    return <InfoPageList />;
}
