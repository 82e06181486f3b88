import { sql } from 'kysely';
import { fromKysely, PgBoss, type JobInsert, type JobWithMetadata, type QueueOptions } from 'pg-boss';
import type { Logger } from 'pino';
import { getConnectionOptions } from '../database/connection-options.ts';
import type { Database } from '../database/connection.ts';
import type { ServerDependencies } from '../dependencies.ts';
import { summariseError } from '../logger.ts';
import { deletePendingMails } from '../mail/outbox.ts';

const SUPERVISE_INTERVAL_SECONDS = 10;

const DEFAULT_QUEUE_OPTIONS: QueueOptions = {
    // The job of a killed worker is retried once it has expired.
    expireInSeconds: 45,
    // The retries span about a day.
    retryLimit: 300,
    retryDelay: 1,
    retryBackoff: true,
    retryDelayMax: 300,
    deleteAfterSeconds: 24 * 60 * 60,
};

/** A payload holds ids only. `deleteJobs` finds it by a top-level `orgId` or `userId`. */
export interface Queue<Payload extends object> {
    name: string;
    options: QueueOptions;
    /** Carries the type only; it is never set. */
    payload?: Payload;
}

interface WorkerOptions {
    /** The number of jobs that one replica runs at a time. */
    concurrency?: number;
    /** How many of those may have the same `group.id`. */
    groupConcurrency?: number;
}

export function defineQueue<Payload extends object>(name: string, options: QueueOptions = {}): Queue<Payload> {
    return { name, options: { ...DEFAULT_QUEUE_OPTIONS, ...options } };
}

export function createJobQueue(databaseUrl: string, logger: Logger): PgBoss {
    const jobQueue = new PgBoss({
        ...getConnectionOptions(databaseUrl),
        max: 3,
        useListenNotify: true,
        superviseIntervalSeconds: SUPERVISE_INTERVAL_SECONDS,
        monitorIntervalSeconds: SUPERVISE_INTERVAL_SECONDS,
    });
    jobQueue.on('error', error => logger.error({ error }, 'Job queue failed'));
    return jobQueue;
}

/** The jobs commit or roll back with `transaction`. */
export async function enqueueJobs<Payload extends object>(
    jobQueue: PgBoss,
    transaction: Database,
    queue: Queue<Payload>,
    jobs: (JobInsert<Payload> & { data: Payload })[]
): Promise<void> {
    if (jobs.length > 0) await jobQueue.insert(queue.name, jobs, { db: fromKysely(transaction) });
}

/** Deletes the pending mails and the jobs, in any state, whose payload contains `payloadFilter`. */
export async function deleteJobs(
    transaction: Database,
    payloadFilter: { orgId: string } | { userId: string }
): Promise<void> {
    await deletePendingMails(transaction, payloadFilter);
    // pg-boss deletes by job id only.
    await sql`delete from pgboss.job where data @> ${JSON.stringify(payloadFilter)}::jsonb`.execute(transaction);
}

/** Creates the queue and runs `handleJob` for each of its jobs. A job whose handler throws is retried. */
export async function startWorker<Payload extends object>(
    { jobQueue, logger }: ServerDependencies,
    queue: Queue<Payload>,
    handleJob: (payload: Payload, job: JobWithMetadata<Payload>) => Promise<void>,
    { concurrency = 1, groupConcurrency }: WorkerOptions = {}
): Promise<void> {
    const queueOptions = { ...queue.options, notify: true };
    await jobQueue.createQueue(queue.name, queueOptions);
    // createQueue leaves an existing queue as an earlier release configured it.
    await jobQueue.updateQueue(queue.name, queueOptions);

    const workOptions = {
        includeMetadata: true,
        localConcurrency: concurrency,
        localGroupConcurrency: groupConcurrency,
        burstWhenBatchFull: true,
        notifyPollingIntervalSeconds: SUPERVISE_INTERVAL_SECONDS,
    } as const;
    await jobQueue.work<Payload, void, typeof workOptions>(queue.name, workOptions, async jobs => {
        for (const job of jobs) {
            await handleJob(job.data, job).catch((error: unknown) => {
                logger.warn({ error, queue: queue.name, jobId: job.id, retryCount: job.retryCount }, 'Job failed');
                // pg-boss stores the thrown error in the job row, and an error can quote personal data.
                const { type, code } = summariseError(error);
                throw new Error(`Job handler failed with ${code ?? type}`);
            });
        }
    });
}

/** Runs `handleJob` on one replica at each time of the UTC `cron` expression. */
export async function scheduleJob(
    dependencies: ServerDependencies,
    name: string,
    cron: string,
    handleJob: () => Promise<void>
): Promise<void> {
    await startWorker(dependencies, defineQueue(name, { retryLimit: 3, expireInSeconds: 300 }), handleJob);
    await dependencies.jobQueue.schedule(name, cron);
}
