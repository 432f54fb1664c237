import { AxeBuilder } from '@axe-core/playwright';

import { MIN_TOUCH_SIZE } from '../../src/constants/theme';

const FAILING_IMPACTS = ['serious', 'critical'];

/** Runs in the page. Returns a description of each visible control smaller than `minSize`. */
function listSmallTargets(minSize) {
  const selector =
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  return [...document.querySelectorAll(selector)]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map(
      (element) =>
        `target-size ${element.offsetWidth}x${element.offsetHeight}: ${element.ariaLabel ?? element.textContent}`,
    );
}

/** Returns the serious axe-core findings and the undersized touch targets of the visible screen. */
export async function listAccessibilityFindings(page) {
  const { violations } = await new AxeBuilder({ page })
    // Covered screens stay mounted, and the PDF frames allow no scripts, so axe cannot run in them.
    .exclude('[aria-hidden="true"]')
    .exclude('iframe')
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();

  const axeFindings = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  return [...axeFindings, ...(await page.evaluate(listSmallTargets, MIN_TOUCH_SIZE))];
}
