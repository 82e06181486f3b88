import { FileTooLargeError, type FileExchange } from '@shared/lib/device/types';

function selectFile(mimeTypes: string[]): Promise<File | undefined> {
    return new Promise(resolve => {
        const input = Object.assign(document.createElement('input'), { type: 'file', accept: mimeTypes.join(',') });
        input.addEventListener('change', () => resolve(input.files?.[0]));
        input.addEventListener('cancel', () => resolve(undefined));
        input.click();
    });
}

/** Replaces the native file picker with a file input, and the share sheet with a download. */
export const fakeFileExchange: FileExchange = {
    async pickFile({ mimeTypes, maxByteCount }) {
        const file = await selectFile(mimeTypes);
        if (!file) return null;
        if (file.size > maxByteCount) throw new FileTooLargeError(file.size, maxByteCount);
        return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
    },

    async shareFile({ name, mimeType, bytes }) {
        const url = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
        Object.assign(document.createElement('a'), { href: url, download: name }).click();
        URL.revokeObjectURL(url);
    },
};
