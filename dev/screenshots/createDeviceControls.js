function scaleTextInPage(scale) {
  const styles = [...document.querySelectorAll('[dir=auto], [dir=auto] *, input, textarea')]
    .map(element => ({ element, style: getComputedStyle(element) }))
    .filter(({ element, style }) => !element.closest('svg') && !style.fontFamily.includes('Icons'))
    .map(({ element, style: { fontSize, lineHeight } }) => ({ element, fontSize, lineHeight }));
  for (const { element, fontSize, lineHeight } of styles) {
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = lineHeight === 'normal' ? '' : `calc(${lineHeight} * ${scale})`;
  }
}

/** Helpers that act on the simulated phone of a loaded page. */
export function createDeviceControls(page) {
  const callDevice = (method, ...args) =>
    page.evaluate(([name, values]) => window.device[name](...values), [method, args]);

  return {
    async navigate(route, params) {
      await page.waitForFunction(
        name =>
          window.navigationRef.isReady() &&
          window.navigationRef.getRootState()?.routeNames.includes(name),
        route,
      );
      await page.evaluate(args => window.navigationRef.navigate(...args), [route, params]);
    },
    updateSettings: settings => callDevice('updateSettings', settings),
    goOffline: () => callDevice('updateSettings', { network: 'offline' }),
    goOnline: () => callDevice('updateSettings', { network: 'online' }),
    openLink: url => callDevice('openLink', url),
    pressNotification: data => callDevice('pressNotification', data),
    getDeviceEntries: async () => (await callDevice('getState')).entries,
    /** Enlarges the text on screen. Unlike a phone, it ignores `maxFontSizeMultiplier`. */
    scaleText: scale => page.evaluate(scaleTextInPage, scale),
  };
}
