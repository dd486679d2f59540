import { Tinypool } from 'tinypool';

const THREAD_IDLE_TIMEOUT_MS = 60_000;

const parserPool = new Tinypool({
  filename: new URL('parserThread.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: THREAD_IDLE_TIMEOUT_MS,
  resourceLimits: { maxYoungGenerationSizeMb: 24 },
});

/** Calls an export of parserThread.js, which can take seconds of synchronous work for 25 MB. */
export function runInParserThread(functionName, input) {
  return parserPool.run(input, { name: functionName });
}
