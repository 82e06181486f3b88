import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { FileTooLargeError, type FileExchange } from './types';

// On Android the share sheet returns when a target is chosen, which can be before the target has read the file.
const ANDROID_DELETION_DELAY_MS = 60_000;

/** On Android, `file.name` is a document id: `primary:Download/people.csv`, or `msf:31` without the name. */
function getDisplayName(file: File): string | null {
    if (Platform.OS === 'ios') return file.name;
    return /[^:/]+\.[a-z]+$/i.exec(file.name)?.[0] ?? null;
}

export function createNativeFileExchange(): FileExchange {
    const exportDirectory = new Directory(Paths.cache, 'exports');
    // Removes a file that remained because the app was terminated during sharing.
    if (exportDirectory.exists) exportDirectory.delete();

    return {
        async pickFile({ mimeTypes, maxByteCount }) {
            const { result: file } = await File.pickFileAsync({ mimeTypes });
            if (!file) return null;
            try {
                if (file.size > maxByteCount) throw new FileTooLargeError(file.size, maxByteCount);
                return { name: getDisplayName(file), bytes: await file.bytes() };
            } finally {
                // iOS returns a copy in the app's container. Android returns the user's own document.
                if (Platform.OS === 'ios') file.delete();
            }
        },

        async shareFile({ name, mimeType, bytes }) {
            const shareDirectory = new Directory(exportDirectory, String(Date.now()));
            shareDirectory.create({ intermediates: true, idempotent: true });
            const deleteShareDirectory = () => {
                if (shareDirectory.exists) shareDirectory.delete();
            };

            try {
                const file = new File(shareDirectory, name.replace(/[/\\]/g, '-'));
                await file.write(bytes);
                await shareAsync(file.uri, { mimeType });
            } finally {
                if (Platform.OS === 'android') setTimeout(deleteShareDirectory, ANDROID_DELETION_DELAY_MS);
                else deleteShareDirectory();
            }
        },
    };
}
