import { describe, expect, it } from 'vitest';
import { ApiError } from '../../../../http/errors.ts';
import { parseUpload } from './parse-upload.ts';

const ORG_ID = 'organisation';

const createLargeFile = (firstLine: string) => Buffer.from(firstLine + `\n${' '.repeat(1000)}`.repeat(2000));

describe('a file over 1 MiB', () => {
    it('gives the same entries as a small one', async () => {
        const line = 'one@example.com,admin';

        expect(await parseUpload(ORG_ID, createLargeFile(line))).toEqual(await parseUpload(ORG_ID, Buffer.from(line)));
    });

    it('keeps the code of its rejection', async () => {
        const error = await parseUpload(ORG_ID, createLargeFile('name')).catch(cause => cause);

        expect(error).toBeInstanceOf(ApiError);
        expect(error.code).toBe('import_has_no_addresses');
    });

    it("is rejected while its organisation's queue is full", async () => {
        const results = await Promise.allSettled(
            [1, 2, 3, 4].map(() => parseUpload(ORG_ID, createLargeFile('one@example.com')))
        );

        expect(results.at(0).status).toBe('fulfilled');
        expect(results.at(-1).reason).toMatchObject({ code: 'rate_limited' });
    });
});
