import { sendError } from './responses';

/** Switches for delays and failures. A `route` is a method and a path, such as "POST /outbox". */
export function createFaultInjector() {
  const failuresByRoute = new Map();
  const routesWithLostResponse = new Set();
  const releasePromisesByRoute = new Map();
  const itemRejections = [];
  let isReachable = true;

  return {
    setReachable(value) {
      isReachable = value;
    },
    failNextRequest: (route, status, code, details) =>
      failuresByRoute.set(route, { status, code, details }),

    /** Requests to `route` fail until the returned function is called. */
    failRequests(route, status, code) {
      failuresByRoute.set(route, { status, code, isPersistent: true });
      return () => failuresByRoute.delete(route);
    },

    /** The next request is handled, but its connection closes before the response. */
    loseNextResponse: (route) => routesWithLostResponse.add(route),

    /** Requests to `route` wait until the returned function is called. */
    blockRequests(route) {
      let releaseRequest;
      releasePromisesByRoute.set(
        route,
        new Promise((resolve) => {
          releaseRequest = resolve;
        }),
      );
      return releaseRequest;
    },

    rejectNextItem: (code, status = 409, details = []) =>
      itemRejections.push({ status, code, message: `Item rejected with ${code}`, details }),
    takeItemRejection: () => itemRejections.shift(),

    async injectFaults(request, response, next) {
      const route = `${request.method} ${request.path}`;
      await releasePromisesByRoute.get(route);

      if (!isReachable) {
        return response.destroy();
      }
      if (routesWithLostResponse.delete(route)) {
        response.json = () => response.destroy();
      }

      const failure = failuresByRoute.get(route);
      if (!failure?.isPersistent) {
        failuresByRoute.delete(route);
      }
      return failure ? sendError(response, failure.status, failure.code, failure.details) : next();
    },
  };
}
