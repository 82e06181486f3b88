import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { systemClock, type Clock } from '../../server/src/clock.ts';
import { createLogger } from '../../server/src/logger.ts';
import { startServer } from '../../server/src/server.ts';
import { createDatabase, dropDatabase, getDatabaseUrl, hasDatabase } from './databases.ts';
import { FakeMailer } from './fake-mailer.ts';
import { FakePushSender } from './fake-push-sender.ts';

interface DevServerOptions {
    databaseName: string;
    /** 0 selects a free port. */
    port: number;
    host: string;
    clock?: Clock;
    /** Reuses the database and keeps it. By default it starts empty, and `stop` drops it. */
    isPersistent?: boolean;
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

async function registerDevRoutes(app: FastifyInstance, pushSender: FakePushSender): Promise<void> {
    await app.register(cors, {
        methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
        exposedHeaders: ['retry-after', 'content-disposition', 'etag'],
        maxAge: 600,
    });
    app.get<{ Querystring: { token: string } }>('/dev/push-alerts', request => ({
        items: pushSender.getMessagesTo(request.query.token).map(message => message.data),
    }));
}

/** The real API on the database `databaseName`, with captured mail and push alerts. */
export async function startDevServer({ databaseName, port, host, clock, isPersistent = false }: DevServerOptions) {
    if (!isPersistent) await dropDatabase(databaseName);
    if (!(await hasDatabase(databaseName))) await createDatabase(databaseName);

    const mailer = new FakeMailer();
    const pushSender = new FakePushSender();
    const server = await startServer({
        settings: { publicUrl: `http://localhost:${port}`, organisationCreators: ['*'] },
        databaseUrl: getDatabaseUrl(databaseName),
        mailer,
        pushSender,
        clock: clock ?? systemClock,
        logger: createLogger(),
        host,
        port,
        configureApp: app => registerDevRoutes(app, pushSender),
    });

    return {
        url: server.url,
        dependencies: server.dependencies,
        mailer,
        async stop(): Promise<void> {
            await server.stop();
            if (!isPersistent) await dropDatabase(databaseName);
        },
    };
}
