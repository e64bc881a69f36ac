import { readFileSync } from 'node:fs';

import { Skia } from '@shopify/react-native-skia';
import {
  drawOffscreen,
  makeOffscreenSurface,
} from '@shopify/react-native-skia/lib/module/headless';
import { screen } from '@testing-library/react-native';

const FONT_PATH = require.resolve('@fontsource/roboto/files/roboto-latin-700-normal.woff2');

/** CanvasKit has no system fonts, so paragraphs need an explicit font provider. */
export function installFontProvider() {
  const provider = Skia.TypefaceFontProvider.Make();
  const fontData = Skia.Data.fromBytes(new Uint8Array(readFileSync(FONT_PATH)));
  provider.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(fontData), 'sans-serif');
  const makeBuilder = Skia.ParagraphBuilder.Make.bind(Skia.ParagraphBuilder);
  Skia.ParagraphBuilder.Make = (style) => makeBuilder(style, provider);
}

/** Draws the children of the mounted Skia canvas. Returns `#rrggbb` values, indexed `[y][x]`. */
export async function rasteriseCanvas() {
  const [canvas] = screen.getByTestId('component').children;
  const { width, height } = canvas.props.style;
  // `drawOffscreen` awaits its own React commit, so it would deadlock inside `act`.
  const actEnvironment = jest.replaceProperty(globalThis, 'IS_REACT_ACT_ENVIRONMENT', false);
  const image = await drawOffscreen(makeOffscreenSurface(width, height), canvas.props.children);
  actEnvironment.restore();
  const rgba = Buffer.from(image.readPixels());
  const formatColour = (offset) => `#${rgba.toString('hex', offset, offset + 3)}`;
  return Array.from({ length: height }, (_row, y) =>
    Array.from({ length: width }, (_pixel, x) => formatColour((y * width + x) * 4)),
  );
}
