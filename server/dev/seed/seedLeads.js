import { range } from 'es-toolkit';
import { insertActivity } from '../../src/services/core/timeline/activities.js';
import { createWebForm } from '../../src/services/sales/capture/captureSources.js';
import {
  CONSENT_FIELD_NAME,
  readConsent,
  recordConsent,
} from '../../src/services/sales/capture/formConsent.js';
import { captureLead } from '../../src/services/sales/capture/leadCapture.js';
import {
  buildNewLeadValues,
  insertLeads,
  scoreAndRouteLeads,
} from '../../src/services/sales/leads/leadCreation.js';
import { updateLead } from '../../src/services/sales/leads/leads.js';
import { createRoutingRule } from '../../src/services/sales/leads/routingRules.js';
import { createScoringRule } from '../../src/services/sales/leads/scoringRules.js';
import { DISQUALIFY_REASONS } from './demoHistory.js';
import { CONSENT_SETTINGS } from './demoMarketing.js';
import { buildDemoPerson } from './demoPeople.js';
import { buildPastContext } from './demoWorkspace.js';

const LEAD_COUNT = 96;
const RECENT_LEAD_COUNT = 48;
const HOURS_BETWEEN_RECENT_LEADS = 19;
const HOURS_BETWEEN_OLDER_LEADS = 100;
const RULE_AGE_HOURS = 400 * 24;
const MAX_NEW_LEAD_AGE_HOURS = 10 * 24;
const MAX_OPEN_LEAD_AGE_HOURS = 38 * 24;

// The campaign to large sites must reach only leads that existed when it was sent.
const MIN_LARGE_SITE_AGE_HOURS = 19 * 24;

const SCORING_RULES = [
  { field: 'source', operator: 'equals', value: 'web_form', points: 30 },
  { field: 'tags', operator: 'contains', value: 'enterprise', points: 35 },
  { field: 'company', operator: 'present', points: 20 },
  { field: 'tags', operator: 'contains', value: 'referral', points: 15 },
  { field: 'phone', operator: 'present', points: 5 },
  { field: 'tags', operator: 'contains', value: 'trial', points: -10 },
];

const SOURCES = ['web_form', 'email', 'landing_page', 'social', 'web_form', 'import', 'manual'];
const TAG_SETS = [
  ['enterprise', 'trial'],
  ['enterprise', 'newsletter'],
  ['referral', 'newsletter'],
  [],
  ['newsletter'],
  ['trial'],
  ['referral'],
  ['newsletter'],
  [],
];
const STATUSES = [
  'qualified',
  'contacted',
  'new',
  'qualified',
  'new',
  'qualified',
  'contacted',
  'qualified',
  'disqualified',
  'qualified',
  'new',
];
const JOB_TITLES = ['Operations manager', 'Head of purchasing', null, 'Founder', 'Facilities lead'];
const STREETS = ['Commercial Street', 'Congress Street', 'Forest Avenue'];
const CALLS = [
  { outcome: 'connected', body: 'Budget approved. Wants a quote by Friday.' },
  { outcome: 'connected', body: 'Opening a second site in spring. Asked for the catalog.' },
  { outcome: 'voicemail', body: 'Will try again on Thursday.' },
  { outcome: 'connected', body: 'Comparing us with their current supplier on delivery times.' },
];

export async function seedLeadRules({ members, runAs }) {
  const { maya, jonas, ines } = members;
  const routingRules = [
    {
      conditionField: 'tag',
      conditionValue: 'enterprise',
      mode: 'fixed',
      targetMemberIds: [maya.id],
    },
    {
      conditionField: 'minScore',
      conditionValue: '20',
      mode: 'round_robin',
      targetMemberIds: [jonas.id, ines.id],
    },
  ];

  await runAs(maya, RULE_AGE_HOURS, async (context) => {
    for (const rule of SCORING_RULES) {
      await createScoringRule(context, rule);
    }
    for (const rule of routingRules) {
      await createRoutingRule(context, rule);
    }
  });
}

function getLeadAgeInHours(index) {
  const recentCount = Math.min(index + 1, RECENT_LEAD_COUNT);
  const olderCount = index + 1 - recentCount;
  return recentCount * HOURS_BETWEEN_RECENT_LEADS + olderCount * HOURS_BETWEEN_OLDER_LEADS;
}

