export const MOODS = [1, 2, 3, 4, 5] as const;

/** The translation key of the label of `mood`, in the checkIn namespace. */
export function getMoodKey(mood: number) {
    return `mood.${mood as (typeof MOODS)[number]}` as const;
}
