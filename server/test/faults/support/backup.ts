import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

export const runCommand = promisify(execFile);

/** The directory is removed after the file's tests. */
export async function createTemporaryDirectory(): Promise<string> {
    const directory = await mkdtemp(path.join(tmpdir(), 'nookwell-backup-'));
    afterAll(() => rm(directory, { recursive: true }));
    return directory;
}

/** Runs the backup command of docs/deployment.md, and returns the path of its file. */
export async function createBackup(databaseUrl: string): Promise<string> {
    const backupPath = path.join(await createTemporaryDirectory(), 'nookwell.dump');
    await runCommand('pg_dump', ['--format=custom', `--file=${backupPath}`, databaseUrl]);
    return backupPath;
}

/** Runs the restore command of docs/deployment.md. */
export async function restoreBackup(backupPath: string, databaseUrl: string): Promise<void> {
    await runCommand('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${databaseUrl}`, backupPath]);
}
