import type { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import type { Database } from './database/connection.ts';
import type { Mailer } from './mail/mailer.ts';
import type { PushSender } from './push-sender.ts';

export interface ServerDependencies {
    database: Database;
    jobQueue: PgBoss;
    mailer: Mailer;
    pushSender?: PushSender;
    clock: Clock;
    logger: Logger;
}
