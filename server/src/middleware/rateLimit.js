import ipaddr from 'ipaddr.js';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { settings } from '../config/settings.js';
import { consumeRateLimit, createSharedRateLimiter } from '../services/core/access/rateLimits.js';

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

/** An IPv6 client can choose any address of its /64 network, so the network is its key. */
export function getClientKey({ ip }) {
  if (!ipaddr.isValid(ip)) {
    return ip;
  }

  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6'
    ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString()
    : address.toString();
}

export async function limitAuthRequests(request, _response, next) {
  await consumeRateLimit(authLimiter, `${request.route.path}:${getClientKey(request)}`);
  next();
}

export async function limitPublicRequests(request, _response, next) {
  await consumeRateLimit(publicLimiter, getClientKey(request));
  next();
}

/** A refresh token cannot be guessed, and a whole office can refresh from one address. */
export async function limitSessionRequests(request, _response, next) {
  await consumeRateLimit(apiLimiter, getClientKey(request));
  next();
}

export function consumeApiRequest(userId) {
  return consumeRateLimit(apiLimiter, userId);
}
