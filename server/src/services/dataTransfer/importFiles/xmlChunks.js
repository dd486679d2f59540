const MAX_TAG_LENGTH = 1000;

/**
 * Yields the stream as Latin-1 text, which keeps every byte. No chunk ends inside a tag of up to
 * MAX_TAG_LENGTH characters.
 */
export async function* generateXmlChunks(xmlStream) {
  let remainder = '';

  for await (const bytes of xmlStream) {
    const text = remainder + bytes.toString('latin1');
    const splitIndex = Math.max(text.lastIndexOf('>') + 1, text.length - MAX_TAG_LENGTH);
    remainder = text.slice(splitIndex);
    yield text.slice(0, splitIndex);
  }
  yield remainder;
}
