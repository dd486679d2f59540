import { literal, Op } from 'sequelize';
import { sequelize } from '../../../config/database.js';
import { Contact } from '../../../models/Contact.js';
import {
  buildMemberCondition,
  buildSearchConditionWithContact,
} from '../../core/records/listFilters.js';
import { NEWEST_FIRST } from '../../core/records/pagination.js';
import { findRecords } from '../../core/records/recordStore.js';
import { loadOpportunityFlags } from './opportunityFlags.js';
import { buildInvolvementCondition } from './participants.js';
import { listStages } from './stages.js';

const PROBABILITY_BY_CLOSED_STATUS = { won: 100, lost: 0 };

const SORT_BY_NAME = {
  newest: NEWEST_FIRST,
  closeDate: { field: 'closeDate', direction: 'ASC' },
  latestCloseDate: { field: 'closeDate', direction: 'DESC' },
  amount: { field: 'amount', direction: 'DESC' },
};

function buildPipelineCondition({ workspaceId }, pipelineId) {
  return literal(`stage_id IN (
    SELECT id FROM stages
    WHERE workspace_id = ${sequelize.escape(workspaceId)}
      AND pipeline_id = ${sequelize.escape(pipelineId)}
  )`);
}

export function buildOpportunityListQuery(filters, context) {
  const {
    q: searchText,
    sort = 'newest',
    ownerId,
    closeFrom,
    closeTo,
    lostReason,
    involvedContactId,
    leadId,
    pipelineId,
    ...fieldFilters
  } = filters;
  const conditions = [
    fieldFilters,
    buildMemberCondition('ownerId', ownerId),
    searchText && buildSearchConditionWithContact(context, searchText),
    involvedContactId && buildInvolvementCondition(involvedContactId),
    leadId && { [Op.or]: [{ leadId }, { otherLeadIds: { [Op.contains]: [leadId] } }] },
    pipelineId && buildPipelineCondition(context, pipelineId),
    closeFrom && { closeDate: { [Op.gte]: closeFrom } },
    closeTo && { closeDate: { [Op.lte]: closeTo } },
    lostReason && literal(`lower(lost_reason) = lower(${sequelize.escape(lostReason)})`),
  ];
  return { where: { [Op.and]: conditions.filter(Boolean) }, sort: SORT_BY_NAME[sort] };
}

export async function addOpportunityDetails(context, opportunities) {
  const stages = await listStages(context);
  const contacts = await findRecords(
    context,
    Contact,
    { id: opportunities.map((opportunity) => opportunity.contactId) },
    { attributes: ['id', 'name', 'company'] },
  );
  const flagsById = await loadOpportunityFlags(
    context,
    opportunities.map(({ id }) => id),
  );
  const stagesById = new Map(stages.map((stage) => [stage.id, stage]));
  const contactsById = new Map(contacts.map((contact) => [contact.id, contact]));

  return opportunities.map((opportunity) => ({
    ...opportunity,
    probability:
      PROBABILITY_BY_CLOSED_STATUS[opportunity.status] ??
      stagesById.get(opportunity.stageId)?.probability,
    pipelineId: stagesById.get(opportunity.stageId)?.pipelineId,
    ...flagsById.get(opportunity.id),
    contactName: contactsById.get(opportunity.contactId)?.name,
    contactCompany: contactsById.get(opportunity.contactId)?.company,
  }));
}
