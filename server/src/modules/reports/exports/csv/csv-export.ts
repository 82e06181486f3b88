import { Readable } from 'node:stream';
import { hasScope, type AccessEvent, type AuditEventType, type Language } from '@nookwell/contract';
import { stringify } from 'csv-stringify/sync';
import { sql } from 'kysely';
import type { Clock } from '../../../../clock.ts';
import type { Database } from '../../../../database/connection.ts';
import type { MemberCaller } from '../../../../http/caller.ts';
import { recordExport } from '../../../audit/access-history/record-access.ts';
import { getMessages, type MessageKey, type Translate } from '../messages.ts';
import { generateInviteRows } from './invite-rows.ts';

const PEOPLE_PER_BATCH = 100;

// Quoting all text keeps a line feed or semicolon inside its cell, whatever delimiter the spreadsheet expects.
const CSV_OPTIONS = { escape_formulas: true, quoted_string: true, record_delimiter: 'windows' } as const;

export type ExportContext = { database: Database; clock: Clock; caller: MemberCaller; t: Translate };

/** `cells` is keyed by the message of the column's header. An omitted cell is empty. */
export type ExportRow = { userId: string; cells: Partial<Record<MessageKey, string | number | null>> };

export type CsvExport = {
    fileName: string;
    auditEventType: AuditEventType;
    recordType: AccessEvent['recordType'];
    /** Appends a row without a name for each person who has not joined. */
    includesInvites?: boolean;
    /** The columns after the person's name and e-mail address. */
    columns: MessageKey[];
    /** Follow `columns` if the caller's scope covers `wellbeing`. */
    wellbeingColumns?: MessageKey[];
    listRows: (context: ExportContext, userIds: string[]) => Promise<ExportRow[]>;
};

/** A timestamp column as `yyyy-MM-dd` in `timezone`, which every spreadsheet locale reads as a date. */
export function selectCalendarDate(column: string, timezone: string) {
    return sql<string | null>`(${sql.ref(column)} at time zone ${timezone})::date`;
}

/** Pages by address: unlike a name, it cannot change during the export. */
function listPeopleAfter(database: Database, orgId: string, lastEmail: string) {
    return database
        .selectFrom('users')
        .select(['id', 'displayName', 'email'])
        .where('orgId', '=', orgId)
        .where('removedAt', 'is', null)
        .where('email', '>', lastEmail)
        .orderBy('email')
        .limit(PEOPLE_PER_BATCH)
        .execute();
}

async function* generateChunks(context: ExportContext, csvExport: CsvExport) {
    const { database, caller, t } = context;
    const { recordType, listRows, wellbeingColumns = [] } = csvExport;
    const columns = [...csvExport.columns, ...(hasScope(caller, 'wellbeing') ? wellbeingColumns : [])];
    const headerKeys: MessageKey[] = ['field.name', 'field.email', ...columns];
    yield stringify([headerKeys.map(key => t(key))], { ...CSV_OPTIONS, bom: true });

    let people = await listPeopleAfter(database, caller.orgId, '');
    while (people.length > 0) {
        const userIds = people.map(person => person.id);
        const rowsByUserId = Map.groupBy(await listRows(context, userIds), row => row.userId);
        await recordExport(context, caller, recordType, [...rowsByUserId.keys()]);
        const records = people.flatMap(({ id, displayName, email }) =>
            (rowsByUserId.get(id) ?? []).map(({ cells }) => [displayName, email, ...columns.map(key => cells[key])])
        );
        yield stringify(records, CSV_OPTIONS);
        people = await listPeopleAfter(database, caller.orgId, people.at(-1)!.email);
    }

    if (!csvExport.includesInvites) return;
    for await (const rows of generateInviteRows(context)) {
        const records = rows.map(({ email, cells }) => [null, email, ...columns.map(key => cells[key])]);
        yield stringify(records, CSV_OPTIONS);
    }
}

/** Reads one batch of people at a time as the client consumes the stream, and holds no connection in between. */
export function streamCsv(context: Omit<ExportContext, 't'>, language: Language, csvExport: CsvExport): Readable {
    const t = getMessages(language);
    return Readable.from(generateChunks({ ...context, t }, csvExport), { objectMode: false });
}
