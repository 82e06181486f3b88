import type { AuditEventType, Language } from '@nookwell/contract';
import { sql, type Expression } from 'kysely';
import type { Clock } from '../../../../clock.ts';
import type { Database } from '../../../../database/connection.ts';
import type { MemberCaller } from '../../../../http/caller.ts';
import type { MessageKey, Translate } from '../messages.ts';

export const BATCH_SIZE = 100;

export type ExportContext = {
    database: Database;
    clock: Clock;
    caller: MemberCaller;
    language: Language;
    t: Translate;
    teamId?: string;
    includeLeavers?: boolean;
};

/** Keyed by the message of the column's header. An omitted cell is empty. */
export type Cells = Partial<Record<MessageKey, string | number | null>>;

export type TableExport = {
    /** The name of the worksheet. */
    title: MessageKey;
    auditEventType: AuditEventType;
    /** Programs read columns by position, so a new one goes last. `COLUMN_FORMATS` marks dates and long texts. */
    getColumns: (caller: MemberCaller) => MessageKey[];
    /** Reads one batch at a time as the client consumes the stream, and holds no connection in between. */
    generateBatches: (context: ExportContext) => AsyncIterable<Cells[]>;
};

/** A timestamp column as `yyyy-MM-dd` in `timezone`, which every spreadsheet locale reads as a date. */
export function selectCalendarDate(column: string, timezone: string) {
    return sql<string | null>`(${sql.ref(column)} at time zone ${timezone})::date`;
}

/** A timestamp column as `yyyy-MM-dd HH:mm:ss` in `timezone`. */
export function selectLocalTime(column: string, timezone: string | Expression<unknown>) {
    return sql<string | null>`to_char(${sql.ref(column)} at time zone ${timezone}, 'YYYY-MM-DD HH24:MI:SS')`;
}

export function selectTeamName(teamIdColumn: string) {
    return sql<string | null>`(select name from teams where teams.id = ${sql.ref(teamIdColumn)})`.as('teamName');
}

/** Keyset pagination: `listAfter` receives the last row of the previous batch, and returns up to `BATCH_SIZE` rows. */
export async function* paginate<Row>(listAfter: (lastRow?: Row) => Promise<Row[]>): AsyncGenerator<Row[]> {
    let rows = await listAfter();
    while (rows.length > 0) {
        yield rows;
        rows = await listAfter(rows.at(-1));
    }
}
