import { Piscina } from 'piscina';
import { ApiError } from '../../../../http/errors.ts';
import type { ReportContent } from './report-content.ts';

const MAX_QUEUED_REPORT_COUNT = 20;
const RETRY_AFTER_SECONDS = 5;

// Layout is synchronous, so it runs off the event loop. One thread bounds the memory, and frees it when idle.
const workerPool = new Piscina<ReportContent, Uint8Array>({
    filename: new URL('report-worker.ts', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 10_000,
    resourceLimits: { maxOldGenerationSizeMb: 64, maxYoungGenerationSizeMb: 6 },
});

export async function renderReport(content: ReportContent): Promise<Buffer> {
    if (workerPool.queueSize >= MAX_QUEUED_REPORT_COUNT) {
        throw new ApiError('rate_limited', `${MAX_QUEUED_REPORT_COUNT} reports are already queued`, {
            retryAfterSeconds: RETRY_AFTER_SECONDS,
        });
    }
    return Buffer.from(await workerPool.run(content));
}
