import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { FONT_FAMILIES } from '@shared/constants/font-families';
import { useFonts } from 'expo-font';

/** Returns true once loading has settled. After a failure the system font is used. */
export function useAppFonts(): boolean {
    const [isLoaded, error] = useFonts({
        [FONT_FAMILIES.medium]: Manrope_500Medium,
        [FONT_FAMILIES.semibold]: Manrope_600SemiBold,
        [FONT_FAMILIES.bold]: Manrope_700Bold,
        ...Feather.font,
    });
    return isLoaded || error !== null;
}
