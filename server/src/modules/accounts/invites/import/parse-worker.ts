import type { ErrorBody } from '@nookwell/contract';
import { ApiError } from '../../../../http/errors.ts';
import type { ImportEntry } from './entries.ts';
import { parseInviteFile } from './parse-invite-file.ts';

/** A rejection is returned, because an error loses its class and `code` between threads. */
export default async function parseInWorker(bytes: Uint8Array): Promise<ImportEntry[] | ErrorBody> {
    try {
        return await parseInviteFile(bytes);
    } catch (error) {
        if (error instanceof ApiError) return { code: error.code, message: error.message };
        throw error;
    }
}
