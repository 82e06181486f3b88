import { Worker } from 'node:worker_threads';

// The server runs in a worker because Node takes heap limits only there. V8's defaults follow the host's memory: on a
// large host the young generation grows to 128 MB, and the old one to four times its live data between collections.
const serverThread = new Worker(new URL('server-thread.ts', import.meta.url), {
    resourceLimits: { maxYoungGenerationSizeMb: 48, maxOldGenerationSizeMb: 1024 },
});

serverThread.on('exit', exitCode => (process.exitCode = exitCode));

// Only the main thread receives signals.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => serverThread.postMessage(signal));
