/** Monday to Sunday, numbered as in ISO 8601. */
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
