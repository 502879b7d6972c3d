import regularUrl from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf?url';
import strongUrl from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf?url';
import { fontFamilies } from '../src/components/theme';

export function registerFonts(): void {
  for (const [family, url] of [
    [fontFamilies.regular, regularUrl],
    [fontFamilies.strong, strongUrl],
  ] as const) {
    const font = new FontFace(family, `url("${url}")`);
    document.fonts.add(font);
    void font.load();
  }
}
