import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** @param {(file: import('node:fs/promises').FileHandle) => Promise<unknown>} callback */
export async function runWithTemporaryFile(callback) {
  const path = join(tmpdir(), `tercet-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    // A file without a name is deleted when it is closed, also by a crash.
    await unlink(path);
    return await callback(file);
  } finally {
    await file.close();
  }
}
