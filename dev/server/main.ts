import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs, styleText } from 'node:util';
import type { Mail } from '../../server/src/mail/mailer.ts';
import { DEV_API_PORT } from '../api-port.ts';
import { DEV_DATABASE_NAME, prepareDevDatabase } from './dev-database.ts';
import { startDevServer } from './dev-server.ts';
import { getMailCode } from './fake-mailer.ts';
import { TEST_LOGINS } from './test-logins.ts';

const EXPO_PORT = 8081;

function printMail(mail: Mail): void {
    const code = getMailCode(mail);
    console.log(`Mail to ${mail.to}: ${mail.subject}${code ? `  ${styleText('bold', code)}` : ''}`);
}

function printInstructions(): void {
    console.log(`\nAPI      http://localhost:${DEV_API_PORT} (OpenAPI at /openapi.json)`);
    console.log(`Preview  http://localhost:${EXPO_PORT}`);
    console.log('Phone    Install a debug build, as in docs/phone-builds.md. The QR code below is not for it.');
    console.log('\nTest logins (each sign-in code is printed here):');
    for (const { role, email } of TEST_LOGINS) console.log(`  ${role.padEnd(14)} ${email}`);
    console.log('\nData is kept between runs; `npm run dev -- --reset` seeds it afresh.\n');
}

/** Resolves to Expo's exit code. Expo inherits stdio. */
async function runExpo(): Promise<number> {
    const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
    const expo = spawn(process.execPath, [expoCliPath, 'start', '--port', String(EXPO_PORT)], {
        cwd: path.dirname(import.meta.dirname),
        stdio: 'inherit',
    });
    for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
    const [exitCode] = await once(expo, 'exit');
    return exitCode ?? 0;
}

try {
    const { values } = parseArgs({ options: { reset: { type: 'boolean', default: false } } });
    await prepareDevDatabase(values.reset);
    // A phone reaches the API over the local network.
    const server = await startDevServer({
        databaseName: DEV_DATABASE_NAME,
        host: '0.0.0.0',
        port: DEV_API_PORT,
        isPersistent: true,
    });
    server.mailer.onSend = printMail;
    printInstructions();
    const exitCode = await runExpo();
    await server.stop();
    process.exit(exitCode);
} catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
}
