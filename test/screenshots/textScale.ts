import type { Page } from 'playwright-core';

/**
 * Approximates the system's text size setting by multiplying font sizes and line heights, and
 * returns a function that restores them. It ignores `maxFontSizeMultiplier`, which the browser drops.
 */
export async function scaleText(page: Page, textScale: number): Promise<() => Promise<void>> {
  const animations = await page.evaluateHandle((scale) => {
    const textElements = [...document.querySelectorAll('#root *, [role=dialog] *')].filter(
      (element) =>
        element.matches('input, textarea, select') ||
        [...element.childNodes].some(
          (node) => node instanceof Text && /[^\p{Private_Use}\s]/u.test(node.data),
        ),
    );
    // Nested text inherits its size, so every size is read before any is changed.
    const keyframes = textElements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        fontSize: `${parseFloat(fontSize) * scale}px`,
        lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`,
      };
    });
    // A filled animation overrides the style without touching the attributes that React owns.
    return textElements.map((element, index) =>
      element.animate(keyframes[index] ?? null, { fill: 'forwards' }),
    );
  }, textScale);
  return () => animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
}
