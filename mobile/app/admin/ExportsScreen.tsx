import { ExportList } from '@widgets/reports/ExportList';

export function ExportsScreen() {
    return <ExportList />;
}
