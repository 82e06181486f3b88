import { apiRoutes } from '@nookwell/contract';
import { createWorkbook } from '../../server/test/create-workbook.ts';
import { selectInviteFile } from './administration.ts';
import { openTab, pressButtons } from './controls.ts';

/** The rows of a directory export in which the personal address comes before the work address. */
export function createStaffRows(people) {
    const rows = people.map(({ name, email, team }, index) => [name, `home${index + 1}@example.org`, email, team]);
    return [['Name', 'Personal e-mail', 'E-mail', 'Department'], ...rows];
}

export async function openImport(page) {
    await openTab(page, 'People');
    await pressButtons(page, 'Invite a person', 'Invite many at once');
}

/** Goes from an administrator's tab to the preview of a workbook of `people`, each `{ name, email, team }`. */
export async function previewStaffList(page, people) {
    await openImport(page);
    await selectInviteFile(page, await createWorkbook({ Staff: createStaffRows(people) }), 'staff.xlsx');
    await pressButtons(page, /^E-mail/, /^Department/);
}

/** Ends on the delivery screen. */
export async function importStaffList(page, people) {
    await previewStaffList(page, people);
    await pressButtons(page, /^Send [\d,]+ invites?$/);
    await page.getByRole('button', { name: 'See the invites' }).waitFor();
}

/** Assigns or invites through the API. `teamsByEmail` maps each address to a team name. */
export function importTeams(owner, teamsByEmail) {
    const bytes = Object.entries(teamsByEmail)
        .map(entry => entry.join('\t'))
        .join('\n');
    return owner.callApi(apiRoutes.importInvites, { bytes, query: { teamColumn: '1' } });
}
