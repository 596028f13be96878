import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

const swapping = (uri: number): { uri: number; display: FontDisplay } => ({
  uri,
  display: FontDisplay.SWAP,
});

const FONTS = {
  Archivo_400Regular: swapping(
    require('@expo-google-fonts/archivo/400Regular/Archivo_400Regular.ttf'),
  ),
  Archivo_600SemiBold: swapping(
    require('@expo-google-fonts/archivo/600SemiBold/Archivo_600SemiBold.ttf'),
  ),
  Archivo_700Bold: swapping(require('@expo-google-fonts/archivo/700Bold/Archivo_700Bold.ttf')),
  Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
};

/** Whether text can be drawn. A browser draws at once and swaps the font in when it arrives. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONTS);
  return isLoaded || error !== null || Platform.OS === 'web';
}
