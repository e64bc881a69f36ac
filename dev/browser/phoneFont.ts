import regularUrl from '@fontsource/roboto/files/roboto-latin-400-normal.woff2';
import mediumUrl from '@fontsource/roboto/files/roboto-latin-500-normal.woff2';
import semiboldUrl from '@fontsource/roboto/files/roboto-latin-600-normal.woff2';
import boldUrl from '@fontsource/roboto/files/roboto-latin-700-normal.woff2';

const URLS_BY_WEIGHT = { 400: regularUrl, 500: mediumUrl, 600: semiboldUrl, 700: boldUrl };

/** Provides Android's system font, which react-native-web's font stack names, where it is missing. */
export function registerPhoneFont() {
  for (const [weight, url] of Object.entries(URLS_BY_WEIGHT)) {
    document.fonts.add(new FontFace('Roboto', `url("${url}")`, { weight, display: 'swap' }));
  }
}
