/** @returns {Promise<import('../../api/schema').components['schemas']['User']>} */
export function saveMutedKinds(api, mutedNotificationKinds) {
  return api.patch('/me', { mutedNotificationKinds });
}
