/** Lead events and posts share one queue, because each queue holds a database connection. */
export const SOCIAL_QUEUE_NAME = 'social';
