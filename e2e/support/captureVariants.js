const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 680 },
];
const ALL_VARIANTS = VIEWPORTS.flatMap((viewport) =>
  ['zh-TW', 'en'].flatMap((language) =>
    ['light', 'dark'].map((colorScheme) => ({
      name: `${colorScheme}-${language}-${viewport.width}`,
      viewport,
      settings: { language, colorScheme },
    })),
  ),
);
const SELECTED_NAMES = process.env.VARIANTS?.split(',');
const VARIANTS = ALL_VARIANTS.filter(({ name }) => SELECTED_NAMES?.includes(name) ?? true);
const LAYOUT_FRAME_COUNT = 6;

/** Measured views and virtualised lists need a few frames to follow a change of size or language. */
function waitForLayout(page) {
  return page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index += 1) await new Promise(requestAnimationFrame);
    await document.fonts.ready;
  }, LAYOUT_FRAME_COUNT);
}

export async function captureVariants(page, sceneName, applySettings) {
  const initialViewport = page.viewportSize();
  for (const { name, viewport, settings } of VARIANTS) {
    await page.setViewportSize(viewport);
    await applySettings(settings);
    await waitForLayout(page);
    await page.screenshot({
      path: `screenshots/${sceneName}/${name}.png`,
      style: '[aria-label="Dev panel"] { display: none; }',
    });
  }
  await page.setViewportSize(initialViewport);
  await applySettings({ language: 'system', colorScheme: 'system' });
}
