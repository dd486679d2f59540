import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { createMailTransports } from '../../../src/config/mailTransport.js';
import { dependencies } from '../../helpers/testServer.js';

const RESPONSE_CODES = { throttle: 454, drop: 421, refuse: 554 };

/**
 * Starts a loopback relay that takes the current test's campaign mail. After `acceptLimit`
 * messages it answers with the code of `overLimit`, or for "stall" withholds its answer, until
 * `removeLimit` is called.
 */
export async function startScriptedRelay({ acceptLimit, overLimit }) {
  const receivedAddresses = [];
  const pendingCallbacks = [];
  let isLimited = true;

  function handleMessage(address, callback) {
    const isOverLimit = isLimited && receivedAddresses.length >= acceptLimit;
    if (isOverLimit && overLimit !== 'stall') {
      callback(
        Object.assign(new Error('Over the limit'), { responseCode: RESPONSE_CODES[overLimit] }),
      );
      return;
    }

    receivedAddresses.push(address);
    if (isOverLimit) {
      pendingCallbacks.push(callback);
    } else {
      callback();
    }
  }

  function removeLimit() {
    isLimited = false;
    pendingCallbacks.splice(0).forEach((callback) => callback());
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      stream.on('end', () => handleMessage(envelope.rcptTo[0].address, callback)).resume();
    },
  });
  // A killed sender resets its connections.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const smtpUrl = `smtp://127.0.0.1:${listener.address().port}`;
  const originalTransport = dependencies.campaignTransport;
  const { campaignTransport } = createMailTransports(smtpUrl);
  dependencies.campaignTransport = campaignTransport;
  onTestFinished(() => {
    removeLimit();
    dependencies.campaignTransport = originalTransport;
    campaignTransport.close();
    smtpServer.close();
  });

  return { smtpUrl, receivedAddresses, removeLimit };
}
