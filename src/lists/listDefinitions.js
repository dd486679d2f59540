import { compareNewestFirst } from '../utils/comparators';
import { activityList, notificationList } from './activityLists';
import { companyList } from './companyLists';
import { contactList } from './contactLists';
import { captureSourceList, leadList, routingRuleList, scoringRuleList } from './leadLists';
import { campaignList, landingPageList, socialPostList, suppressionList } from './marketingLists';
import {
  opportunityList,
  pipelineList,
  stageChangeList,
  stageList,
  targetList,
} from './opportunityLists';
import { productList, quoteList } from './quoteLists';
import { enrollmentList, sequenceList } from './sequenceLists';
import {
  customFieldList,
  integrationList,
  invitationList,
  memberList,
  savedViewList,
  templateList,
  workflowList,
  workflowRunList,
} from './settingsLists';
import { heldMailList, surveyList, ticketList, ticketMessageList } from './ticketLists';

/**
 * @typedef {object} ListContext
 * @property {string} timeZone The workspace's time zone.
 * @property {number} currentTime Epoch milliseconds. It advances only with `readsCurrentTime`.
 * @property {Record<string, object[]>} recordsByEntity The records of `relatedEntitiesByFilter`.
 *
 * @typedef {(value: unknown, context: ListContext) => (record: object) => boolean} ListFilter
 * @typedef {(first: object, second: object) => number} Comparator
 *
 * @typedef {object} ListDefinition How the phone selects and orders an entity's records.
 * @property {Record<string, ListFilter>} [filters] One for each parameter of `GET /{entity}`.
 * @property {Record<string, ListFilter>} [localFilters] Filters that the API lacks.
 * @property {Record<string, string[]>} [relatedEntitiesByFilter] Other entities that a filter reads.
 * @property {boolean} [readsCurrentTime]
 * @property {Record<string, Comparator>} [sorts] One for each value of the API's `sort`.
 * @property {Record<string, Comparator>} [localSorts] Orders that the API lacks. One that shares its
 *   comparator with an entry of `sorts` is requested as that entry.
 * @property {(query: object) => Comparator} [getDefaultComparator] The API's order without `sort`.
 *   By default the newest record is first.
 */

/** @type {Record<string, ListDefinition>} */
const DEFINITIONS_BY_ENTITY = {
  activities: activityList,
  campaigns: campaignList,
  'capture-sources': captureSourceList,
  companies: companyList,
  contacts: contactList,
  'custom-fields': customFieldList,
  'held-mails': heldMailList,
  integrations: integrationList,
  invitations: invitationList,
  'landing-pages': landingPageList,
  leads: leadList,
  members: memberList,
  notifications: notificationList,
  opportunities: opportunityList,
  pipelines: pipelineList,
  products: productList,
  quotes: quoteList,
  'routing-rules': routingRuleList,
  'saved-views': savedViewList,
  'scoring-rules': scoringRuleList,
  'sequence-enrollments': enrollmentList,
  sequences: sequenceList,
  'social-posts': socialPostList,
  'stage-changes': stageChangeList,
  stages: stageList,
  suppressions: suppressionList,
  surveys: surveyList,
  targets: targetList,
  templates: templateList,
  'ticket-messages': ticketMessageList,
  tickets: ticketList,
  'workflow-runs': workflowRunList,
  workflows: workflowList,
};

const DEFAULT_DEFINITION = {
  filters: {},
  localFilters: {},
  relatedEntitiesByFilter: {},
  readsCurrentTime: false,
  sorts: {},
  localSorts: {},
  getDefaultComparator: () => compareNewestFirst,
};

/** @returns {Required<ListDefinition>} An entity without filters or sorts needs no definition. */
export function getListDefinition(entity) {
  return { ...DEFAULT_DEFINITION, ...DEFINITIONS_BY_ENTITY[entity] };
}
