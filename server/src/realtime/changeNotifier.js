import { setTimeout as sleep } from 'node:timers/promises';
import { logger } from '../config/logger.js';
import { commitEvents } from '../services/core/records/transactions.js';
import { listChangeGroups } from '../services/core/sync/changeAudience.js';
import { findWorkspaceClock } from '../services/core/sync/changeTimes.js';
import { createChangeSubscriber } from './changeSubscriber.js';

// Commits of one workspace within this time share one read of its change feed.
const COMMIT_BATCH_DELAY_MS = 150;
const RETRY_DELAY_MS = 1000;

/** Reads one workspace's changes after `initialChangeTime` for its sockets on this process. */
function createFeedReader(workspaceId, initialChangeTime) {
  const subscribers = new Set();
  let updatedSince = initialChangeTime;
  let hasUnreadCommits = false;
  let isReading = false;

  async function notifySubscribers() {
    const clock = await findWorkspaceClock(workspaceId);
    if (clock) {
      const changeGroups = await listChangeGroups(workspaceId, updatedSince);
      updatedSince = changeGroups.at(-1)?.changedAt ?? updatedSince;
      subscribers.forEach((subscriber) => subscriber.handleChanges(changeGroups, clock));
    }
  }

  async function readUntilCurrent() {
    isReading = true;
    while (hasUnreadCommits && subscribers.size > 0) {
      hasUnreadCommits = false;
      try {
        await notifySubscribers();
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
 * After a commit on any process, emits "changes" with
 * `{ entities: { [name]: changedAt }, workspaceUpdatedAt }` to the sockets in its audience. Events
 * carry no record data.
 * @returns {() => void} A function that stops listening for commits.
 */
export function startChangeNotifier(io, pacer) {
  const readersByWorkspaceId = new Map();
  const timersByWorkspaceId = new Map();

  function subscribeSocket(socket) {
    const { workspaceId } = socket.data.claims;
    const reader =
      readersByWorkspaceId.get(workspaceId) ??
      createFeedReader(workspaceId, socket.data.clock.changedAt);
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
