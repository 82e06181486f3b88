// A custom font needs one family per weight on Android; `fontWeight` is never set.
export const FONT_FAMILIES = {
    medium: 'Manrope_500Medium',
    semibold: 'Manrope_600SemiBold',
    bold: 'Manrope_700Bold',
} as const;
