import { RateLimiterMemory } from 'rate-limiter-flexible';
import { settings } from '../config/settings.js';
import {
  consumeRateLimit,
  createSharedRateLimiter,
  RateLimitError,
} from '../services/access/rateLimits.js';

const WINDOW_SECONDS = 60;

const authLimiter = createSharedRateLimiter('auth', settings.authRequestsPerMinute, WINDOW_SECONDS);
const publicLimiter = createSharedRateLimiter(
  'public',
  settings.publicRequestsPerMinute,
  WINDOW_SECONDS,
);

// Counted in each process, because a shared counter would add a write to every request.
const apiLimiter = new RateLimiterMemory({
  points: settings.apiRequestsPerMinute,
  duration: WINDOW_SECONDS,
});

async function consumeRequest(limiter, key, response) {
  try {
    await consumeRateLimit(limiter, key);
  } catch (error) {
    if (error instanceof RateLimitError) {
      response.set('Retry-After', String(error.retryAfterSeconds));
    }
    throw error;
  }
}

export async function limitAuthRequests(request, response, next) {
  await consumeRequest(authLimiter, `${request.route.path}:${request.ip}`, response);
  next();
}

export async function limitPublicRequests(request, response, next) {
  await consumeRequest(publicLimiter, request.ip, response);
  next();
}

export function consumeApiRequest(userId, response) {
  return consumeRequest(apiLimiter, userId, response);
}
