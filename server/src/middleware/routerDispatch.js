import { Router } from 'express';

const FIXED_SEGMENT_PATTERN = /^[\w.-]+$/;

function getFirstSegment(path) {
  return path.toLowerCase().split('/')[1];
}

function listFirstSegments(router) {
  return router.stack.flatMap((layer) => layer.route?.path ?? []).map(getFirstSegment);
}

/** Returns middleware that calls, in order, the routers with a route that can match `segment`. */
function chainMatchingRouters(routers, segment) {
  const canMatch = (pattern) => pattern === segment || !FIXED_SEGMENT_PATTERN.test(pattern);
  const matchingRouters = routers.filter((router) => listFirstSegments(router).some(canMatch));
  return matchingRouters.length > 0
    ? Router().use(matchingRouters)
    : (_request, _response, next) => next();
}

/**
 * Passes a request only to the routers with a route for its first path segment. Express would try
 * every route, and wait one turn of the event loop after each router.
 */
export function createRouterDispatcher(routers) {
  const segments = [...new Set(routers.flatMap(listFirstSegments))];
  const chainsBySegment = new Map(
    segments.map((segment) => [segment, chainMatchingRouters(routers, segment)]),
  );
  const defaultChain = chainMatchingRouters(routers, null);

  return function dispatchRequest(request, response, next) {
    const runChain = chainsBySegment.get(getFirstSegment(request.path)) ?? defaultChain;
    runChain(request, response, next);
  };
}
