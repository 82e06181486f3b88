import type { AccessEvent } from '@nookwell/contract';
import { matchesPeopleSearch } from '../../../accounts/members/directory.ts';
import { recordExport } from '../../../audit/access-history/record-access.ts';
import {
    BATCH_SIZE,
    paginate,
    selectCalendarDate,
    selectTeamName,
    type Cells,
    type ExportContext,
} from './table-export.ts';

export type PersonRow = { userId: string; cells: Cells };

type Person = { id: string; email: string; displayName: string; teamName: string | null; leftDate: string | null };

/** Pages by address and id, since someone who left twice has two users with one address. */
function generatePeople({ database, caller, teamId }: ExportContext, group: 'members' | 'leavers') {
    return paginate<Person>(lastPerson =>
        database
            .selectFrom('users')
            .select(['id', 'displayName', 'email', selectTeamName('users.teamId')])
            .select(selectCalendarDate('removedAt', caller.timezone).as('leftDate'))
            .where('orgId', '=', caller.orgId)
            .where('removedAt', group === 'members' ? 'is' : 'is not', null)
            .where(matchesPeopleSearch({ teamId }))
            .$if(lastPerson !== undefined, query =>
                query.where(eb => eb(eb.refTuple('email', 'id'), '>', eb.tuple(lastPerson!.email, lastPerson!.id)))
            )
            .orderBy('email')
            .orderBy('id')
            .limit(BATCH_SIZE)
            .execute()
    );
}

/**
 * Yields the rows of the members and then, on request, of the leavers, each with the person's name, address, team and
 * leaving date. A person who has a row gets an entry in their access history before it is sent.
 */
export async function* generatePersonRows(
    context: ExportContext,
    recordType: AccessEvent['recordType'],
    listRows: (context: ExportContext, userIds: string[]) => Promise<PersonRow[]>
): AsyncGenerator<Cells[]> {
    for (const group of context.includeLeavers ? (['members', 'leavers'] as const) : (['members'] as const)) {
        for await (const people of generatePeople(context, group)) {
            const userIds = people.map(person => person.id);
            const rowsByUserId = Map.groupBy(await listRows(context, userIds), row => row.userId);
            await recordExport(context, context.caller, recordType, [...rowsByUserId.keys()]);
            yield people.flatMap(person =>
                (rowsByUserId.get(person.id) ?? []).map(({ cells }) => ({
                    'field.name': person.displayName,
                    'field.email': person.email,
                    'field.team': person.teamName,
                    'field.left': person.leftDate,
                    ...cells,
                }))
            );
        }
    }
}
