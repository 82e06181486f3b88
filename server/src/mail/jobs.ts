import type { ServerDependencies } from '../dependencies.ts';
import { scheduleJob } from '../jobs/job-queue.ts';
import { purgeMailUsage } from './connections.ts';

export function startMailWorkers(dependencies: ServerDependencies): Promise<void> {
    return scheduleJob(dependencies, 'purge-mail-usage', '23 * * * *', () => purgeMailUsage(dependencies.database));
}
