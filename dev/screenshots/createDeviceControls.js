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
    scaleText: fontScale => callDevice('updateSettings', { fontScale }),
  };
}
