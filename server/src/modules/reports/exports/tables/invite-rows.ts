import type { GrantableRole } from '@nookwell/contract';
import { matchesInviteSearch, selectUnusedInvites } from '../../../accounts/invites/queries.ts';
import { BATCH_SIZE, paginate, selectTeamName, type Cells, type ExportContext } from './table-export.ts';

type InviteRow = { email: string; role: GrantableRole; teamName: string | null };

/** Yields a row without a name for each person who has not joined. */
export async function* generateInviteRows({ database, caller, t, teamId }: ExportContext): AsyncGenerator<Cells[]> {
    const batches = paginate<InviteRow>(lastInvite =>
        selectUnusedInvites(database, caller.orgId)
            .select(['email', 'role', selectTeamName('invites.teamId')])
            .where(matchesInviteSearch({ teamId }))
            .where('email', '>', lastInvite?.email ?? '')
            .orderBy('email')
            .limit(BATCH_SIZE)
            .execute()
    );
    for await (const invites of batches) {
        yield invites.map(({ email, role, teamName }) => ({
            'field.email': email,
            'field.role': t(`role.${role}`),
            'field.assessment': t('status.notJoined'),
            'field.team': teamName,
        }));
    }
}
