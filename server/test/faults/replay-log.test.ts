import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { apiRoutes } from '@nookwell/contract';
import { afterAll, describe, expect, it } from 'vitest';
import { getMailCode } from '../../../dev/server/fake-mailer.ts';
import { findTablesContaining } from '../find-tables.ts';
import { createPersonalRecords } from '../personal-records.ts';
import { waitForJobs } from '../wait-for-jobs.ts';
import { createCheckIn } from '../wellbeing-requests.ts';
import { createBackup, createTemporaryDirectory, restoreBackup, runCommand } from './support/backup.ts';
import { createDeployment } from './support/deployment.ts';

const logPath = path.join(await createTemporaryDirectory(), 'nookwell.log');
const original = await createDeployment(afterAll);
const restored = await createDeployment(afterAll, { isEmpty: true });
const originalReplica = await original.startReplica();

async function changeEmail({ mailServer }, member, email) {
    await member.callApi(apiRoutes.requestEmailChange, { body: { email } });
    const code = getMailCode(await mailServer.waitForMailTo(email));
    await member.callApi(apiRoutes.changeEmail, { body: { email, code } });
}

// Before the backup.
const { owner, addEmployee, addAdministrator } = await originalReplica.createOrganisation();
const employeeWithDeletedData = await addEmployee();
await createPersonalRecords(employeeWithDeletedData, owner, 'text of deleted data');
const deletedEmployee = await addEmployee();
await createCheckIn(deletedEmployee, { note: 'text of a deleted account' });
const removedEmployee = await addEmployee();
await createCheckIn(removedEmployee, { note: 'text of a removed person' });
const demotedAdministrator = await addAdministrator();
const narrowedAdministrator = await addAdministrator();
const successor = await addAdministrator();
const employeeWithEarlierDeletion = await addEmployee();
await employeeWithEarlierDeletion.callApi(apiRoutes.deleteMyData);
const laterCheckIn = await createCheckIn(employeeWithEarlierDeletion);
const invite = await owner.callApi(apiRoutes.createInvite, { body: { email: 'revoked@example.com', role: 'admin' } });
const renamedEmployee = await addEmployee();
const renamedCheckIn = await createCheckIn(renamedEmployee);
const leaver = await addEmployee();
await owner.callApi(apiRoutes.removePerson, { params: { id: leaver.user.id } });
await owner.callApi(apiRoutes.createInvite, {
    body: { email: leaver.email, role: 'employee', returningUserId: leaver.user.id },
});
const deletedFixture = await originalReplica.createOrganisation({ name: 'Deleted Ltd' });
const transferredFixture = await originalReplica.createOrganisation();
await createCheckIn(transferredFixture.owner, { note: 'text of a former owner' });

await waitForJobs(original.database);
const backupPath = await createBackup(original.databaseUrl);

// After the backup.
await employeeWithDeletedData.callApi(apiRoutes.deleteMyData);
await deletedEmployee.callApi(apiRoutes.deleteAccount);
await changeEmail(original, renamedEmployee, 'renamed@example.com');
await owner.callApi(apiRoutes.removePerson, { params: { id: removedEmployee.user.id } });
await owner.callApi(apiRoutes.deletePersonData, { params: { id: removedEmployee.user.id } });
await owner.callApi(apiRoutes.changeRole, { params: { id: demotedAdministrator.user.id }, body: { role: 'employee' } });
for (const adminScope of ['wellbeing', 'workstation']) {
    await owner.callApi(apiRoutes.changeRole, { params: { id: narrowedAdministrator.user.id }, body: { adminScope } });
}
await owner.callApi(apiRoutes.revokeInvite, { params: { id: invite.id } });
await owner.callApi(apiRoutes.transferOwnership, { body: { userId: successor.user.id } });
await successor.callApi(apiRoutes.removePerson, { params: { id: owner.user.id } });
await (await addEmployee()).callApi(apiRoutes.deleteAccount);
await deletedFixture.owner.callApi(apiRoutes.deleteOrganisation, { body: { name: 'Deleted Ltd' } });
const newOwner = await transferredFixture.addAdministrator();
await transferredFixture.owner.callApi(apiRoutes.transferOwnership, { body: { userId: newOwner.user.id } });
await transferredFixture.owner.callApi(apiRoutes.deleteAccount);
await originalReplica.stop();