function listLeadTags(index) {
  const tags = TAG_SETS[index % TAG_SETS.length];
  const isLargeSite = index % 2 === 1 && getLeadAgeInHours(index) > MIN_LARGE_SITE_AGE_HOURS;
  return isLargeSite ? [...tags, 'large site'] : tags;
}

function buildLeadValues(index) {
  const person = buildDemoPerson(index);
  return buildNewLeadValues({
    ...person,
    phone: index % 4 === 3 ? null : person.phone,
    otherPhones: index % 10 === 2 ? [person.phone.replace('207', '617')] : [],
    jobTitle: JOB_TITLES[index % JOB_TITLES.length],
    address:
      index % 2 === 0
        ? `${index + 12} ${STREETS[index % STREETS.length]}\nPortland, ME 04101`
        : null,
    source: SOURCES[index % SOURCES.length],
    tags: listLeadTags(index),
  });
}

function getOwnedLeadStatus(index, ageInHours) {
  const status = STATUSES[index % STATUSES.length];
  return status === 'new' && ageInHours > MAX_NEW_LEAD_AGE_HOURS ? 'contacted' : status;
}

async function seedLead(context, { owner, ...draft }, index) {
  const ageInHours = getLeadAgeInHours(index);
  const creationContext = buildPastContext(context, null, ageInHours);
  const status = owner ? getOwnedLeadStatus(index, ageInHours) : 'new';
  const maxOpenAgeHours = owner ? MAX_OPEN_LEAD_AGE_HOURS : MAX_NEW_LEAD_AGE_HOURS;

  // seedSales converts the old qualified leads. The others are inserted without their edits.
  if (status !== 'qualified' && ageInHours > maxOpenAgeHours) {
    const disqualifyReason = DISQUALIFY_REASONS[index % DISQUALIFY_REASONS.length];
    const values = { ...draft.values, status: 'disqualified', disqualifyReason };
    await insertLeads(creationContext, [{ ...draft, values }]);
    return;
  }

  const [lead] = await insertLeads(creationContext, [draft]);
  if (status === 'new') {
    return;
  }

  const callContext = buildPastContext(context, owner, ageInHours - 6);
  const call = { ...CALLS[index % CALLS.length], kind: 'call' };
  await insertActivity(callContext, { type: 'lead', record: lead }, call);
  const contactedLead = await updateLead(callContext, lead, { status: 'contacted' });
  if (status === 'contacted') {
    return;
  }

  const disqualifyReason = status === 'disqualified' ? 'No budget this year' : null;
  await updateLead(buildPastContext(context, owner, ageInHours - 12), contactedLead, {
    status,
    disqualifyReason,
  });
}

async function seedWebForms({ members, runAs }) {
  const [form] = await runAs(members.maya, RULE_AGE_HOURS, async (context) => [
    await createWebForm(context, { name: 'Website contact form', ...CONSENT_SETTINGS }),
    await createWebForm(context, { name: 'Trade show sign-up', enabled: false }),
  ]);

  await runAs(null, 2, async (context) => {
    const capture = await captureLead(context, form, [
      { name: 'Name', value: 'Beatrice Holm' },
      { name: 'Email', value: 'beatrice@pinecrestinn.example' },
      { name: 'Company', value: 'Pinecrest Inn' },
      { name: 'Message', value: 'We need linen for 40 rooms before the summer season.' },
    ]);
    const fields = [{ name: CONSENT_FIELD_NAME, value: 'yes' }];
    await recordConsent(context, capture, readConsent(context, { form, source: form, fields }));
  });
}

export async function seedLeads(demo) {
  const personIndexes = range(LEAD_COUNT).toReversed();

  await demo.runAs(null, 0, async (context) => {
    const drafts = personIndexes.map((index) => ({ values: buildLeadValues(index) }));
    for (const [index, draft] of (await scoreAndRouteLeads(context, drafts)).entries()) {
      await seedLead(
        context,
        { ...draft, owner: demo.findMember(draft.assignment?.owner.id) },
        personIndexes[index],
      );
    }
  });
  await seedWebForms(demo);
}
