interface TextScalingProps {
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
}

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextScalingProps | null;
}

/**
 * An init script that scales text as a phone's text size setting does. react-native-web drops the
 * props that limit scaling, so they are read from the components that rendered each element.
 */
export function scaleText(scale: number) {
  function getTextScale(element: Element) {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    // A copy made by the view capture already has its size.
    if (!fiberEntry) return 1;
    let fiber = (fiberEntry[1] as Fiber).return;
    while (fiber && typeof fiber.type !== 'string') {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier);
      fiber = fiber.return;
    }
    return scale;
  }

  const scaledElements = new WeakSet<Element>();
  new MutationObserver(() => {
    const elements = document.querySelectorAll<HTMLElement>('#root :is([dir], input, textarea)');
    for (const element of elements) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const textScale = getTextScale(element);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.lineHeight = `${parseFloat(lineHeight) * textScale}px`;
      element.style.fontSize = `${parseFloat(fontSize) * textScale}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}
