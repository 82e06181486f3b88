import { afterEach, describe, expect, it, vi } from 'vitest';
import { parseUpload } from './parse-upload.ts';

const parseList = (orgId = 'organisation') => parseUpload(orgId, { bytes: Buffer.from('one@example.com') });

afterEach(() => vi.restoreAllMocks());

describe('when the timeout expires during parsing', () => {
    function parseUntilTimeout() {
        const controller = new AbortController();
        vi.spyOn(AbortSignal, 'timeout').mockImplementationOnce(() => {
            // A microtask runs after the pool has accepted the task, and before the thread can answer.
            queueMicrotask(() => controller.abort(new DOMException('expired', 'TimeoutError')));
            return controller.signal;
        });
        return parseList();
    }

    it('rejects the file as too large', async () => {
        await expect(parseUntilTimeout()).rejects.toMatchObject({ code: 'import_too_large' });
    });

    it('parses the next file on a new thread', async () => {
        await parseList();

        const [, nextResult] = await Promise.allSettled([parseUntilTimeout(), parseList()]);

        expect(nextResult).toMatchObject({ value: { entries: [{ email: 'one@example.com' }] } });
    });
});

describe('while an organisation has four files in progress', () => {
    const startFourFiles = () => Array.from({ length: 4 }, () => parseList());

    it('rejects its fifth with a retry delay', async () => {
        const results = await Promise.allSettled([...startFourFiles(), parseList()]);

        expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
            { reason: { code: 'rate_limited', retryAfterSeconds: 5 } },
        ]);
    });

    it("parses another organisation's file", async () => {
        const results = await Promise.all([...startFourFiles(), parseList('other organisation')]);

        expect(results.at(-1).entries).toHaveLength(1);
    });
});
