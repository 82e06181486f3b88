import { apiRoutes } from '@nookwell/contract';
import pg from 'pg';
import { getDatabaseUrl } from '../../dev/server/databases.ts';
import { submitOptions } from './assessment.ts';

/** Puts the organisation in the state that an upgrade leaves after an import of the earlier starter set. */
export async function offerStarterSetAdditions(owner) {
    const { organisation } = await owner.callApi(apiRoutes.getMe);
    const client = new pg.Client(getDatabaseUrl(`nookwell_e2e_${process.pid}`));
    await client.connect();
    await client.query(
        'update organisations set is_starter_set_imported = true, has_starter_set_additions = true where id = $1',
        [organisation.id]
    );
    await client.end();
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
