const MIME_TYPE_BY_FORMAT = { html: 'text/html', json: 'application/json' };

export function lookUpPerson(api, email) {
  return api.post('/privacy/lookups', { email }, { isIdempotent: true });
}

export function fetchErasures(api) {
  return api.get('/privacy/erasures');
}

export function erasePerson(api, email, expectedFingerprint) {
  return api.post('/privacy/erasures', { email, expectedFingerprint });
}

/** @param {{ email: string, format: keyof MIME_TYPE_BY_FORMAT }} values */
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
