import type { AdminScope } from '../schemas/common.ts';
import type { Role, User } from '../schemas/user.ts';

const ROLE_RANKS: Record<Role, number> = { employee: 0, admin: 1, owner: 2 };

/** The owner is also an administrator, and an administrator is also an employee. */
export function hasRole(role: Role, requiredRole: Role): boolean {
    return ROLE_RANKS[role] >= ROLE_RANKS[requiredRole];
}

/** `any` admits every administrator, and `all` only those whose scope is not narrowed. */
export type RequiredScope = AdminScope | 'any';

/** Whether the user is an administrator whose scope covers `requiredScope`. Scope `all` covers the others. */
export function hasScope(
    { role, adminScope }: Pick<User, 'role' | 'adminScope'>,
    requiredScope: RequiredScope
): boolean {
    return hasRole(role, 'admin') && (requiredScope === 'any' || adminScope === 'all' || adminScope === requiredScope);
}
