import { pick } from 'es-toolkit';
import { onTestFinished } from 'vitest';
import { settings } from '../../src/config/settings.js';

/** Replaces settings of the test server until the test ends. */
export function overrideSettings(values) {
  const originalValues = pick(settings, Object.keys(values));
  Object.assign(settings, values);
  onTestFinished(() => {
    Object.assign(settings, originalValues);
  });
}
