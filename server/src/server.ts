import type { Logger } from 'pino';
import { createApp, type AppOptions } from './app.ts';
import type { Clock } from './clock.ts';
import { connectDatabase } from './database/connection.ts';
import { migrateDatabase } from './database/migrate.ts';
import type { ServerDependencies, ServerSettings } from './dependencies.ts';
import { createJobQueue } from './jobs/job-queue.ts';
import type { Mailer } from './mail/mailer.ts';
import * as workerModules from './modules/workers.ts';
import type { PushSender } from './push-sender.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const SUPPORT_POOL_SIZE = 4;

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
    const dependencies = {
        settings: options.settings,
        database,
        supportDatabase,
        jobQueue,
        mailer,
        pushSender,
        clock,
        logger,
    };
    const app = await createApp(dependencies, options);

    async function stopServer(): Promise<void> {
        const timeout = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
        await app.close();
        clearTimeout(timeout);
        await jobQueue.stop({ timeout: SHUTDOWN_TIMEOUT_MS });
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
