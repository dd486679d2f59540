import { isUndefined, omitBy } from 'es-toolkit';
import { getErrorCodeForStatus, VendorError } from './vendorErrors.js';

export const REQUEST_TIMEOUT_MS = 30_000;

/** Leaves out undefined values. */
export function buildSearchParams(parameters) {
  return new URLSearchParams(omitBy(parameters, isUndefined));
}

/** Returns undefined when the header does not hold a number of seconds. */
export function readDelayMs(headers, headerName) {
  const seconds = Number.parseFloat(headers.get(headerName));
  return Number.isNaN(seconds) ? undefined : seconds * 1000;
}

function buildStatusError({ status, headers, body }) {
  const message = body?.message ?? `HTTP ${status}`;
  return new VendorError(
    getErrorCodeForStatus(status),
    message,
    readDelayMs(headers, 'retry-after'),
  );
}

async function fetchResponse(url, { method = 'GET', headers, query, json, form, bytes }) {
  try {
    const response = await fetch(query ? `${url}?${buildSearchParams(query)}` : url, {
      method,
      headers: {
        accept: 'application/json',
        ...(json && { 'content-type': 'application/json' }),
        ...(bytes && { 'content-type': 'application/octet-stream' }),
        ...headers,
      },
      body: bytes ?? (form ? buildSearchParams(form) : JSON.stringify(json)),
      // A redirect could carry the credentials to another host.
      redirect: 'error',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const text = await response.text();
    const isJson = text !== '' && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : null,
    };
  } catch (error) {
    // error.message can quote the response or a header, so only the error's kind is reported.
    const reason = error.cause?.code ?? error.name;
    throw new VendorError(
      'VENDOR_UNAVAILABLE',
      `Request to ${new URL(url).host} failed: ${reason}`,
    );
  }
}

/**
 * @param {{ method?: string, headers?: object, query?: object, json?: object, form?: object, bytes?: Buffer }} request
 * @param {(response: object) => VendorError} [buildError] Reads the vendor's own error format.
 * @returns {Promise<{ status: number, headers: Headers, body: object | null }>}
 */
export async function sendVendorRequest(url, request, buildError = buildStatusError) {
  const response = await fetchResponse(url, request);
  if (response.status >= 400) {
    throw buildError(response);
  }
  return response;
}

/** Returns the origin of a base URL that the vendor supplied, if it may receive tokens. */
export function getTrustedOrigin(vendorSettings, url) {
  const origin = URL.canParse(url) ? new URL(url).origin : '';
  if (!vendorSettings.apiOriginPattern.test(origin)) {
    throw new VendorError(
      'UNTRUSTED_VENDOR_URL',
      `The API origin must match ${vendorSettings.apiOriginPattern}, received "${origin}"`,
    );
  }
  return origin;
}
