import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import rootPackage from '../../package.json' with { type: 'json' };
import type { MailLimits } from '../../server/src/mail/mailer.ts';
import { HIGH_MAIL_LIMITS } from './fake-mailer.ts';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const [, ...START_ARGUMENTS] = rootPackage.scripts.start.split(' ');
const MEMORY_SAMPLE_INTERVAL_MS = 100;

interface SpawnOptions {
    databaseUrl: string;
    smtpUrl: string;
    mailLimits?: MailLimits;
    nodeFlags?: string[];
    /** Receives each line of stdout and stderr. */
    onOutputLine?: (line: string) => void;
}

/** Runs the command of `npm start` in a process of its own, on a free loopback port. */
export function spawnServer({
    databaseUrl,
    smtpUrl,
    mailLimits = HIGH_MAIL_LIMITS,
    nodeFlags = [],
    onOutputLine,
}: SpawnOptions) {
    const child = spawn(process.execPath, [...nodeFlags, ...START_ARGUMENTS], {
        cwd: ROOT_DIRECTORY,
        env: {
            DATABASE_URL: databaseUrl,
            SMTP_URL: smtpUrl,
            SMTP_MAX_CONNECTIONS: String(mailLimits.connections),
            SMTP_MAX_PER_MINUTE: String(mailLimits.perMinute),
            SMTP_MAX_PER_DAY: String(mailLimits.perDay),
            MAIL_FROM: 'nookwell@example.com',
            PUBLIC_URL: 'https://nookwell.example.com',
            ORGANISATION_CREATORS: '*',
            PORT: '0',
        },
    });
    const killChild = () => child.kill('SIGKILL');
    process.once('exit', killChild);
    const closed = once(child, 'close').finally(() => process.off('exit', killChild));

    const started = Promise.withResolvers<string>();
    createInterface(child.stdout).on('line', line => {
        if (line.includes('"Server started"')) started.resolve(JSON.parse(line).url);
        onOutputLine?.(line);
    });
    let errorOutput = '';
    createInterface(child.stderr).on('line', line => {
        errorOutput += `\n${line}`;
        onOutputLine?.(line);
    });

    function waitForUrl(): Promise<string> {
        const failure = closed.then(([exitCode]) => {
            throw new Error(`the server exited with code ${exitCode}${errorOutput}`);
        });
        return Promise.race([started.promise, failure]);
    }

    async function getResidentMegabytes(): Promise<number> {
        const { stdout } = await promisify(execFile)('ps', ['-o', 'rss=', '-p', String(child.pid)]);
        return Number(stdout) / 1024;
    }

    /** Runs `task`, and returns its result with the highest resident set size that the server had meanwhile. */
    async function measureMemory<Result>(task: () => Promise<Result>) {
        let isRunning = true;
        let peakMegabytes = 0;
        async function sampleMemory(): Promise<void> {
            while (isRunning) {
                await setTimeout(MEMORY_SAMPLE_INTERVAL_MS);
                peakMegabytes = Math.max(peakMegabytes, await getResidentMegabytes());
            }
        }
        const [result] = await Promise.all([task().finally(() => (isRunning = false)), sampleMemory()]);
        return { result, peakMegabytes };
    }

    /** Resolves with the exit code, or with null if the signal ended the process. */
    async function stopProcess(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
        child.kill(signal);
        const [exitCode] = await closed;
        return exitCode;
    }

    return { waitForUrl, getResidentMegabytes, measureMemory, stop: stopProcess };
}
