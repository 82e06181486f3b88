import { AuditLog } from '@widgets/reports/AuditLog';

export function AuditLogScreen() {
    return <AuditLog />;
}
