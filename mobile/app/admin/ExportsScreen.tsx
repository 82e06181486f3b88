import { ExportList } from '@widgets/exports/ExportList';

export function ExportsScreen() {
    return <ExportList />;
}
