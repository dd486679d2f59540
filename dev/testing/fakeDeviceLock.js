/**
 * `outcome` is the answer to the next prompts: "confirmed", "cancelled" or "failed". A null `method`
 * is a phone without a screen lock, which confirms nobody.
 */
export function createFakeDeviceLock() {
  const deviceLock = {
    method: 'faceId',
    outcome: 'confirmed',
    isPreviewHidden: false,

    getUnlockMethod: async () => deviceLock.method,
    authenticateUser: async () => (deviceLock.method ? deviceLock.outcome : 'failed'),
    setPreviewHidden(isHidden) {
      deviceLock.isPreviewHidden = isHidden;
    },
  };
  return deviceLock;
}
