const MIME_TYPE_BY_FORMAT = { html: 'text/html', json: 'application/json' };

/** @typedef {{ email: string } | { recordId: string }} PersonKey */

export function lookUpPerson(api, personKey) {
  return api.post('/privacy/lookups', personKey, { isIdempotent: true });
}

export function fetchErasures(api) {
  return api.get('/privacy/erasures');
}

export function erasePerson(api, personKey, expectedFingerprint) {
  return api.post('/privacy/erasures', { ...personKey, expectedFingerprint });
}

/** @param {PersonKey & { format: keyof MIME_TYPE_BY_FORMAT }} values */
export function sharePersonExport(api, files, values) {
  return api.downloadFile('/privacy/exports', {}, ({ url, headers }) =>
    files.shareDownload({
      url,
      method: 'POST',
      headers: { ...headers, 'Content-Type': 'application/json' },
      body: JSON.stringify(values),
      fileName: `personal-data.${values.format}`,
      mimeType: MIME_TYPE_BY_FORMAT[values.format],
    }),
  );
}
