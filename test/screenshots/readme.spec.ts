import { writeFile } from 'node:fs/promises';

import UPNG from 'upng-js';

import { darkColors, lightColors } from '../../mobile/src/theme/colors';
import type { App } from '../pages/app';
import { expect, test } from '../support/fixtures';

const PALETTES = { light: lightColors, dark: darkColors };

/** On this date the sample has both a tight day and a tax payment ahead. */
const SAMPLE_OPTIONS = {
  sample: 'designer',
  today: '2027-01-07',
  notifications: 'granted',
};

/** Charts and the goal list finish drawing without an event to wait for. */
const DRAWING_DELAY_MS = 2000;

// Tall enough for all of Overview.
test.use({ viewport: { width: 390, height: 924 } });

async function captureScreens(app: App) {
  const screenshots: Buffer[] = [];
  const captureScreen = async () => {
    await app.page.waitForTimeout(DRAWING_DELAY_MS);
    screenshots.push(await app.page.screenshot());
  };

  await expect(app.page.locator('canvas').first()).toBeVisible();
  await captureScreen();
  await app.tap(/^Money gets tight/);
  await captureScreen();
  await app.tap('Back');
  for (const tabName of ['Calendar', 'Goals', 'Taxes']) {
    await app.openTab(tabName);
    await captureScreen();
  }
  return screenshots;
}

function createStripHtml(screenshots: Buffer[], borderColor: string) {
  const images = screenshots.map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}">`,
  );
  return `
    <style>
      body { display: flex; gap: 24px; width: max-content; margin: 0 }
      img { border: 2px solid ${borderColor}; border-radius: 28px }
    </style>
    ${images.join('')}`;
}

/** A 256-color palette cuts the file to about a third of its size. */
function quantizePng(png: Buffer) {
  const image = UPNG.decode(png);
  return Buffer.from(
    UPNG.encode(UPNG.toRGBA8(image), image.width, image.height, 256),
  );
}

for (const colorScheme of ['light', 'dark'] as const) {
  const path = `docs/images/screens-${colorScheme}.png`;

  test(`writes ${path}`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    await app.launch(SAMPLE_OPTIONS);
    const screenshots = await captureScreens(app);

    await page.goto('about:blank');
    await page.setContent(
      createStripHtml(screenshots, PALETTES[colorScheme].border),
    );
    const strip = await page.screenshot({
      fullPage: true,
      omitBackground: true,
    });
    await writeFile(path, quantizePng(strip));
  });
}
