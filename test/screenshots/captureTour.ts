import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';
import sirv from 'sirv';

import { getChromiumOptions } from '../../dev/chromium';
import { createBrowserDriver } from '../browser/app';
import { runBrowserTour } from '../browser/runBrowserTour';
import { CATALOGUES_BY_LOCALE } from '../support/catalogues';
import { getWindowSize } from '../support/windowSizes';
import { TOURS } from '../tour';

function parseOptions() {
  const { values } = parseArgs({
    options: {
      tour: { type: 'string', default: '' },
      screen: { type: 'string', default: '' },
      width: { type: 'string', default: '390' },
      theme: { type: 'string', default: 'light' },
      language: { type: 'string', default: 'en' },
      'text-scale': { type: 'string', default: '1' },
      output: { type: 'string', default: 'build/screenshots' },
    },
  });
  const tourNames = Object.keys(TOURS).filter((name) => new RegExp(values.tour).test(name));
  assert(tourNames.length > 0, `--tour must match one of: ${Object.keys(TOURS).join('; ')}`);
  const locales = Object.keys(CATALOGUES_BY_LOCALE);
  const locale = locales.find((tag) => tag.startsWith(values.language));
  assert(locale, `--language must be the start of one of: ${locales.join(', ')}`);
  const textScale = Number(values['text-scale']);
  assert(textScale >= 1 && textScale <= 2, '--text-scale must be a number from 1 to 2');
  return {
    tourNames,
    locale,
    textScale,
    screenPattern: new RegExp(values.screen),
    viewport: getWindowSize(Number(values.width)),
    colorScheme: values.theme,
    outputDirectory: values.output,
  };
}

/** Runs in the page. Returns the height in px that the dialog or the focused screen can scroll by. */
function measureScrollRange() {
  const root = document.querySelector('[role=dialog]') ?? document.getElementById('root');
  const ranges = [...root.querySelectorAll('div:not([aria-hidden=true] *)')]
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...ranges);
}

async function saveScreenshot(page, filePath) {
  await page.screenshot({ path: filePath });
  console.log(filePath);
}

/** Saves the first screenful and, if the screen scrolls, its whole content. */
async function saveScreen(page, basePath) {
  await page.$$eval('div', (elements) => elements.forEach((element) => (element.scrollTop = 0)));
  await saveScreenshot(page, `${basePath}.png`);
  const scrollRange = await page.evaluate(measureScrollRange);
  if (scrollRange === 0) return;
  const viewport = page.viewportSize();
  await page.setViewportSize({ ...viewport, height: viewport.height + scrollRange });
  await saveScreenshot(page, `${basePath}.full.png`);
  await page.setViewportSize(viewport);
}

async function captureTours() {
  const { tourNames, screenPattern, textScale, outputDirectory, ...pageOptions } = parseOptions();
  const server = createServer(sirv('dev/dist')).listen(0, 'localhost');
  await once(server, 'listening');
  const baseURL = `http://localhost:${server.address().port}`;
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const page = await browser.newPage({
      ...pageOptions,
      baseURL,
      timezoneId: 'Europe/London',
      reducedMotion: 'reduce',
    });
    for (const tourName of tourNames) {
      await runBrowserTour(TOURS[tourName], {
        app: createBrowserDriver(page),
        t: CATALOGUES_BY_LOCALE[pageOptions.locale],
        textScale,
        async onScreen(screenName) {
          if (!screenPattern.test(screenName)) return;
          await saveScreen(page, path.join(outputDirectory, screenName));
        },
      });
    }
  } finally {
    await browser.close();
    server.close();
  }
}

void captureTours();
