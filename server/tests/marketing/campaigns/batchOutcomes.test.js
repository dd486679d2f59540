import { addSeconds, subHours, subMinutes } from 'date-fns';
import { expect, test } from 'vitest';
import {
  calculatePacing,
  decideOutcomes,
  findCampaignFailure,
} from '../../../src/services/marketing/campaigns/batchOutcomes.js';

const NOW = new Date('2027-01-08T09:00:00Z');
const NEW_CAMPAIGN = { sentCount: 0, bouncedCount: 0, throttledRate: null, deferredAt: null };
const DELIVERING = { sentCount: 100 };
const EXPIRED = { ...DELIVERING, deferredAt: subHours(NOW, 24) };

const FAILURES = {
  accepted: undefined,
  unknown: { reason: 'unknown_recipient', isPermanent: true },
  rejected: { reason: 'rejected', isPermanent: true },
  refused: { reason: 'relay_refused', isPermanent: true },
  deferred: { reason: 'deferred', isPermanent: false },
  outage: { reason: 'relay_unavailable', isPermanent: false },
};

function buildAttempts(answers) {
  return answers.map((answer) => ({ recipient: { deferredAt: null }, failure: FAILURES[answer] }));
}

test.each([
  [['rejected', 'accepted'], {}, ['sent', 'sent']],
  [['accepted', 'refused', 'refused'], {}, ['sent', 'failed', 'failed']],
  [['rejected', 'unknown'], {}, ['failed', 'sent']],
  [['rejected'], DELIVERING, ['sent']],
  [Array(5).fill('rejected'), DELIVERING, Array(5).fill('failed')],
  [['outage'], { deferredAt: subHours(NOW, 23) }, ['queued']],
  [['outage'], EXPIRED, ['failed']],
  [['deferred'], EXPIRED, ['sent']],
])('the answers %j in a campaign with %j give %j', (answers, values, expectedStatuses) => {
  const outcomes = decideOutcomes({ ...NEW_CAMPAIGN, ...values }, buildAttempts(answers), NOW);

  expect(outcomes.map(({ status }) => status)).toEqual(expectedStatuses);
});

test('an outage of a day fails the whole campaign, however small its batch', () => {
  const campaign = { ...NEW_CAMPAIGN, ...EXPIRED, throttledRate: 1 };
  const outcomes = decideOutcomes(campaign, buildAttempts(['outage']), NOW);

  expect(findCampaignFailure(campaign, outcomes, NOW)).toBe(FAILURES.outage);
});

test.each([
  [['accepted', 'accepted', 'outage'], {}, { throttledRate: 2, nextAttemptAt: addSeconds(NOW, 1) }],
  [
    ['accepted', 'accepted', 'accepted', 'deferred'],
    {},
    { throttledRate: null, nextAttemptAt: null },
  ],
  [['accepted'], { throttledRate: 10 }, { throttledRate: 15, nextAttemptAt: null }],
  [['accepted'], { throttledRate: 90 }, { throttledRate: null }],
  [['outage'], { deferredAt: subMinutes(NOW, 2) }, { nextAttemptAt: addSeconds(NOW, 30) }],
])('the answers %j in a campaign with %j set the pace %j', (answers, values, expectedPacing) => {
  const campaign = { ...NEW_CAMPAIGN, ...values };

  const pacing = calculatePacing(campaign, buildAttempts(answers), { now: NOW, maxRate: 100 });

  expect(pacing).toMatchObject(expectedPacing);
});
