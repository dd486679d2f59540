import { RATE_LIMITED_PAGE } from '../middleware/errorPages.js';
import { getFormValues } from '../middleware/publicFormBody.js';
import * as quoteAnswers from '../services/sales/quotes/quoteAnswers.js';
import { buildQuoteFile, renderQuotePage } from '../services/sales/quotes/quoteDocument.js';
import {
  assertQuoteNotReplaced,
  buildQuoteUrl,
  getLinkedQuote,
} from '../services/sales/quotes/quoteLinks.js';
import { prefersHtml, sendData, sendMessagePage } from './responses.js';

const PRIVATE_HEADERS = { 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' };

const ERROR_PAGE_BY_CODE = {
  NOT_FOUND: {
    title: 'Quote not found',
    message: 'Check that you opened the whole link from our email.',
  },
  QUOTE_REPLACED: {
    title: 'This quote was replaced',
    message: 'Open the link in our latest email to see the current one.',
  },
  QUOTE_EXPIRED: {
    title: 'This quote has expired',
    message: 'Reply to our email to ask for a new one.',
  },
  QUOTE_ALREADY_ANSWERED: {
    title: 'Already answered',
    message: 'To change your answer, reply to our email.',
  },
  VALIDATION_FAILED: {
    title: 'Type your name',
    message: 'Go back and type your full name to accept the quote.',
  },
  RATE_LIMITED: RATE_LIMITED_PAGE,
};

async function getCurrentQuote(token, response) {
  const { context, quote } = await getLinkedQuote(token);
  response.locals.workspace = context.workspace;
  assertQuoteNotReplaced(quote);
  return { context, quote };
}

async function sendQuotePage(response, { context, quote }, token) {
  response.set(PRIVATE_HEADERS).send(await renderQuotePage(context, quote, buildQuoteUrl(token)));
}

export async function showQuotePage({ params }, response) {
  await sendQuotePage(response, await getCurrentQuote(params.token, response), params.token);
}

export async function getQuotePdf({ params }, response) {
  const { context, quote } = await getCurrentQuote(params.token, response);
  const { fileName, content } = await buildQuoteFile(context, quote);
  response.set(PRIVATE_HEADERS).attachment(fileName).send(content);
}

export async function answerQuote(request, response) {
  const { token } = request.params;
  const { context, quote: linkedQuote } = await getCurrentQuote(token, response);
  const answer = getFormValues(request);
  const quote = await quoteAnswers.answerQuote(context, linkedQuote, answer);

  if (prefersHtml(request)) {
    await sendQuotePage(response, { context, quote }, token);
  } else {
    sendData(response, { status: quote.status });
  }
}

/** Shows a customer's browser a page; API clients that post get the usual error body. */
export function sendQuoteErrorPage(error, request, response, next) {
  const errorPage = ERROR_PAGE_BY_CODE[error.code];
  if (errorPage && (request.method !== 'POST' || prefersHtml(request))) {
    sendMessagePage(response.status(error.status), errorPage);
  } else {
    next(error);
  }
}
