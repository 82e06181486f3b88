import type { AssessmentTables } from './assessment-tables.ts';
import type { AuditTables } from './audit-tables.ts';
import type { AuthenticationTables } from './authentication-tables.ts';
import type { ContentTables } from './content-tables.ts';
import type { IncidentTables } from './incident-tables.ts';
import type { MailTables } from './mail-tables.ts';
import type { OrganisationTables } from './organisation-tables.ts';
import type { TeamTables } from './team-tables.ts';
import type { PersonalTables } from './personal-tables.ts';
import type { RetentionTables } from './retention-tables.ts';
import type { SignalTables } from './signal-tables.ts';
import type { WellbeingTables } from './wellbeing-tables.ts';

/** Timestamps are ISO strings and dates are `YYYY-MM-DD`. PostgreSQL maintains the `GeneratedAlways` columns. */
export interface DatabaseSchema
    extends
        AuthenticationTables,
        OrganisationTables,
        TeamTables,
        PersonalTables,
        RetentionTables,
        AuditTables,
        ContentTables,
        AssessmentTables,
        WellbeingTables,
        SignalTables,
        IncidentTables,
        MailTables {}
