import { Lead } from '../../src/models/Lead.js';
import { createActivity } from '../../src/services/core/timeline/activities.js';
import { createWebForm } from '../../src/services/sales/capture/captureSources.js';
import { captureLead } from '../../src/services/sales/capture/leadCapture.js';
import { createLead, updateLead } from '../../src/services/sales/leads/leads.js';
import { createRoutingRule } from '../../src/services/sales/leads/routingRules.js';
import { createScoringRule } from '../../src/services/sales/leads/scoringRules.js';
import { getRecord } from '../../src/services/core/records/recordStore.js';
import { buildDemoPerson } from './demoPeople.js';

const LEAD_COUNT = 96;
const HOURS_BETWEEN_LEADS = 19;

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
const CALL_NOTES = [
  'Budget approved. Wants a quote by Friday.',
  'Opening a second site in spring. Asked for the catalog.',
  'Left a voicemail and will try again on Thursday.',
  'Comparing us with their current supplier on delivery times.',
];

async function seedRules({ members, runAs }) {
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

  await runAs(maya, LEAD_COUNT * HOURS_BETWEEN_LEADS, async (context) => {
    for (const rule of SCORING_RULES) {
      await createScoringRule(context, rule);
    }
    for (const rule of routingRules) {
      await createRoutingRule(context, rule);
    }
  });
}

async function seedLead({ findMember, runAs }, index) {
  const ageInHours = (index + 1) * HOURS_BETWEEN_LEADS;
  const person = buildDemoPerson(index);
  const { id, ownerId } = await runAs(null, ageInHours, (context) =>
    createLead(context, {
      ...person,
      phone: index % 4 === 3 ? null : person.phone,
      otherPhones: index % 4 === 0 ? [person.phone.replace('207', '617')] : [],
      jobTitle: JOB_TITLES[index % JOB_TITLES.length],
      address:
        index % 2 === 0
          ? `${index + 12} ${STREETS[index % STREETS.length]}\nPortland, ME 04101`
          : null,
      source: SOURCES[index % SOURCES.length],
      tags: TAG_SETS[index % TAG_SETS.length],
    }),
  );

  const status = STATUSES[index % STATUSES.length];
  if (!ownerId || status === 'new') {
    return;
  }

  const owner = findMember(ownerId);
  const body = CALL_NOTES[index % CALL_NOTES.length];
  await runAs(owner, ageInHours - 6, (context) =>
    createActivity(context, { parentType: 'lead', parentId: id, kind: 'call', body }),
  );

  const disqualifyReason = status === 'disqualified' ? 'No budget this year' : null;
  await runAs(owner, ageInHours - 12, async (context) =>
    updateLead(context, await getRecord(context, Lead, id), { status, disqualifyReason }),
  );
}

async function seedWebForms({ members, runAs }) {
  const [contactForm] = await runAs(members.maya, 900, async (context) => [
    await createWebForm(context, { name: 'Website contact form' }),
    await createWebForm(context, { name: 'Trade show sign-up', enabled: false }),
  ]);

  await runAs(null, 2, (context) =>
    captureLead(context, contactForm, [
      { name: 'Name', value: 'Beatrice Holm' },
      { name: 'Email', value: 'beatrice@pinecrestinn.example' },
      { name: 'Company', value: 'Pinecrest Inn' },
      { name: 'Message', value: 'We need linen for 40 rooms before the summer season.' },
    ]),
  );
}

export async function seedLeads(demo) {
  await seedRules(demo);
  for (let index = LEAD_COUNT - 1; index >= 0; index -= 1) {
    await seedLead(demo, index);
  }
  await seedWebForms(demo);
}
