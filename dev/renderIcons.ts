import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { PALETTES } from '../src/ui/theme';
import { getChromiumOptions } from './chromium';

const { light, dark } = PALETTES;

/** `scale` is the width of the mark as a fraction of `sizePx`. */
const IMAGES = [
  { name: 'icon', sizePx: 1024, scale: 0.68, colour: light.onAccent, background: light.accent },
  // An Android launcher may mask everything outside the central 61%.
  { name: 'adaptive-icon', sizePx: 1024, scale: 0.46, colour: light.onAccent },
  { name: 'notification-icon', sizePx: 96, scale: 0.92, colour: 'white' },
  { name: 'splash', sizePx: 1024, scale: 0.9, colour: light.accent },
  { name: 'splash-dark', sizePx: 1024, scale: 0.9, colour: dark.accent },
];

async function renderIcons() {
  const markSvg = await readFile('assets/mark.svg', 'utf8');
  await using browser = await chromium.launch(getChromiumOptions());
  for (const { name, sizePx, scale, colour, background = 'transparent' } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(`<!doctype html>
      <style>
        body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
        svg { width: ${sizePx * scale}px; color: ${colour} }
      </style>
      ${markSvg}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
}

void renderIcons();