/** Runs the command of docs/deployment.md on `lines`. */
async function replayLog(lines: string[]) {
    await writeFile(logPath, lines.join('\n'));
    const scriptPath = path.join(import.meta.dirname, '../../src/replay-log.ts');
    const env = { DATABASE_URL: restored.databaseUrl };
    return runCommand(process.execPath, [scriptPath, logPath], { env }).catch(error => error);
}

await restoreBackup(backupPath, restored.databaseUrl);
// A collector prefixes each line, and the logs of several replicas are not in order.
const replayResult = await replayLog(original.outputLines.map(line => `Jan 13 10:00:00 node[1]: ${line}`).toReversed());
const replica = await restored.startReplica();
await waitForJobs(restored.database);

const findTables = (text: string) => findTablesContaining(restored.database, text);
const requestMe = member => replica.connectClient(member).requestRoute(apiRoutes.getMe);

it.each(['text of deleted data', 'text of a deleted account', 'text of a removed person', 'Deleted Ltd'])(
    'deletes "%s" again',
    async text => expect(await findTables(text)).toEqual([])
);

it('deletes the address of a deleted account again', async () => {
    expect(await findTables(deletedEmployee.email)).toEqual([]);
});

it("ends a removed person's access again", async () => {
    expect((await requestMe(removedEmployee)).body.code).toBe('user_removed');
});

it('demotes a demoted administrator again', async () => {
    expect((await requestMe(demotedAdministrator)).body.user.role).toBe('employee');
});

it('sets the last scope of an administrator again', async () => {
    expect((await requestMe(narrowedAdministrator)).body.user.adminScope).toBe('workstation');
});

it('transfers ownership before it removes the former owner', async () => {
    expect((await requestMe(successor)).body.user.role).toBe('owner');
    expect((await requestMe(owner)).body.code).toBe('user_removed');
});

it('keeps what was stored after a deletion that the backup contains', async () => {
    const { items } = await replica.connectClient(employeeWithEarlierDeletion).callApi(apiRoutes.listCheckIns);

    expect(items).toEqual([laterCheckIn]);
});

it('revokes the unused invites of administrators and returning people', async () => {
    expect((await replica.connectClient(successor).callApi(apiRoutes.listInvites)).items).toEqual([]);
});

describe('an address that was changed after the backup', () => {
    it('is not in the log', () => {
        expect(original.outputLines.filter(line => line.includes('@example.com'))).toEqual([]);
    });

    it('signs in as nobody', async () => {
        expect((await replica.signInByMail(renamedEmployee.email)).user).toBeNull();
    });

    it('is reported with its placeholder', () => {
        expect(replayResult.stdout).toMatch(
            new RegExp(`User ${renamedEmployee.user.id} changed .*@address-lost.invalid`)
        );
    });

    it("is set again from the person's phone", async () => {
        await changeEmail(restored, replica.connectClient(renamedEmployee), 'renamed@example.com');

        const secondPhone = await replica.signInByMail('renamed@example.com');

        expect((await secondPhone.callApi(apiRoutes.listCheckIns)).items).toEqual([renamedCheckIn]);
    });
});

it('reports an owner whose successor is not in the backup', () => {
    expect(replayResult).toMatchObject({
        code: 1,
        stderr: `Not replayed: account_deleted in organisation ${transferredFixture.organisation.id}: user ${transferredFixture.owner.user.id} is the owner in this database\n`,
    });
});

it("deletes that owner's records nevertheless", async () => {
    expect(await findTables('text of a former owner')).toEqual([]);
});

it('keeps new records when it is run again', async () => {
    const client = replica.connectClient(employeeWithDeletedData);
    const checkIn = await createCheckIn(client);

    await replayLog(original.outputLines);

    expect((await client.callApi(apiRoutes.listCheckIns)).items).toEqual([checkIn]);
});

it('names the line of a truncated entry', async () => {
    const entry = original.outputLines.find(line => line.includes('Replayable change'));

    expect(await replayLog([entry, entry.slice(40)])).toMatchObject({
        code: 1,
        stderr: expect.stringContaining('line 2 is not a complete'),
    });
});
