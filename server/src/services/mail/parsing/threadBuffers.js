import { Tinypool } from 'tinypool';
import { listTransferableBuffers } from '../../core/files/transferableBuffers.js';

/** A Buffer arrives from another thread as a Uint8Array. */
export function restoreContentBuffer(file) {
  const { buffer, byteOffset, byteLength } = file.content;
  return { ...file, content: Buffer.from(buffer, byteOffset, byteLength) };
}

/** Wraps a thread's `result`, so that the contents of its `files` are transferred, not copied. */
export function transferContents(result, files) {
  return Tinypool.move({
    [Tinypool.valueSymbol]: result,
    [Tinypool.transferableSymbol]: listTransferableBuffers(files.map(({ content }) => content)),
  });
}
