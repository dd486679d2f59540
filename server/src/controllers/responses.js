import { JsonText } from '../services/core/records/jsonText.js';
import { renderPage } from '../views/render.js';

/** A JsonText needs `response.sendJsonText`, which only the app of createApp has. */
export function sendData(response, data = null, meta = {}) {
  if (data instanceof JsonText) {
    response.sendJsonText(`{"data":${data.text},"meta":${JSON.stringify(meta)}}`);
    return;
  }
  response.json({ data, meta });
}

/** True for a browser's navigation; false for API clients, including those that accept anything. */
export function prefersHtml(request) {
  return request.accepts(['json', 'html']) === 'html';
}

/**
 * A public route sets `response.locals.workspace` once it knows it, which also brands its errors.
 * @param {{ title: string, message: string, workspace?: object, isSuccess?: boolean }} page
 */
export function sendMessagePage(response, page) {
  response.send(renderPage('messagePage', { workspace: response.locals.workspace, ...page }));
}

/** Returns error middleware that answers a NOT_FOUND error with `page`. */
export function createNotFoundPageHandler(page) {
  return function sendNotFoundPage(error, _request, response, next) {
    if (error.code !== 'NOT_FOUND') {
      next(error);
      return;
    }
    sendMessagePage(response.status(error.status), page);
  };
}
