export function createFakeKeychain() {
  let storedTokens = null;
  return {
    loadTokens: async () => storedTokens,
    async saveTokens(tokens) {
      storedTokens = tokens;
    },
    async clearTokens() {
      storedTokens = null;
    },
  };
}
