import { requestDuration } from '../config/metrics.js';

/** The status of a request that its client abandoned is "aborted". */
export function measureRequest(request, response, next) {
  const stopTimer = requestDuration.startTimer();
  response.once('close', () => {
    stopTimer({
      method: request.method,
      route: String(request.route?.path ?? 'unmatched'),
      status: response.writableFinished ? response.statusCode : 'aborted',
    });
  });
  next();
}
