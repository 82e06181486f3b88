import { changeEntrySchema, REPLAYABLE_CHANGE_MESSAGE, type ChangeEntry } from './replayable-change.ts';

/** Ignores the timestamp or host name that a log collector puts before the JSON. */
function parseEntry(line: string, lineNumber: number): ChangeEntry {
    try {
        return changeEntrySchema.parse(JSON.parse(line.slice(line.indexOf('{'))));
    } catch (error) {
        throw new Error(`line ${lineNumber} is not a complete "${REPLAYABLE_CHANGE_MESSAGE}" entry`, { cause: error });
    }
}

/** Returns the changes in a server log, oldest first. The lines of several replicas may be in any order. */
export async function readChangeEntries(lines: AsyncIterable<string> | Iterable<string>): Promise<ChangeEntry[]> {
    const entries: ChangeEntry[] = [];
    let lineNumber = 0;
    for await (const line of lines) {
        lineNumber += 1;
        if (line.includes(REPLAYABLE_CHANGE_MESSAGE)) entries.push(parseEntry(line, lineNumber));
    }
    return entries.sort((first, second) => Date.parse(first.change.createdAt) - Date.parse(second.change.createdAt));
}
