import { setTimeout as sleep } from 'node:timers/promises';
import { logger } from '../config/logger.js';
import { commitEvents } from '../services/core/records/transactions.js';
import { readChangeBatch } from '../services/core/sync/changeBatch.js';
import { deliverBatch } from './batchDelivery.js';
import { createChangeSubscriber } from './changeSubscriber.js';

// Commits of one workspace within this time share one notification of the other processes.
const COMMIT_BATCH_DELAY_MS = 150;
const RETRY_DELAY_MS = 1000;

// A batch costs one write for each socket, so a large workspace gets fewer batches.
const BATCH_INTERVAL_MS_PER_SOCKET = 20;
const MAX_BATCH_INTERVAL_MS = 1000;

// A phone refetches the aggregates on its screen once within this delay, so up to 600 phones send
// at most 20 requests a second. The maximum bounds how far a dashboard lags.
const REFETCH_DELAY_MS_PER_SOCKET = 50;
const MAX_REFETCH_DELAY_MS = 30_000;

export function calculateRefetchDelayMs(socketCount) {
  return Math.min(socketCount * REFETCH_DELAY_MS_PER_SOCKET, MAX_REFETCH_DELAY_MS);
}

/** Reads one workspace's changes after `initialChangeTime` for its sockets on this process. */
function createFeedReader(io, workspaceId, initialChangeTime) {
  const subscribers = new Set();
  let updatedSince = initialChangeTime;
  let hasUnreadCommits = false;
  let isReading = false;

  async function notifySubscribers() {
    const batch = await readChangeBatch(workspaceId, updatedSince);
    if (batch) {
      const maxRefetchDelayMs = calculateRefetchDelayMs(subscribers.size);
      await deliverBatch(io, [...subscribers], { ...batch, maxRefetchDelayMs });
      updatedSince = batch.syncedAt;
    }
  }

  async function readUntilCurrent() {
    isReading = true;
    while (hasUnreadCommits && subscribers.size > 0) {
      hasUnreadCommits = false;
      try {
        const intervalMs = subscribers.size * BATCH_INTERVAL_MS_PER_SOCKET;
        await Promise.all([
          notifySubscribers(),
          sleep(Math.min(intervalMs, MAX_BATCH_INTERVAL_MS)),
        ]);
      } catch (error) {
        logger.warn({ err: error }, 'Cannot read changes for sockets');
        hasUnreadCommits = true;
        await sleep(RETRY_DELAY_MS);
      }
    }
    isReading = false;
  }

  function handleCommit() {
    hasUnreadCommits = true;
    if (!isReading) {
      readUntilCurrent();
    }
  }

  return { subscribers, handleCommit };
}

/**
 * After a commit on any process, sends its changes to the sockets that they concern.
 * @returns {() => void} A function that stops listening for commits.
 */
export function startChangeNotifier(io, pacer) {
  const readersByWorkspaceId = new Map();
  const timersByWorkspaceId = new Map();

  function subscribeSocket(socket) {
    const { workspaceId } = socket.data.claims;
    const reader =
      readersByWorkspaceId.get(workspaceId) ??
      createFeedReader(io, workspaceId, socket.data.clock.syncedAt);
    const subscriber = createChangeSubscriber(socket, pacer);
    reader.subscribers.add(subscriber);
    readersByWorkspaceId.set(workspaceId, reader);

    socket.on('disconnect', () => {
      reader.subscribers.delete(subscriber);
      if (reader.subscribers.size === 0) {
        readersByWorkspaceId.delete(workspaceId);
      }
    });
  }

  function handleCommit(workspaceId) {
    readersByWorkspaceId.get(workspaceId)?.handleCommit();
  }

  function publishCommit(workspaceId) {
    timersByWorkspaceId.delete(workspaceId);
    // serverSideEmit reaches every process except this one.
    io.serverSideEmit('commit', workspaceId);
    handleCommit(workspaceId);
  }

  function schedulePublication(workspaceId) {
    if (!timersByWorkspaceId.has(workspaceId)) {
      const timer = setTimeout(() => publishCommit(workspaceId), COMMIT_BATCH_DELAY_MS);
      timersByWorkspaceId.set(workspaceId, timer);
    }
  }

  io.on('connection', subscribeSocket);
  io.on('commit', handleCommit);
  commitEvents.on('commit', schedulePublication);

  return function stopChangeNotifier() {
    commitEvents.off('commit', schedulePublication);
    timersByWorkspaceId.forEach((timer) => clearTimeout(timer));
  };
}
