import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { upgradeDatabase } from '../../../../test/upgrade-database.ts';

it('marks the excess requests that release 1.1.0 stored', async () => {
    // Six normal requests and an urgent one within minutes, then a normal one two hours later.
    const inserts = sql`
        insert into support_requests (org_id, user_id, local_id, category, urgency, created_at, received_at)
        select org_id, id, minute, 'other', case minute when 7 then 'urgent' else 'normal' end, now(),
            now() + minute * interval '1 minute'
        from users, unnest(array[1, 2, 3, 4, 5, 6, 7, 120]) as minute
    `;

    const database = await upgradeDatabase('1.1.0', inserts);

    const excessRequests = database.selectFrom('supportRequests').select('localId').where('isExcess', '=', true);
    expect(await excessRequests.execute()).toEqual([{ localId: '6' }]);
});
