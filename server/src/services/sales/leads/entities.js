import { Lead } from '../../../models/Lead.js';
import { RoutingRule } from '../../../models/RoutingRule.js';
import { ScoringRule } from '../../../models/ScoringRule.js';
import { SETTINGS_PERMISSIONS } from '../../core/access/permissions.js';
import { defineMergeCommand } from '../../core/merges/mergeCommand.js';
import { getLeadName } from '../../core/people/personNames.js';
import { ERASED_PERSON_NAME, ERASED_PERSON_VALUES } from '../../core/records/erasedRecords.js';
import { findRecordByEmail } from '../../core/records/recordStore.js';
import { buildAssignmentEvent } from './leadAssignment.js';
import { buildLeadListQuery, countLeads } from './leadList.js';
import { mergeLeads } from './leadMerge.js';
import { createLead, deleteLead, updateLead } from './leads.js';
import { getImpliedLeadValues, OPEN_LEAD_STATUSES } from './leadStatus.js';
import { createRoutingRule, deleteRoutingRule, updateRoutingRule } from './routingRules.js';
import { calculateScore, loadScoringRules } from './scoring.js';
import { createScoringRule, deleteScoringRule, updateScoringRule } from './scoringRules.js';
import { LEAD_EXPORT_COLUMNS } from './exportColumns.js';

export const leadEntity = {
  name: 'leads',
  schemaName: 'Lead',
  model: Lead,
  untrackedFields: ['score', 'scoreBreakdown'],
  parentType: 'lead',
  nouns: { one: 'lead', other: 'leads' },
  getTitle: getLeadName,
  references: [
    { field: 'companyId', entity: 'companies', onDelete: 'setNull' },
    { field: 'nonDuplicateIds', entity: 'leads', onDelete: 'keep' },
    { field: 'ownerId', entity: 'members', onDelete: 'restrict' },
  ],
  setFields: ['tags', 'otherEmails', 'otherPhones', 'nonDuplicateIds'],
  optionalTextFields: ['email', 'phone', 'company', 'jobTitle', 'address', 'disqualifyReason'],
  permissions: {
    read: 'leads.read',
    readAll: 'leads.readAll',
    create: 'leads.create',
    update: 'leads.edit',
    updateByField: { tags: 'leads.tag', nonDuplicateIds: 'records.merge', ownerId: 'leads.assign' },
    delete: 'leads.delete',
  },
  ownerField: 'ownerId',
  openCondition: { status: OPEN_LEAD_STATUSES },
  lifecycleFields: ['status', 'disqualifyReason'],
  getImpliedValues: (_context, _lead, changes) => getImpliedLeadValues(changes),
  buildAssignmentEvent,
  buildListQuery: buildLeadListQuery,
  countRecords: countLeads,
  isSearchable: true,
  exportColumns: LEAD_EXPORT_COLUMNS,
  erasedValues: { ...ERASED_PERSON_VALUES, firstName: '', lastName: ERASED_PERSON_NAME },
  trash: {
    permission: 'trash.readSales',
    uniqueFields: ['email', 'otherEmails'],
    findDuplicate: (context, email) => findRecordByEmail(context, Lead, email),
    mergeCommand: 'lead-merges',
    getDerivedValues: async (context, lead) =>
      calculateScore(lead, await loadScoringRules(context)),
  },
  operations: { create: createLead, update: updateLead, delete: deleteLead },
};

export const scoringRuleEntity = {
  name: 'scoring-rules',
  schemaName: 'ScoringRule',
  model: ScoringRule,
  parentType: 'scoring_rule',
  dependent: {
    customFieldClauses: [{ fieldKey: 'field', optionKey: 'value' }],
    lossHandlers: { 'custom-fields': deleteScoringRule },
  },
  permissions: SETTINGS_PERMISSIONS,
  operations: { create: createScoringRule, update: updateScoringRule, delete: deleteScoringRule },
};

export const routingRuleEntity = {
  name: 'routing-rules',
  schemaName: 'RoutingRule',
  model: RoutingRule,
  parentType: 'routing_rule',
  references: [{ field: 'targetMemberIds', entity: 'members', onDelete: 'keep' }],
  dependent: {
    customFieldClauses: [{ fieldKey: 'conditionField', optionKey: 'conditionValue' }],
    lossHandlers: { 'custom-fields': deleteRoutingRule },
  },
  permissions: SETTINGS_PERMISSIONS,
  buildListQuery: () => ({ where: {}, sort: { field: 'order', direction: 'ASC' } }),
  operations: { create: createRoutingRule, update: updateRoutingRule, delete: deleteRoutingRule },
};

export const leadMergeEntity = defineMergeCommand({
  name: 'lead-merges',
  schemaName: 'LeadMerge',
  entityName: 'leads',
  permission: 'records.merge',
  mergeRecords: mergeLeads,
});
