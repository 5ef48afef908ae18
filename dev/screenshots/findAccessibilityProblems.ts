import type { Page } from 'playwright-core';

import { MIN_TARGET_SIZE } from '@/styles/tokens';

/** Lists the visible controls that lack a role or a label, or that are too small to tap. */
export function findAccessibilityProblems(page: Page): Promise<string[]> {
  const controls = page
    .locator('[tabindex="0"], button, input, textarea')
    .filter({ visible: true });
  return controls.evaluateAll(
    (elements, minSize) =>
      elements.flatMap((element) => {
        const label = element.getAttribute('aria-label');
        const name = label ?? element.textContent?.slice(0, 40);
        const { width, height } = element.getBoundingClientRect();
        // A modal's focus trap consists of focusable elements without a size.
        if (width * height === 0 || element.getAttribute('role') === 'dialog') return [];
        // On a phone the back button belongs to the native stack header.
        if (/^(Go |.*, )back$/.test(label ?? '')) return [];
        if (element.matches('div:not([role])')) return [`control "${name}" has no role`];
        if (!label) return [`control "${name}" has no label`];
        const isTooSmall = Math.round(Math.min(width, height)) < minSize;
        return isTooSmall
          ? [`control "${name}" is ${Math.round(width)} x ${Math.round(height)}`]
          : [];
      }),
    MIN_TARGET_SIZE,
  );
}
