import type { Role } from '../schemas/user.ts';

const ROLE_RANKS: Record<Role, number> = { employee: 0, admin: 1, owner: 2 };

/** The owner is also an administrator, and an administrator is also an employee. */
export function hasRole(role: Role, requiredRole: Role): boolean {
    return ROLE_RANKS[role] >= ROLE_RANKS[requiredRole];
}
