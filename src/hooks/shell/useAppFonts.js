import { WorkSans_400Regular } from '@expo-google-fonts/work-sans/400Regular';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';
import { WorkSans_700Bold } from '@expo-google-fonts/work-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { fontFamilies } from '../../theme';
import { useServices } from '../useServices';

const FONTS = {
  [fontFamilies.regular]: WorkSans_400Regular,
  [fontFamilies.semiBold]: WorkSans_600SemiBold,
  [fontFamilies.bold]: WorkSans_700Bold,
  ...Ionicons.font,
};

/** Returns whether text can render. If loading fails, it renders in the system font. */
export function useAppFonts() {
  const { errorReporter } = useServices();
  const [isLoaded, error] = useFonts(FONTS);
  useEffect(() => {
    if (error) {
      errorReporter.report(error);
    }
  }, [error, errorReporter]);
  return isLoaded || error !== null;
}
