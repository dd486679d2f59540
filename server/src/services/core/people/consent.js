import { maxBy } from 'es-toolkit';

/**
 * Returns the one of a person's Consent values that holds, or null. A box that is left unticked
 * withdraws nothing, so it is the latest grant, else the latest answer.
 */
export function selectConsent(consents) {
  const answers = consents.filter(Boolean);
  const grants = answers.filter(({ status }) => status === 'granted');
  const candidates = grants.length > 0 ? grants : answers;
  return maxBy(candidates, ({ answeredAt }) => Date.parse(answeredAt)) ?? null;
}

/** Lists the ids of the people whose change events grant a consent that they had not given. */
export function listNewlyConsentingIds(events) {
  return events
    .filter(
      ({ op, before }) => op === 'update' && before.consent && before.consent.status !== 'granted',
    )
    .filter(({ after }) => after.consent?.status === 'granted')
    .map(({ after }) => after.id);
}
