import { hasRole, hasScope, type RequiredScope, type Role, type User } from '@nookwell/contract';
import { ApiError } from './errors.ts';

/** `requiredScope` applies to the `admin` role only. `role` is null for a session without an organisation. */
export function assertAccess(
    { role, adminScope }: { role: Role | null; adminScope: User['adminScope'] | null },
    requiredRole: Role,
    requiredScope: RequiredScope = 'all'
): void {
    if (!role || !adminScope || !hasRole(role, requiredRole)) {
        throw new ApiError('forbidden', `the request requires role ${requiredRole}`);
    }
    if (requiredRole === 'admin' && !hasScope({ role, adminScope }, requiredScope)) {
        throw new ApiError('forbidden', `the request requires adminScope ${requiredScope}`);
    }
}
