import { apiRoutes } from '@nookwell/contract';
import { AUTHORISATION_MATRIX } from '../../authorisation-matrix.ts';
import { createOrganisationRecords } from '../../organisation-records.ts';
import { createPersonalRecords } from '../../personal-records.ts';

/** An organisation with one record of every kind. Each text that its employee writes is `text`. */
export async function createRouteFixture(replica, text: string) {
    const { owner, addEmployee } = await replica.createOrganisation();
    const employee = await addEmployee({ displayName: text });
    const removedEmployee = await addEmployee();
    await owner.callApi(apiRoutes.removePerson, { params: { id: removedEmployee.user.id } });

    const personalRecords = await createPersonalRecords(employee, owner, text);
    const records = {
        ...personalRecords,
        removedUser: removedEmployee.user,
        questionIds: [personalRecords.question.id],
        ...(await createOrganisationRecords(owner, removedEmployee.user)),
    };

    /** Returns the route's request from the authorisation matrix, and a client that is allowed to send it. */
    function getValidRequest(routeName: string) {
        const [statuses, createRequest] = AUTHORISATION_MATRIX[routeName];
        const isOwnerAllowed = statuses.owner < 300;
        return { client: isOwnerAllowed ? owner : employee, request: createRequest?.(records) ?? {} };
    }

    return { owner, employee, records, getValidRequest };
}
