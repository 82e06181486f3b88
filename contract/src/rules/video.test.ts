import { expect, it } from 'vitest';
import { isMediaFileUrl } from './video.ts';

it.each(['https://example.com/desk.mp4', 'https://example.com/desk.MOV?signature=1', 'https://example.com/a/b.m3u8'])(
    'recognises %s as a media file',
    videoUrl => {
        expect(isMediaFileUrl(videoUrl)).toBe(true);
    }
);

it.each(['https://example.com/watch?v=1', 'https://example.com/player?file=desk.mp4', 'https://example.mov'])(
    'recognises %s as a web page',
    videoUrl => {
        expect(isMediaFileUrl(videoUrl)).toBe(false);
    }
);
