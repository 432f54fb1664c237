/** Runs in the page. Approximates the system text size, which a browser does not pass to the app. */
function scaleText(textScale) {
  const selector = 'div[dir], h1, input, textarea';
  for (const element of document.querySelectorAll(selector)) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    const isScalable =
      fontFamily.includes('Nunito') && element.dataset.testid !== 'fixed-size-text';
    if (isScalable && !element.dataset.isScaled) {
      element.dataset.isScaled = 'true';
      element.style.fontSize = `calc(${fontSize} * ${textScale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${textScale})`;
    }
  }
}

/** Runs in the page. Returns how many pixels the tallest visible scroll view hides. */
function measureOverflow() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
  );
  return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
}

/** With `isFullHeight`, the viewport grows for the capture until nothing scrolls. */
export async function captureScreenshot(page, { path, textScale, isFullHeight }) {
  const viewport = page.viewportSize();
  if (textScale !== 1) {
    await page.evaluate(scaleText, textScale);
  }
  if (isFullHeight) {
    const height = viewport.height + (await page.evaluate(measureOverflow));
    await page.setViewportSize({ ...viewport, height });
  }
  await page.screenshot({ path });
  await page.setViewportSize(viewport);
}
