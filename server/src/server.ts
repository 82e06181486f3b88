import type { Logger } from 'pino';
import { createApp, type AppOptions } from './app.ts';
import type { Clock } from './clock.ts';
import { connectDatabase } from './database/connection.ts';
import { migrateDatabase } from './database/migrate.ts';
import type { ServerDependencies, ServerSettings } from './dependencies.ts';
import { createJobQueue } from './jobs/job-queue.ts';
import { startMailDispatcher } from './mail/dispatcher.ts';
import type { Mailer } from './mail/mailer.ts';
import * as mailTypes from './modules/mail-types.ts';
import * as workerModules from './modules/workers.ts';
import type { PushSender } from './push-sender.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const SUPPORT_POOL_SIZE = 4;
// The dispatcher has connections of its own, so that slow requests cannot delay mail.
const MAIL_POOL_SIZE = 2;

export interface ServerOptions extends AppOptions {
    settings: ServerSettings;
    databaseUrl: string;
    mailer: Mailer;
    pushSender?: PushSender;
    clock: Clock;
    logger: Logger;
    host: string;
    /** 0 selects a free port. */
    port: number;
}

export interface RunningServer {
    url: string;
    dependencies: ServerDependencies;
    /** Lets requests and jobs in progress finish, then closes every connection. */
    stop(): Promise<void>;
}

/** Migrates the database, starts the job workers and listens. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
    const { databaseUrl, mailer, pushSender, clock, logger, host, port } = options;
    await migrateDatabase(databaseUrl);

    const database = connectDatabase(databaseUrl, logger);
    const supportDatabase = connectDatabase(databaseUrl, logger, { poolSize: SUPPORT_POOL_SIZE });
    const jobQueue = createJobQueue(databaseUrl, logger);
    const mailDatabase = connectDatabase(databaseUrl, logger, { poolSize: MAIL_POOL_SIZE });
    const services = { settings: options.settings, supportDatabase, jobQueue, pushSender, clock, logger };
    const dispatcher = startMailDispatcher({ ...services, database: mailDatabase, mailer }, Object.values(mailTypes));
    const dependencies = { ...services, database, mailer: dispatcher.mailer };
    const app = await createApp(dependencies, options);

    async function stopServer(): Promise<void> {
        const timeout = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
        await app.close();
        clearTimeout(timeout);
        await Promise.all([jobQueue.stop({ timeout: SHUTDOWN_TIMEOUT_MS }), dispatcher.stop(SHUTDOWN_TIMEOUT_MS)]);
        await mailDatabase.destroy();
        await database.destroy();
        await supportDatabase.destroy();
    }

    try {
        await jobQueue.start();
        for (const startWorkers of Object.values(workerModules)) await startWorkers(dependencies);
        return { url: await app.listen({ host, port }), dependencies, stop: stopServer };
    } catch (error) {
        await stopServer();
        throw error;
    }
}
