import { randomBytes } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import { createDatabase, dropDatabase, queryServer } from '../../dev/server/databases.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { createJobQueue } from '../src/jobs/job-queue.ts';
import { createLogger } from '../src/logger.ts';

declare module 'vitest' {
    interface ProvidedContext {
        templateDatabaseName: string;
    }
}

/** Migrates the template that every test file clones. Its name prefixes the run's databases, so runs may overlap. */
export default async function createTemplateDatabase(project: TestProject) {
    const templateName = `nookwell_test_${randomBytes(4).toString('hex')}`;

    async function dropRunDatabases() {
        const { rows } = await queryServer('select datname from pg_database where starts_with(datname, $1)', [
            templateName,
        ]);
        for (const { datname } of rows) await dropDatabase(datname);
    }

    const templateUrl = await createDatabase(templateName);
    try {
        await migrateDatabase(templateUrl);
        const jobQueue = await createJobQueue(templateUrl, createLogger()).start();
        await jobQueue.stop();
    } catch (error) {
        await dropRunDatabases();
        throw error;
    }
    project.provide('templateDatabaseName', templateName);
    return dropRunDatabases;
}
