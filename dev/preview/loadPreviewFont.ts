import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';

const FONT_FILES = {
  '400': Inter_400Regular,
  '500 600': Inter_600SemiBold,
  '700 900': Inter_700Bold,
};

/** Inter resembles a phone's system font, so that screenshots have realistic text widths. */
export function loadPreviewFont(): void {
  for (const [weight, file] of Object.entries(FONT_FILES)) {
    const fontFace = new FontFace('Inter', `url("${Asset.fromModule(file).uri}")`, { weight });
    document.fonts.add(fontFace);
    void fontFace.load();
  }
}
