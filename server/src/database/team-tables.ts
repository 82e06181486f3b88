import type { Generated } from 'kysely';

interface TeamsTable {
    id: Generated<string>;
    orgId: string;
    name: string;
    /** From `getTeamKey`. Unique in the organisation. */
    nameKey: string;
    version: Generated<number>;
}

export interface TeamTables {
    teams: TeamsTable;
}
