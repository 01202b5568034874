import { createEventSource } from './createEventSource.js';

/** `receiveUrl` delivers a link to the running app; `openedUrls` records the ones that it opens. */
export function createFakeLinks({ initialUrl = null } = {}) {
  const urls = createEventSource();
  const openedUrls = [];
  return {
    openedUrls,
    receiveUrl: urls.emit,
    subscribe: urls.subscribe,
    getInitialUrl: async () => initialUrl,
    async open(url) {
      openedUrls.push(url);
    },
  };
}
