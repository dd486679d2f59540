/** Returns a `transferList`. A small Buffer is a slice of Node's shared pool, which must stay. */
export function listTransferableBuffers(buffers) {
  return buffers
    .filter((bytes) => bytes.byteLength > 0 && bytes.byteLength === bytes.buffer.byteLength)
    .map((bytes) => bytes.buffer);
}
