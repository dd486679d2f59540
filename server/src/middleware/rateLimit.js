import { RateLimiterMemory } from 'rate-limiter-flexible';
import { settings } from '../config/settings.js';
import { consumeRateLimit, createSharedRateLimiter } from '../services/access/rateLimits.js';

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

export async function limitAuthRequests(request, _response, next) {
  await consumeRateLimit(authLimiter, `${request.route.path}:${request.ip}`);
  next();
}

export async function limitPublicRequests(request, _response, next) {
  await consumeRateLimit(publicLimiter, request.ip);
  next();
}

export function consumeApiRequest(userId) {
  return consumeRateLimit(apiLimiter, userId);
}
