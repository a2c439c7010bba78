/** The phone's text size setting, which react-native-web does not implement. */
import { Dimensions, type TextProps } from "react-native";

const TEXT_SELECTOR = "[dir=auto], span, input, textarea";
const MAX_OWNER_DEPTH = 6;

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web drops the scaling props, so they are read from the element's React owners. */
function getTextProps(element: HTMLElement): TextProps {
  const entry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"));
  let fiber = entry?.[1] as Fiber | null | undefined;
  for (let depth = 0; fiber && depth < MAX_OWNER_DEPTH; depth++, fiber = fiber.return) {
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps;
  }
  return { allowFontScaling: false };
}

function scaleElement(element: HTMLElement, fontScale: number): void {
  const { allowFontScaling, maxFontSizeMultiplier, adjustsFontSizeToFit } = getTextProps(element);
  if (allowFontScaling === false) return;

  const { fontSize, lineHeight } = getComputedStyle(element);
  const scale = Math.min(fontScale, maxFontSizeMultiplier ?? fontScale);
  let size = parseFloat(fontSize) * scale;
  element.style.fontSize = `${size}px`;
  element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  while (adjustsFontSizeToFit && size > 6 && element.scrollWidth > element.clientWidth) {
    size -= 0.5;
    element.style.fontSize = `${size}px`;
  }
}

/** Applies `fontScale`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit` to text mounted later. */
export function emulateFontScale(fontScale: number): void {
  Object.assign(Dimensions.get("window"), { fontScale });
  const scaledElements = new WeakSet<HTMLElement>();
  new MutationObserver(() => {
    for (const element of Array.from(document.querySelectorAll<HTMLElement>(TEXT_SELECTOR))) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      scaleElement(element, fontScale);
    }
  }).observe(document.body, { childList: true, subtree: true });
}
