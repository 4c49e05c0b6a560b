import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { DAYS_PER_WEEK } from '../../src/lib/calendar/epochDays';
import { sizes } from '../../src/theme/metrics';

const CONTROL_SELECTOR = ['button', 'checkbox', 'radio', 'switch', 'tab', 'link']
  .map((role) => `[role="${role}"]`)
  .concat('input', 'textarea')
  .join();

/** Returns one line for each element with a serious or critical axe finding. */
export async function findAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/**
 * Returns one line for each control that is smaller than a touch target. A control may be as narrow
 * as a day of the week view, because seven targets and the hour axis do not fit in 320 points.
 */
export function findSmallTargets(page: Page) {
  const dayWidth = Math.round((page.viewportSize()!.width - sizes.hourAxis) / DAYS_PER_WEEK);
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, { minSize, dayWidth }) =>
      controls.flatMap((control) => {
        const box = control.getBoundingClientRect();
        const [width, height] = [Math.round(box.width), Math.round(box.height)];
        const isExposed = control.checkVisibility() && !control.closest('[aria-hidden="true"]');
        const isSmall = height < minSize || (width < minSize && width !== dayWidth);
        const name = control.ariaLabel ?? control.textContent;
        return isExposed && isSmall ? [`${name}: ${width} × ${height}`] : [];
      }),
    { minSize: sizes.touchTarget, dayWidth },
  );
}
