/** `outcome` is the answer to the next prompts: "confirmed", "cancelled" or "failed". */
export function createFakeDeviceLock() {
  const deviceLock = {
    method: 'faceId',
    outcome: 'confirmed',
    isPreviewHidden: false,

    getUnlockMethod: async () => deviceLock.method,
    authenticateUser: async () => deviceLock.outcome,
    setPreviewHidden(isHidden) {
      deviceLock.isPreviewHidden = isHidden;
    },
  };
  return deviceLock;
}
