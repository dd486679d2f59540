import { onTestFinished, vi } from 'vitest';
import { DatabaseClient } from '../../src/config/databaseClient.js';

/** Returns a function that lists the workspace's statements since this call that match `pattern`. */
export function recordStatements(client) {
  const querySpy = vi.spyOn(DatabaseClient.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());

  return (pattern) =>
    querySpy.mock.calls.filter(
      ([{ text }, values]) => pattern.test(text) && values.includes(client.workspace.id),
    );
}
