import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { NotoNaskhArabic_400Regular } from '@expo-google-fonts/noto-naskh-arabic/400Regular';
import { NotoNaskhArabic_600SemiBold } from '@expo-google-fonts/noto-naskh-arabic/600SemiBold';

/** The bundled font files, by the family name that text styles use. */
export const FONT_FILES = {
  sans: IBMPlexSansArabic_400Regular,
  sansMedium: IBMPlexSansArabic_500Medium,
  sansSemibold: IBMPlexSansArabic_600SemiBold,
  naskh: NotoNaskhArabic_400Regular,
  naskhSemibold: NotoNaskhArabic_600SemiBold,
};

export type FontName = keyof typeof FONT_FILES;
