// react-native-web has no font scale: it reports 1 and ignores the props that limit scaling.
import { Dimensions } from 'react-native';

const TEXT_SELECTOR = '[dir=auto], [dir=auto] span, input, textarea';

/** The limit is not in the DOM, so it is read from the props of the element's React ancestors. */
function getMaxFontScale(element) {
  const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber$'));
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

/** Sets the attribute and the custom properties that device.css applies. */
function scaleTextElements(fontScale) {
  const elements = [...document.querySelectorAll(TEXT_SELECTOR)];
  elements.forEach(element => element.removeAttribute('data-scaled'));
  const unscaledStyles = elements.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of unscaledStyles) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    const scaleLength = length => (length === 'normal' ? length : `calc(${length} * ${scale})`);
    element.style.setProperty('--font-size', scaleLength(fontSize));
    element.style.setProperty('--line-height', scaleLength(lineHeight));
    element.toggleAttribute('data-scaled', fontScale !== 1);
  }
}

/**
 * Applies the `fontScale` setting of `device` to all text and to `useWindowDimensions`. Call it
 * before the app renders, so that its `Dimensions` listener runs before the app's.
 */
export function simulateFontScale(device) {
  let fontScale = 1;
  const observer = new MutationObserver(() => scaleTextElements(fontScale));

  function applySetting() {
    if (fontScale === device.getState().settings.fontScale) {
      return;
    }
    ({ fontScale } = device.getState().settings);
    observer.observe(document.body, { childList: true, subtree: true });
    scaleTextElements(fontScale);
    visualViewport.dispatchEvent(new Event('resize'));
  }

  // The first `get` initialises the dimensions, which would reset `fontScale`.
  Dimensions.get('window');
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
  device.subscribe(applySetting);
  applySetting();
}
