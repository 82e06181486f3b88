import { expect, it } from 'vitest';
import { getDatabaseUrl } from '../../../dev/server/databases.ts';
import { spawnServer } from '../../../dev/server/spawn-server.ts';

const SMTP_URL = 'smtp://127.0.0.1';

it('exits with code 1 and names an invalid variable', async () => {
    const server = spawnServer({ databaseUrl: 'localhost', smtpUrl: SMTP_URL });

    await expect(server.waitForUrl()).rejects.toThrow(/exited with code 1\n.*DATABASE_URL must be a postgres/);
});

it('exits with code 1 and names a database that does not exist', async () => {
    const server = spawnServer({ databaseUrl: getDatabaseUrl('nookwell_absent'), smtpUrl: SMTP_URL });

    await expect(server.waitForUrl()).rejects.toThrow(/exited with code 1\n.*nookwell_absent/);
});
