import interItalic from '../../apps/mobile/assets/fonts/Inter-Italic.ttf';
import interMedium from '../../apps/mobile/assets/fonts/Inter-Medium.ttf';
import interRegular from '../../apps/mobile/assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../apps/mobile/assets/fonts/Inter-SemiBold.ttf';
import jakartaBold from '../../apps/mobile/assets/fonts/PlusJakartaSans-Bold.ttf';
import jakartaExtraBold from '../../apps/mobile/assets/fonts/PlusJakartaSans-ExtraBold.ttf';
import { font } from '@covey/design-tokens';
import { loadAsync } from 'expo-font';

/** Loads the fonts that the native projects bundle. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [font.regular]: interRegular,
    [font.italic]: interItalic,
    [font.medium]: interMedium,
    [font.semibold]: interSemiBold,
    [font.heading]: jakartaBold,
    [font.display]: jakartaExtraBold,
  });
}
