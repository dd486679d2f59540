import querystring from 'node:querystring';

/** React Native's FormData percent-encodes a name. Another client's "100%.pdf" stays as it is. */
export function decodeFileName(fileName) {
  const decodedName = querystring.unescape(fileName);
  const isEncoded = encodeURIComponent(decodedName) === fileName && !decodedName.includes('\0');
  return isEncoded ? decodedName : fileName;
}
