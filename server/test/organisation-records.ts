import { apiRoutes } from '@nookwell/contract';
import { addInfoPage } from './assessment-fixtures.ts';
import { createIncident } from './incident-requests.ts';
import { createTestEmail } from './test-accounts.ts';

/** The records of the authorisation matrix that belong to no one person. */
export async function createOrganisationRecords(owner, removedUser) {
    return {
        team: await owner.callApi(apiRoutes.createTeam, { body: { name: 'Sales' } }),
        otherTeam: await owner.callApi(apiRoutes.createTeam, { body: { name: 'Finance' } }),
        incident: await createIncident(owner),
        recordedIncident: await createIncident(owner, { userId: removedUser.id }),
        invite: await owner.callApi(apiRoutes.createInvite, { body: { email: createTestEmail(), role: 'admin' } }),
        infoPage: await addInfoPage(owner, 'Page'),
    };
}
