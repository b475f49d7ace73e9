import { Dimensions, Text, TextInput } from 'react-native';
import type { TextProps } from 'react-native';

/** The fields of a React fiber that lead from a DOM element to the component that rendered it. */
interface Fiber {
  type: unknown;
  memoizedProps: TextProps;
  return: Fiber | null;
}

/** Compensates for rounded widths and for letter spacing, which does not shrink. */
const FIT_MARGIN = 0.97;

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

function getTextScale(props: TextProps, fontScale: number): number {
  const { allowFontScaling = true, maxFontSizeMultiplier } = props;
  return allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
}

function scaleTexts(elements: Iterable<Element>, fontScale: number): void {
  const texts = [...elements].flatMap((element) => {
    const props = getTextProps(element);
    return props ? [{ element, props, scale: getTextScale(props, fontScale) }] : [];
  });
  for (const { element, scale } of texts) setTextScale(element, scale);
  // Fitting comes second, because the width left for a text depends on its scaled siblings.
  for (const { element, props, scale } of texts) {
    if (props.adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) {
      setTextScale(element, (FIT_MARGIN * scale * element.clientWidth) / element.scrollWidth);
    }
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
    scaleTexts(new Set(mutations.flatMap(listChangedElements)), fontScale);
  }).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['class', 'style'],
  });
}
