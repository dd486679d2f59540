import { t } from 'i18next';
import { getEnumValues } from '../../api/validation';

/** @typedef {import('../../api/schema').components['schemas']['CampaignSegment']} Segment */

const LEAD_FILTER_NAMES = ['statuses', 'sources', 'sourceRef', 'minScore'];
const DEFAULT_STATUSES = getEnumValues('LeadStatus').filter((status) => status !== 'disqualified');

export const NEW_SEGMENT = { statuses: DEFAULT_STATUSES, tags: [] };

export const ENTITIES_BY_AUDIENCE_KIND = {
  leads: ['leads'],
  contacts: ['contacts'],
  both: ['leads', 'contacts'],
};

export function getAudienceKind({ entities = ['leads'] }) {
  return entities.length > 1 ? 'both' : entities[0];
}

/** Drops the unused filters. `isCustomer: false` is one in use. */
export function normalizeSegment({ statuses = [], tags = [], ...filters }) {
  const usedEntries = Object.entries(filters).filter(
    ([, value]) => value !== undefined && value.length !== 0,
  );
  return { statuses, tags, ...Object.fromEntries(usedEntries) };
}

/** Filters of leads leave with the leads, and disqualified leads stay out when those return. */
export function changeAudienceKind(segment, kind) {
  const entities = ENTITIES_BY_AUDIENCE_KIND[kind];
  if (kind === 'contacts') {
    const entries = Object.entries(segment).filter(([name]) => !LEAD_FILTER_NAMES.includes(name));
    return normalizeSegment({ ...Object.fromEntries(entries), entities });
  }
  const statuses = getAudienceKind(segment) === 'contacts' ? DEFAULT_STATUSES : segment.statuses;
  return { ...segment, entities, statuses };
}

/** A workspace that has imported its list as contacts must not start with no recipients. */
export function chooseNewSegment(getRecordView) {
  const hasRecords = (entity) => getRecordView(entity).records.length > 0;
  const hasOnlyContacts = hasRecords('contacts') && !hasRecords('leads');
  return hasOnlyContacts ? changeAudienceKind(NEW_SEGMENT, 'contacts') : NEW_SEGMENT;
}

function describePeople(kind, statuses) {
  if (kind === 'contacts' || statuses.length === 0) {
    return t(`campaigns:segment.kinds.${kind}`);
  }
  const isDefault =
    statuses.length === DEFAULT_STATUSES.length && !statuses.includes('disqualified');
  return t(isDefault ? 'campaigns:segment.defaultStatuses' : 'campaigns:segment.statuses', {
    context: kind,
    statuses: statuses.map((status) => t(`leads:statuses.${status}`)).join(', '),
  });
}

/**
 * @param {Segment} segment
 * @param {string[]} [filterLabels] Replace the number of its further filters.
 */
export function describeSegment(segment, filterLabels) {
  const { entities, statuses, tags, conditions = [], ...filters } = normalizeSegment(segment);
  const filterCount =
    Object.keys(filters).length + new Set(conditions.map(({ field }) => field)).size;
  const tagLabels = tags.map((tag) => `“${tag}”`);

  return [
    describePeople(getAudienceKind({ entities }), statuses),
    tags.length > 0 &&
      t('campaigns:segment.tags', { count: tags.length, tags: tagLabels.join(', ') }),
    filterCount > 0 &&
      (filterLabels?.join(' · ') ?? t('campaigns:segment.filterCount', { count: filterCount })),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns how many of the audience's messages exceed the sending limit of their first day. */
export function countWaitingRecipients({ recipientCount, sendingLimit }, scheduledAt) {
  if (!sendingLimit) {
    return 0;
  }
  const getUtcDate = (time) => new Date(time).toISOString().split('T')[0];
  const isToday = !scheduledAt || getUtcDate(scheduledAt) === getUtcDate(Date.now());
  return Math.max(
    0,
    recipientCount - (isToday ? sendingLimit.remainingCount : sendingLimit.dailyLimit),
  );
}
