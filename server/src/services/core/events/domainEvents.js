let eventListeners = [];

export function registerEventListeners(listeners) {
  eventListeners = listeners;
}

/**
 * Calls the event's listeners inside the caller's transaction. Events let one domain react to
 * another without an import cycle.
 * @param {object} record The record that the event is about.
 */
export async function publishEvent(context, eventName, record) {
  for (const listener of eventListeners) {
    if (listener.eventName === eventName) {
      await listener.handleEvent(context, record);
    }
  }
}
