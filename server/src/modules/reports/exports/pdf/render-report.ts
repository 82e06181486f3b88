import { createFairQueue } from '../../../../http/fair-queue.ts';
import { createWorkerPool } from '../../../../worker-pool.ts';
import type { ReportContent } from './report-content.ts';

// Layout is synchronous, so it runs off the event loop.
const workerPool = createWorkerPool<ReportContent, Uint8Array>({
    filename: new URL('report-worker.ts', import.meta.url).href,
    idleTimeout: 10_000,
});
const runTask = createFairQueue({ concurrency: 1, maxTaskCount: 20 });

export async function renderReport(orgId: string, content: ReportContent): Promise<Buffer> {
    return Buffer.from(await runTask(orgId, () => workerPool.run(content)));
}
