import { randomUUID } from 'node:crypto';

// Each action takes `{ phone, scenario, valueIndex }` and queues what a screen would. It does
// nothing when the phone does not offer it. Few values are used, so that they repeat.

const AMOUNTS = ['1000.00', '700.00'];
const CLOSE_DATES = ['2099-01-15', '2099-02-15'];
const COMPANIES = ['Northfield', 'Fjord Cycles'];
const TAGS = ['expo', 'renewal', 'priority'];

const pickValue = (values, valueIndex) => values[valueIndex % values.length];

/** Creates the records of one run. The rep owns them all. */
export async function createScenario({ adminPhone, repPhone }, { stageIds, successorIds }) {
  const { createRecord } = repPhone.edits;
  const [company] = COMPANIES;
  const stageValues = { name: randomUUID(), probability: 40 };

  return {
    successorIds,
    stageIds: [...stageIds, await adminPhone.edits.createRecord('stages', stageValues)],
    email: `${randomUUID()}@example.com`,
    survivorId: await createRecord('leads', { lastName: 'Raman', company }),
    duplicateId: await createRecord('leads', { lastName: 'Raman', company }),
    qualifiedLeadId: await createRecord('leads', { lastName: 'Lund', status: 'qualified' }),
    opportunityId: await createRecord('opportunities', {
      ...buildOpportunityValues(stageIds[0]),
      contactId: await createRecord('contacts', { name: 'Priya Raman' }),
    }),
    reopenCount: 0,
  };
}

function buildOpportunityValues(stageId) {
  return { title: 'Fit-out', amount: AMOUNTS[0], closeDate: CLOSE_DATES[0], stageId };
}

async function updateDisplayedRecord(phone, entity, id, getValues, options) {
  const record = phone.getRecord(entity, id);
  if (record) {
    await phone.edits.updateRecord(entity, record, getValues(record), options);
  }
}

/** Sets the field to another of `values`. Returns the function that undoes the edit. */
async function changeField({ phone, valueIndex }, { entity, id, field, values }) {
  const oldValue = phone.getRecord(entity, id)?.[field];
  const setValue = (value) => updateDisplayedRecord(phone, entity, id, () => ({ [field]: value }));

  const otherValues = values.filter((value) => value !== oldValue);
  await setValue(pickValue(otherValues, valueIndex));
  return () => setValue(oldValue);
}

function changeOpportunityField(step, field, values) {
  const id = step.scenario.opportunityId;
  return changeField(step, { entity: 'opportunities', id, field, values });
}

function changeCompany(step, id) {
  return changeField(step, { entity: 'leads', id, field: 'company', values: COMPANIES });
}

async function toggleWon(step) {
  const { phone, scenario } = step;
  const updateOpportunity = (values, options) =>
    updateDisplayedRecord(phone, 'opportunities', scenario.opportunityId, () => values, options);

  if (phone.getRecord('opportunities', scenario.opportunityId)?.status === 'open') {
    const [closeDate] = new Date().toISOString().split('T');
    await updateOpportunity({ status: 'won' }, { localValues: { closeDate } });
  } else {
    scenario.reopenCount += 1;
    await updateOpportunity({ status: 'open', closeDate: `${2100 + scenario.reopenCount}-01-15` });
  }
  return () => toggleWon(step);
}

async function addTag({ phone, scenario, valueIndex }) {
  await updateDisplayedRecord(phone, 'opportunities', scenario.opportunityId, ({ tags }) => ({
    tags: [...new Set([...tags, pickValue(TAGS, valueIndex)])],
  }));
}

async function disqualifyDuplicate({ phone, scenario }) {
  const values = { status: 'disqualified', disqualifyReason: 'Duplicate' };
  await updateDisplayedRecord(phone, 'leads', scenario.duplicateId, () => values);
}

/** Every phone uses the same email address, and the stage that can be deleted. */
async function addOpportunityWithContact({ phone, scenario: { email, stageIds } }) {
  const contactId = await phone.edits.createRecord('contacts', { name: 'Elin Lund', email });
  const values = { ...buildOpportunityValues(stageIds.at(-1)), contactId };
  await phone.edits.createRecord('opportunities', values);
}

/** Converts the lead, or edits the amount of the phone's unsent conversion. */
async function convertLead({ phone, scenario }) {
  const lead = phone.getRecord('leads', scenario.qualifiedLeadId);
  const item = phone.outbox.listItems().find(({ entity }) => entity === 'lead-conversions');
  const buildEffects = ({ opportunityId: id, amount, stageId }) => [
    { entity: 'leads', op: 'update', payload: { id: lead.id, status: 'converted' } },
    { entity: 'opportunities', op: 'create', payload: { id, amount, stageId } },
  ];

  if (item && !item.error) {
    const payload = { ...item.payload, amount: '5000.00' };
    await phone.edits.amendCommand(item, payload, { effects: buildEffects(payload) });
  } else if (lead.status === 'qualified') {
    const ids = { leadId: lead.id, contactId: randomUUID(), opportunityId: randomUUID() };
    const payload = { ...buildOpportunityValues(scenario.stageIds.at(-1)), ...ids };
    const effects = buildEffects(payload);
    await phone.edits.submitCommand('lead-conversions', payload, { effects, record: lead });
  }
}

async function mergeLeads({ phone, scenario: { survivorId, duplicateId } }) {
  const options = { effects: [], record: phone.getRecord('leads', survivorId) };
  await phone.edits.submitCommand('lead-merges', { survivorId, duplicateId }, options);
}

async function deleteStage({ phone, scenario: { stageIds } }) {
  const values = { destinationStageId: stageIds[1] };
  await phone.edits.deleteRecord('stages', { id: stageIds.at(-1) }, { values });
}

async function handOverOpportunity(step) {
  await changeOpportunityField(step, 'ownerId', step.scenario.successorIds);
}

export const ADMIN_ACTIONS = { mergeLeads, deleteStage, handOverOpportunity };

export const MEMBER_ACTIONS = {
  changeAmount: (step) => changeOpportunityField(step, 'amount', AMOUNTS),
  changeCloseDate: (step) => changeOpportunityField(step, 'closeDate', CLOSE_DATES),
  moveStage: (step) => changeOpportunityField(step, 'stageId', step.scenario.stageIds),
  editSurvivor: (step) => changeCompany(step, step.scenario.survivorId),
  editDuplicate: (step) => changeCompany(step, step.scenario.duplicateId),
  toggleWon,
  addTag,
  disqualifyDuplicate,
  addOpportunityWithContact,
  convertLead,
};
