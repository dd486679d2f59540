import { renderPage } from '../views/render.js';

const PUBLIC_PATH_PATTERN = /^\/(p|public)(\/|$)/i;

export const NOT_FOUND_PAGE = {
  title: 'Page not found',
  message: 'This page is no longer available, or its address is mistyped.',
};
export const RATE_LIMITED_PAGE = {
  title: 'Too many attempts',
  message: 'Wait a minute, then try again.',
};
const UNREADABLE_FORM_PAGE = {
  title: 'That did not go through',
  message: 'Go back, check what you typed and send it again.',
};
const SERVER_ERROR_PAGE = {
  title: 'Something went wrong',
  message: 'The problem is on our side. Try again in a few minutes.',
};
const PAGE_BY_STATUS = {
  404: NOT_FOUND_PAGE,
  413: { title: 'That is too long', message: 'Go back, shorten your text and send it again.' },
  429: RATE_LIMITED_PAGE,
};

function isPageView({ method }) {
  return method === 'GET' || method === 'HEAD';
}

/** A client that accepts any type gets JSON, as does an API call whose library asks for HTML. */
export function isVisitorRequest(request) {
  const isAnonymousPageView = isPageView(request) && !request.get('authorization');
  return (
    request.accepts(['json', 'html']) === 'html' &&
    (PUBLIC_PATH_PATTERN.test(request.path) || isAnonymousPageView)
  );
}

function getErrorPage(request, status) {
  if (status >= 500) {
    return SERVER_ERROR_PAGE;
  }
  return PAGE_BY_STATUS[status] ?? (isPageView(request) ? NOT_FOUND_PAGE : UNREADABLE_FORM_PAGE);
}

/** Answers an error for which the route has no page of its own. */
export function sendErrorPage(request, response, status) {
  const page = { ...getErrorPage(request, status), workspace: response.locals.workspace };
  response.status(status).type('html').send(renderPage('messagePage', page));
}
