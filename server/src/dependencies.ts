import type { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import type { Database } from './database/connection.ts';
import type { Mailer } from './mail/mailer.ts';
import type { PushSender } from './push-sender.ts';

export interface ServerSettings {
    /** The server's address for links in e-mails, without a trailing slash. */
    publicUrl: string;
    /** Who may create an organisation after the server's first: addresses, domains or `*`. */
    organisationCreators: string[];
    appStoreUrl?: string;
    playStoreUrl?: string;
}

export interface ServerDependencies {
    settings: ServerSettings;
    database: Database;
    /** Serves `POST /support` alone, so that it succeeds while `database` is exhausted. */
    supportDatabase: Database;
    jobQueue: PgBoss;
    /** In a request it sends at the priority of a sign-in code. All other mail goes through `enqueueMails`. */
    mailer: Mailer;
    pushSender?: PushSender;
    clock: Clock;
    logger: Logger;
}
