import { defineConfig } from 'vitest/config';

export default defineConfig({
    test: {
        // Each server test file holds up to 20 of PostgreSQL's 100 default connections.
        maxWorkers: 4,
        projects: [
            { test: { name: 'contract', include: ['contract/**/*.test.ts'] } },
            {
                test: {
                    name: 'server',
                    include: ['server/**/*.test.ts', 'dev/server/**/*.test.ts'],
                    exclude: ['server/test/faults/**'],
                    globalSetup: 'server/test/global-setup.ts',
                    // The files share no state but their imports, which take longer to load than most files to run.
                    isolate: false,
                    testTimeout: 60_000,
                    hookTimeout: 120_000,
                },
            },
            {
                test: {
                    name: 'faults',
                    include: ['server/test/faults/*.test.ts'],
                    globalSetup: 'server/test/global-setup.ts',
                    // A file runs up to two server processes, so these files run after the others and two at a time.
                    sequence: { groupOrder: 1 },
                    maxWorkers: 2,
                    isolate: false,
                    testTimeout: 240_000,
                    hookTimeout: 120_000,
                },
            },
        ],
    },
});
