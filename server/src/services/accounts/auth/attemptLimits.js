import { secondsInHour } from 'date-fns/constants';
import {
  buildEmailKey,
  consumeRateLimit,
  createSharedRateLimiter,
} from '../../core/access/rateLimits.js';
import { identifyClient } from './knownClients.js';

/**
 * @typedef {object} Attempt
 * @property {string} email
 * @property {object | null} user The user with `email`.
 * @property {import('./knownClients.js').Client} client
 */

/**
 * Limits the hourly attempts on one address without letting a stranger use up its owner's. Each
 * client has `clientLimit`. Those from which the user never signed in also share `sharedLimit`.
 */
export function createAttemptLimit(name, { clientLimit, sharedLimit }) {
  const clientLimiter = createSharedRateLimiter(`${name}-client`, clientLimit, secondsInHour);
  const sharedLimiter = createSharedRateLimiter(name, sharedLimit, secondsInHour);

  /** The client's counter is first, so that attempts past its limit leave the shared one alone. */
  async function listCounters({ email, user, client }) {
    const emailKey = buildEmailKey(email);
    const { clientHash, isKnown } = await identifyClient(user?.id ?? null, client);
    const clientCounter = { limiter: clientLimiter, key: `${emailKey}:${clientHash}` };
    return isKnown ? [clientCounter] : [clientCounter, { limiter: sharedLimiter, key: emailKey }];
  }

  /** Throws RateLimitError past a limit. */
  async function countAttempt(attempt) {
    const counters = await listCounters(attempt);
    for (const { limiter, key } of counters) {
      await consumeRateLimit(limiter, key);
    }
    return counters;
  }

  return {
    countAttempt,

    /**
     * Only a wrong guess stays counted. Past a limit a correct one also throws RateLimitError, so
     * that further guesses reveal nothing.
     * @param {Attempt} attempt
     */
    async countGuess(attempt, { isCorrect }) {
      const counters = await countAttempt(attempt);
      if (isCorrect) {
        await Promise.all(counters.map(({ limiter, key }) => limiter.reward(key)));
      }
    },

    async resetClientCounter(attempt) {
      const [{ limiter, key }] = await listCounters(attempt);
      await limiter.delete(key);
    },
  };
}
