import { apiRoutes, errorBodySchema } from '@nookwell/contract';
import { sql } from 'kysely';
import { afterAll, expect, it } from 'vitest';
import { waitForJobs } from '../wait-for-jobs.ts';
import { generateRequests, isValidRequest } from './support/bad-input.ts';
import { createDeployment } from './support/deployment.ts';
import { createRouteFixture } from './support/route-fixture.ts';
import { createChecksumReader } from './support/table-checksums.ts';

const SEED = 20_270_113;
const REQUEST_COUNT_PER_FIELD = 10;

const { database, startReplica } = await createDeployment(afterAll);
const replica = await startReplica();
// An hourly job must not change a row between two checksums.
await sql`delete from pgboss.schedule`.execute(database);
// A rejected sign-in counts as an attempt.
const getChecksums = await createChecksumReader(database, ['rate_limit_events', 'sign_in_codes']);

let unchangedFixture;

async function getSettledChecksums() {
    await waitForJobs(database);
    return getChecksums();
}

it.each(Object.entries(apiRoutes).map(([routeName, route], index) => ({ routeName, route, seed: SEED + 100 * index })))(
    'answers bad input to $routeName with a 4xx and a cause, and stores none of it',
    async ({ routeName, route, seed }) => {
        const fixture = unchangedFixture ?? (await createRouteFixture(replica, 'Text'));
        unchangedFixture = route.method === 'GET' ? fixture : undefined;
        const { client: member, request: validRequest } = fixture.getValidRequest(routeName);
        let checksums = await getSettledChecksums();

        for (const request of await generateRequests(route, validRequest, seed, REQUEST_COUNT_PER_FIELD)) {
            // A member would be rejected before the organisation's fields are stored.
            const client = routeName === 'createOrganisation' ? await replica.signInAsVerified() : member;
            if (client !== member) checksums = await getChecksums();
            const { status, body } = await client.requestRoute(route, request);

            const description = `seed ${seed}: ${JSON.stringify(request).slice(0, 500)}`;
            expect.soft(status, description).toBeLessThan(500);
            if (status < 400) {
                expect.soft(isValidRequest(route, request), description).toBe(true);
                checksums = await getSettledChecksums();
            } else {
                expect.soft(errorBodySchema.parse(body).message, description).not.toBe('');
                expect(await getChecksums(), description).toEqual(checksums);
            }
        }
    }
);
