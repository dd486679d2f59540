/** Records opened URLs. `receiveUrl` delivers a deep link. */
export function createFakeLinks(onOpenUrl) {
  const listeners = new Set();
  const openedUrls = [];

  return {
    openedUrls,
    receiveUrl: (url) => listeners.forEach((listener) => listener(url)),

    getInitialUrl: async () => null,
    openSettings: async () => openedUrls.push('app-settings:'),
    async openUrl(url) {
      openedUrls.push(url);
      onOpenUrl?.(url);
      return true;
    },
    subscribeToUrls(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
