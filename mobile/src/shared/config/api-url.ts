/** Returns the address without a trailing slash. Throws unless it is an https URL. */
export function parseApiUrl(value: string | undefined): string {
    const apiUrl = value?.trim().replace(/\/+$/, '') ?? '';
    if (!/^https:\/\/[^\s/?#]+[^\s?#]*$/i.test(apiUrl)) {
        throw new Error(`EXPO_PUBLIC_API_URL must be an https URL without a query, but is "${value ?? ''}"`);
    }
    return apiUrl;
}
