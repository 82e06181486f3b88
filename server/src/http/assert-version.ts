import { ApiError } from './errors.ts';

/** Rejects a save that is based on an older copy. Call it while the transaction holds the record's lock. */
export function assertCurrentVersion(storedVersion: number, inputVersion: number): void {
    if (inputVersion !== storedVersion) {
        throw new ApiError('edit_conflict', `version ${inputVersion} is not the current version ${storedVersion}`);
    }
}
