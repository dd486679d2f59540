import { addDays } from 'date-fns/addDays';
import { createCustomField } from '../../src/services/core/customFields/customFields.js';
import { queryRows } from '../../src/services/core/records/transactions.js';
import { createSavedView } from '../../src/services/core/savedViews/savedViews.js';
import { getWorkspaceDate } from '../../src/services/core/workspaces/workspaceTime.js';

const SETUP_AGE_HOURS = 1800;

const CUSTOM_FIELDS_BY_ENTITY = {
  leads: [
    { name: 'Region', type: 'choice', options: ['Maine', 'Vermont', 'Boston', 'Cape Cod'] },
    { name: 'Locations', type: 'number' },
    { name: 'Sample requested', type: 'boolean' },
  ],
  contacts: [{ name: 'Best time to call', type: 'text' }],
  opportunities: [
    { name: 'Payment terms', type: 'choice', options: ['Net 30', 'Net 60', 'Prepaid'] },
    { name: 'Delivery date', type: 'date' },
  ],
  tickets: [{ name: 'Under warranty', type: 'boolean' }],
};

const CALL_TIMES = ['Before 10', 'After lunch', 'Not on Mondays', 'Any time'];

const SHARED_VIEWS = [
  {
    entity: 'leads',
    name: 'Qualified, not enterprise',
    filters: {
      status: ['qualified'],
      conditions: [{ field: 'tags', operator: 'not_equals', value: 'enterprise' }],
    },
  },
  { entity: 'opportunities', name: 'Biggest wins', filters: { status: ['won'], sort: 'amount' } },
  { entity: 'tickets', name: 'Complaints', filters: { type: 'complaint' } },
  { entity: 'companies', name: 'Needs an owner', filters: { ownerId: 'none' } },
];

const SAVED_VIEWS = [
  { name: 'Hot and new', filters: { status: ['new'], minScore: 70, sort: 'score' } },
  { name: 'Enterprise', filters: { tag: 'enterprise', sort: 'score' } },
];

function buildValue(workspace, { type, options }, index) {
  const valueByType = {
    text: CALL_TIMES[index % CALL_TIMES.length],
    number: 1 + ((index * 7) % 12),
    date: getWorkspaceDate(workspace, addDays(new Date(), 160 + (index % 30))),
    choice: options[index % options.length],
    boolean: index % 3 === 0,
  };
  return valueByType[type];
}

async function seedCustomFields(context, entity, definitions) {
  const customFields = [];
  for (const definition of definitions) {
    customFields.push(await createCustomField(context, { ...definition, entity }));
  }

  const records = await queryRows(
    context,
    `SELECT id FROM ${entity} WHERE workspace_id = $workspaceId ORDER BY created_at`,
  );
  const seededRecords = records.map(({ id }, index) => ({
    id,
    fields: Object.fromEntries(
      customFields.map((field) => [field.id, buildValue(context.workspace, field, index)]),
    ),
  }));
  await queryRows(
    context,
    `UPDATE ${entity} SET custom_fields = seeded.fields
     FROM jsonb_to_recordset($seededRecords) AS seeded (id uuid, fields jsonb)
     WHERE workspace_id = $workspaceId AND ${entity}.id = seeded.id`,
    { seededRecords: JSON.stringify(seededRecords) },
  );
}

export async function seedCustomization({ members, runAs }) {
  for (const [entity, definitions] of Object.entries(CUSTOM_FIELDS_BY_ENTITY)) {
    await runAs(members.maya, SETUP_AGE_HOURS, (context) =>
      seedCustomFields(context, entity, definitions),
    );
  }

  for (const savedView of SHARED_VIEWS) {
    await runAs(members.maya, SETUP_AGE_HOURS, (context) =>
      createSavedView(context, { ...savedView, shared: true }),
    );
  }
  for (const member of [members.maya, members.daniel, members.jonas]) {
    for (const savedView of SAVED_VIEWS) {
      await runAs(member, SETUP_AGE_HOURS, (context) => createSavedView(context, savedView));
    }
  }
}
