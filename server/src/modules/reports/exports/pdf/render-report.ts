import { Piscina } from 'piscina';
import { createFairQueue } from '../../../../http/fair-queue.ts';
import type { ReportContent } from './report-content.ts';

// Layout is synchronous, so it runs off the event loop. One thread bounds the memory, and frees it when idle.
const workerPool = new Piscina<ReportContent, Uint8Array>({
    filename: new URL('report-worker.ts', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 10_000,
});
const runTask = createFairQueue({ concurrency: 1, maxTaskCount: 20 });

export async function renderReport(orgId: string, content: ReportContent): Promise<Buffer> {
    return Buffer.from(await runTask(orgId, () => workerPool.run(content)));
}
