export function sendData(response, data = null, meta = {}) {
  response.json({ data, meta });
}

export function sendError(response, status, code, details = []) {
  response
    .status(status)
    .json({ error: { code, message: `Request failed with ${code}`, details } });
}
