/** True when the URL's path names a media file or an HLS playlist, which the app's player can open. */
export function isMediaFileUrl(videoUrl: string): boolean {
    return /^https:\/\/[^/?#]+\/[^?#]*\.(mp4|m4v|mov|webm|m3u8)([?#]|$)/i.test(videoUrl.trim());
}
