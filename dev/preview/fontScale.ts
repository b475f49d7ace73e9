import { Dimensions, Text, TextInput } from 'react-native';
import type { TextProps } from 'react-native';

/** The fields of a React fiber that lead from a DOM element to the component that rendered it. */
interface Fiber {
  type: unknown;
  memoizedProps: TextProps;
  return: Fiber | null;
}

/** A filled animation overrides a style without touching the attributes that React owns. */
const sizeOverrides = new WeakMap<Element, Animation>();

/** Returns the props of the `Text` or `TextInput` that rendered `element`. The DOM omits most. */
function getTextProps(element: Element): TextProps | null {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  let fiber: Fiber | null = fiberKey ? Reflect.get(element, fiberKey).return : null;
  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.type === Text || fiber.type === TextInput) return fiber.memoizedProps;
    fiber = fiber.return;
  }
  return null;
}

function setTextScale(element: Element, scale: number): void {
  sizeOverrides.get(element)?.cancel();
  if (scale === 1) return;
  const { fontSize, lineHeight } = getComputedStyle(element);
  const keyframe = {
    fontSize: `${parseFloat(fontSize) * scale}px`,
    lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`,
  };
  sizeOverrides.set(element, element.animate(keyframe, { fill: 'forwards' }));
}

function scaleText(element: Element, fontScale: number): void {
  const props = getTextProps(element);
  if (!props) return;
  const { allowFontScaling = true, maxFontSizeMultiplier, adjustsFontSizeToFit } = props;
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  setTextScale(element, scale);
  if (adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) {
    // Both widths are rounded to whole pixels, and letter spacing does not shrink.
    setTextScale(element, (0.97 * scale * element.clientWidth) / element.scrollWidth);
  }
}

function listChangedElements({ target, addedNodes }: MutationRecord): Element[] {
  const addedElements = [...addedNodes].filter((node) => node instanceof Element);
  return [
    target instanceof Element ? target : target.parentElement,
    ...addedElements.flatMap((element) => [element, ...element.querySelectorAll('*')]),
  ].filter((element) => element !== null);
}

/**
 * Emulates the system's text size setting, which react-native-web lacks: `useWindowDimensions`
 * reports `fontScale`, and text honours `allowFontScaling`, `maxFontSizeMultiplier` and
 * `adjustsFontSizeToFit`. Call it before the first render.
 */
export function emulateFontScale(fontScale: number): void {
  function reportFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  new MutationObserver((mutations) => {
    for (const element of new Set(mutations.flatMap(listChangedElements))) {
      scaleText(element, fontScale);
    }
  }).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['class', 'style'],
  });
}
