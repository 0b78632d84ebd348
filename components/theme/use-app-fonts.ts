import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

import { FONT_FAMILY } from '@/constants/theme';

const FONT_SOURCES = {
  [FONT_FAMILY.regular]: SpaceGrotesk_400Regular,
  [FONT_FAMILY.medium]: SpaceGrotesk_500Medium,
  [FONT_FAMILY.semibold]: SpaceGrotesk_600SemiBold,
  [FONT_FAMILY.bold]: SpaceGrotesk_700Bold,
  // Loaded here once, rather than by each icon, which would render twice.
  Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
};

/** A web export declares the fonts in its HTML, which needs no observer and no second layout. */
function isDeclaredInPage(): boolean {
  return Platform.OS === 'web' && document.getElementById('font-faces') !== null;
}

/** True once text can be rendered. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(isDeclaredInPage() ? {} : FONT_SOURCES);
  return isLoaded || error !== null;
}
