/** A Buffer arrives from another thread as a Uint8Array. */
export function restoreContentBuffer(file) {
  const { buffer, byteOffset, byteLength } = file.content;
  return { ...file, content: Buffer.from(buffer, byteOffset, byteLength) };
}
