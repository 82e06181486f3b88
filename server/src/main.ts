import { once } from 'node:events';
import { systemClock } from './clock.ts';
import { parseEnvironment } from './environment.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './mail/smtp-mailer.ts';
import { startServer } from './server.ts';

async function runServer(): Promise<void> {
    const environment = parseEnvironment(process.env);
    const logger = createLogger();
    const server = await startServer({
        settings: {
            publicUrl: environment.PUBLIC_URL,
            organisationCreators: environment.ORGANISATION_CREATORS,
            appStoreUrl: environment.APP_STORE_URL,
            playStoreUrl: environment.PLAY_STORE_URL,
        },
        databaseUrl: environment.DATABASE_URL,
        mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM, {
            connections: environment.SMTP_MAX_CONNECTIONS,
            perMinute: environment.SMTP_MAX_PER_MINUTE,
            perDay: environment.SMTP_MAX_PER_DAY,
        }),
        clock: systemClock,
        logger,
        host: environment.HOST,
        port: environment.PORT,
        trustedProxies: environment.TRUST_PROXY,
    });
    const stopSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
    logger.info({ url: server.url }, 'Server started');

    const [signal] = await stopSignal;
    logger.info({ signal }, 'Server stopping');
    await server.stop();
}

try {
    await runServer();
    process.exit(0);
} catch (error) {
    // A failed connection to a dual-stack host is an AggregateError with an empty message.
    console.error(error instanceof AggregateError ? error.errors.join('; ') : String(error));
    process.exit(1);
}
