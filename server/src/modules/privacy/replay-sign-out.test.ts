import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { startTestServer } from '../../../test/test-server.ts';
import { readChangeEntries } from '../audit/replay-log/read-change-entries.ts';
import { replayChanges } from './replay.ts';

const server = await startTestServer();

it('ends only the restored session that had been signed out', async () => {
    const { database } = server;
    const { owner } = await server.createOrganisation();
    const session = await database
        .selectFrom('sessions')
        .selectAll()
        .where('userId', '=', owner.user.id)
        .executeTakeFirstOrThrow();
    const secondPhone = await server.signInAs(owner.user);
    await owner.callApi(apiRoutes.signOut);
    await database.insertInto('sessions').values(session).execute();
    await database.deleteFrom('appliedChanges').execute();

    await replayChanges(server.dependencies, await readChangeEntries(server.logLines));

    expect((await owner.requestRoute(apiRoutes.getMe)).status).toBe(401);
    expect((await secondPhone.requestRoute(apiRoutes.getMe)).status).toBe(200);
});
