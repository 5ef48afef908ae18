import { Dimensions, type TextProps } from 'react-native';

import { usePreviewSettings } from './previewSettingsStore';

/** The title of a native stack header, which has an aria-level here, keeps its size on a phone. */
const TEXT_SELECTOR = '[dir="auto"]:not([aria-level]), [dir="auto"] span, input, textarea';

interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'> | null;
}

/** react-native-web drops the scaling props, so they are read from the component's React fiber. */
function getMaxFontScale(element: HTMLElement): number {
  const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  if (!hostFiber) return 1;
  let fiber = hostFiber.return;
  while (fiber && !(fiber.stateNode instanceof Element)) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
    fiber = fiber.return;
  }
  return Infinity;
}

/** Sets the custom properties that preview.css applies to each element with `data-scaled`. */
function scaleTextElements(): void {
  const { fontScale } = usePreviewSettings.getState();
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  for (const element of elements) delete element.dataset.scaled;
  if (fontScale === 1) return;

  const measurements = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    const scaleLength = (length: string): string =>
      length === 'normal' ? length : `${parseFloat(length) * scale}px`;
    element.style.setProperty('--scaled-font-size', scaleLength(fontSize));
    element.style.setProperty('--scaled-line-height', scaleLength(lineHeight));
    element.dataset.scaled = '';
  }
}

/**
 * A browser has no system text size. This applies the `fontScale` setting as a phone would: to
 * useWindowDimensions, and to each text up to its maxFontSizeMultiplier.
 */
export function simulateFontScale(): void {
  const textObserver = new MutationObserver(scaleTextElements);
  const applyFontScale = (): void => {
    // react-native-web builds new dimensions on each resize event.
    visualViewport?.dispatchEvent(new Event('resize'));
    scaleTextElements();
    if (usePreviewSettings.getState().fontScale === 1) textObserver.disconnect();
    else textObserver.observe(document.body, { childList: true, subtree: true });
  };

  // Registered before the app renders, so it runs before the listeners of useWindowDimensions.
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = usePreviewSettings.getState().fontScale;
  });
  usePreviewSettings.subscribe((settings, previousSettings) => {
    if (settings.fontScale !== previousSettings.fontScale) applyFontScale();
  });
  applyFontScale();
}
