import type { apiRoutes, Membership, Organisation, ParsedRouteRequest } from '@nookwell/contract';
import type { Updateable } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import type { DatabaseSchema } from '../../../database/schema.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { assertCurrentVersion } from '../../../http/assert-version.ts';
import type { MemberCaller, VerifiedCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { recordAuditEvent } from '../../audit/audit-log/record-audit-event.ts';
import { lockEmail } from '../sign-in/lock-email.ts';
import { authoriseOrganisationCreation } from '../sign-in/organisation-creators.ts';
import { createMember } from '../members/create-member.ts';
import { lockOrganisation } from './lock-organisation.ts';
import { getOrganisation } from './queries.ts';
import { isTimeZoneKnown } from './time-zone.ts';

async function assertTimeZoneKnown(database: Database, timezone: string): Promise<void> {
    if (await isTimeZoneKnown(database, timezone)) return;
    throw new ApiError('invalid_request', `timezone ${timezone} is unknown to the database`);
}

export function createOrganisation(
    { database, clock, settings }: ServerDependencies,
    { email }: VerifiedCaller,
    { name, timezone, displayName, language }: ParsedRouteRequest<typeof apiRoutes.createOrganisation>['body']
): Promise<Membership> {
    const createdAt = clock.now().toISOString();
    return database.transaction().execute(async transaction => {
        await assertTimeZoneKnown(transaction, timezone);
        await lockEmail(transaction, email);
        const { id: orgId } = await transaction
            .insertInto('organisations')
            .values({ name, timezone, createdAt })
            .returning('id')
            .executeTakeFirstOrThrow();
        const user = await createMember(transaction, { orgId, email, displayName, role: 'owner', language, createdAt });
        // Last, so that an owner who repeats the request gets `already_member`.
        await authoriseOrganisationCreation(transaction, settings, email);
        return { organisation: await getOrganisation(transaction, orgId), user };
    });
}

export function updateOrganisation(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    auditEventType: 'settings_changed' | 'schedule_changed',
    { version, ...changes }: Updateable<DatabaseSchema['organisations']> & { version: number }
): Promise<Organisation> {
    return database.transaction().execute(async transaction => {
        if (changes.timezone) await assertTimeZoneKnown(transaction, changes.timezone);
        await lockOrganisation(transaction, caller, 'admin');
        assertCurrentVersion((await getOrganisation(transaction, caller.orgId)).version, version);
        await transaction
            .updateTable('organisations')
            .set({ ...changes, version: version + 1 })
            .where('id', '=', caller.orgId)
            .execute();
        await recordAuditEvent(transaction, { caller, type: auditEventType, createdAt: clock.now().toISOString() });
        return getOrganisation(transaction, caller.orgId);
    });
}
