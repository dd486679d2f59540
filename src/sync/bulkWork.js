// Bulk work that ends within this time is loaded like any other change.
const MIN_DEFERRED_DURATION_MS = 3000;

// Bulk work has ended when it has committed nothing for this long.
export const BULK_IDLE_TIMEOUT_MS = 5000;

/** Follows the server's bulk work, such as an import, whose records are loaded once it has ended. */
export function createBulkWorkTracker() {
  const periodsByEntity = new Map();

  return {
    /** @param {Record<string, { hasBulkChanges: boolean }>} changesByEntity One pull's changes. */
    trackChanges(changesByEntity) {
      const now = Date.now();

      for (const [entity, { hasBulkChanges }] of Object.entries(changesByEntity)) {
        if (hasBulkChanges) {
          const startTime = periodsByEntity.get(entity)?.startTime ?? now;
          periodsByEntity.set(entity, { startTime, endTime: now });
        }
      }
      for (const [entity, { endTime }] of periodsByEntity) {
        if (now - endTime >= BULK_IDLE_TIMEOUT_MS) {
          periodsByEntity.delete(entity);
        }
      }
    },

    hasOngoingWork(entity) {
      const period = periodsByEntity.get(entity);
      return Boolean(period) && period.endTime - period.startTime >= MIN_DEFERRED_DURATION_MS;
    },
  };
}
