// Renders the app icons in assets/images from the logo: a receipt with the character 吉.
import { chromium } from '@playwright/test';
import { LIGHT_COLORS } from '../constants/colors.js';
import { CHROMIUM_OPTIONS } from '../e2e/support/chromium.js';

const RECEIPT_PATH = 'M33 17h34a7 7 0 0 1 7 7v59l-8-6-8 6-8-6-8 6-8-6-8 6V24a7 7 0 0 1 7-7z';
const CHARACTER_PATH = 'M36.5 33h27M50 26v17M40.5 43h19M40.5 53.5h19v12h-19z';
const SPARKLE_PATH = 'M75 9q2 11 13 13-11 2-13 13-2-11-13-13 11-2 13-13z';

function drawReceipt(characterColor) {
  return `<g stroke-linejoin="round" stroke-linecap="round">
    <path d="${RECEIPT_PATH}" fill="white" stroke="white" stroke-width="2"/>
    <path d="${CHARACTER_PATH}" fill="none" stroke="${characterColor}" stroke-width="5"/>
  </g>`;
}

const LOGO = `${drawReceipt(LIGHT_COLORS.accent)}<path d="${SPARKLE_PATH}" fill="${LIGHT_COLORS.gold}"/>`;
const SILHOUETTE = `<mask id="logo">${drawReceipt('black')}</mask><rect width="100" height="100" fill="white" mask="url(#logo)"/>`;
// Android crops an adaptive icon to its central 66%.
const ADAPTIVE_VIEW_BOX = '-30 -30 160 160';

const ICONS = [
  {
    name: 'icon',
    size: 1024,
    viewBox: '0 0 100 100',
    content: `<rect width="100" height="100" fill="${LIGHT_COLORS.accent}"/>${LOGO}`,
  },
  { name: 'adaptive-icon', size: 1024, viewBox: ADAPTIVE_VIEW_BOX, content: LOGO },
  { name: 'monochrome-icon', size: 1024, viewBox: ADAPTIVE_VIEW_BOX, content: SILHOUETTE },
  { name: 'notification-icon', size: 96, viewBox: '12 12 76 76', content: SILHOUETTE },
];

const browser = await chromium.launch(CHROMIUM_OPTIONS);
const page = await browser.newPage();
for (const { name, size, viewBox, content } of ICONS) {
  await page.setContent(`<svg width="${size}" height="${size}" viewBox="${viewBox}">${content}</svg>`);
  await page.locator('svg').screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
}
await browser.close();
