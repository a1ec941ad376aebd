import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { BricolageGrotesque_800ExtraBold } from '@expo-google-fonts/bricolage-grotesque/800ExtraBold';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { useFonts } from 'expo-font';
import { fontFamily } from './tokens.ts';

/** Returns true when text can be drawn: in the app's fonts or, if they failed to load, the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamily.displayExtraBold]: BricolageGrotesque_800ExtraBold,
    [fontFamily.displayBold]: BricolageGrotesque_700Bold,
    [fontFamily.textMedium]: Figtree_500Medium,
    [fontFamily.textBold]: Figtree_700Bold,
  });
  return isLoaded || error !== null;
}
