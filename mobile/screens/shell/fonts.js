/** The app's typefaces and icons. They ship with the app, and no host is asked for them. */
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

const face = (path, weight) => ({ path, weight, display: 'swap' });

const FAMILIES = [
  { fontFamily: 'Ionicons', fontDefinitions: [{ path: Ionicons, weight: 400, display: 'block' }] },
  {
    fontFamily: 'Inter',
    fontDefinitions: [face(Inter_400Regular, 400), face(Inter_600SemiBold, 600)],
  },
  { fontFamily: 'Poppins', fontDefinitions: [face(Poppins_700Bold, 700)] },
];

/**
 * Loads the fonts, and says whether text can be drawn. A browser swaps them in as they arrive; a
 * phone lays text out once, so it reads them from its own disk first.
 */
export function useFontsReady() {
  const [loaded, failed] = useFonts(FAMILIES);
  return Platform.OS === 'web' || loaded || Boolean(failed);
}
