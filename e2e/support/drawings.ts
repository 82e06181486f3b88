import { apiRoutes } from '@nookwell/contract';
import { submitOptions } from './assessment.ts';

/** Puts the organisation in the state that an upgrade leaves after an import of the earlier starter set. */
export function offerStarterSetAdditions(server, { user }) {
    return server.dependencies.database
        .updateTable('organisations')
        .set({ isStarterSetImported: true, hasStarterSetAdditions: true })
        .where('id', '=', user.orgId)
        .execute();
}

/** Imports the starter set, and submits green answers except for the one with `riskTitle`. */
export async function submitStarterSetRisk(owner, employee, riskTitle) {
    await owner.callApi(apiRoutes.importStarterSet);
    await submitOptions(
        employee,
        options =>
            options.find(option => option.riskTitle === riskTitle) ??
            options.find(({ riskColour }) => riskColour === 'green')
    );
}
