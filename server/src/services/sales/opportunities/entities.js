import { Opportunity } from '../../../models/Opportunity.js';
import { Pipeline } from '../../../models/Pipeline.js';
import { Stage } from '../../../models/Stage.js';
import { StageChange } from '../../../models/StageChange.js';
import { SETTINGS_PERMISSIONS } from '../../core/access/permissions.js';
import { convertLead } from './leadConversion.js';
import {
  createOpportunity,
  deleteOpportunity,
  getImpliedOpportunityValues,
  updateOpportunity,
} from './opportunities.js';
import { addOpportunityDetails, buildOpportunityListQuery } from './opportunityList.js';
import { buildAssignmentEvent } from './opportunityEvents.js';
import { buildOpportunityParentIdsSql } from './opportunityTimeline.js';
import { PARTICIPANT_REFERENCE } from './participants.js';
import { createPipeline, updatePipeline } from './pipelines.js';
import { deletePipeline, deleteStage } from './stageDeletion.js';
import { createStage, updateStage } from './stages.js';
import { OPPORTUNITY_EXPORT_COLUMNS } from './exportColumns.js';

export const pipelineEntity = {
  name: 'pipelines',
  schemaName: 'SalesPipeline',
  model: Pipeline,
  untrackedFields: ['isDeleting'],
  parentType: 'pipeline',
  getTitle: (pipeline) => pipeline.name,
  payloadReferences: [{ field: 'destinationStageId', entity: 'stages' }],
  permissions: { ...SETTINGS_PERMISSIONS, read: 'workspace.read' },
  buildListQuery: () => ({ where: {}, sort: { field: 'order', direction: 'ASC' } }),
  operations: { create: createPipeline, update: updatePipeline, delete: deletePipeline },
};

export const stageEntity = {
  name: 'stages',
  schemaName: 'Stage',
  model: Stage,
  untrackedFields: ['replacementStageId'],
  parentType: 'stage',
  getTitle: (stage) => stage.name,
  references: [
    { field: 'pipelineId', entity: 'pipelines', onDelete: 'restrict' },
    { field: 'replacementStageId', entity: 'stages', onDelete: 'keep' },
  ],
  payloadReferences: [{ field: 'destinationStageId', entity: 'stages' }],
  permissions: { ...SETTINGS_PERMISSIONS, read: 'workspace.read' },
  buildListQuery: (filters) => ({ where: filters, sort: { field: 'order', direction: 'ASC' } }),
  operations: { create: createStage, update: updateStage, delete: deleteStage },
};

export const opportunityEntity = {
  name: 'opportunities',
  schemaName: 'Opportunity',
  model: Opportunity,
  untrackedFields: ['externalIds', 'importId', 'plannedCloseDate', 'slippedFromDate', 'slippedAt'],
  parentType: 'opportunity',
  nouns: { one: 'deal', other: 'deals' },
  getTitle: (opportunity) => opportunity.title,
  references: [
    { field: 'companyId', entity: 'companies', onDelete: 'setNull' },
    { field: 'contactId', entity: 'contacts', onDelete: 'restrict' },
    PARTICIPANT_REFERENCE,
    { field: 'leadId', entity: 'leads', onDelete: 'setNull', inheritsHistory: true },
    { field: 'otherLeadIds', entity: 'leads', onDelete: 'keep', inheritsHistory: true },
    { field: 'stageId', entity: 'stages', onDelete: 'restrict' },
    { field: 'ownerId', entity: 'members', onDelete: 'restrict' },
  ],
  decimalFields: ['amount'],
  setFields: ['tags'],
  keyByObjectSetField: { participants: 'contactId' },
  optionalTextFields: ['lostReason'],
  getImpliedValues: getImpliedOpportunityValues,
  permissions: {
    read: 'opportunities.read',
    readAll: 'opportunities.readAll',
    create: 'opportunities.edit',
    update: 'opportunities.edit',
    updateByField: { ownerId: 'opportunities.assign' },
    delete: 'opportunities.delete',
  },
  ownerField: 'ownerId',
  openCondition: { status: 'open' },
  buildAssignmentEvent,
  buildListQuery: buildOpportunityListQuery,
  addDerivedFields: addOpportunityDetails,
  isSearchable: true,
  exportColumns: OPPORTUNITY_EXPORT_COLUMNS,
  timeline: {
    filterName: 'opportunityId',
    entities: ['opportunities'],
    buildParentIdsSql: buildOpportunityParentIdsSql,
  },
  trash: { permission: 'trash.readSales' },
  operations: { create: createOpportunity, update: updateOpportunity, delete: deleteOpportunity },
};

export const stageChangeEntity = {
  name: 'stage-changes',
  schemaName: 'StageChange',
  model: StageChange,
  isDerived: true,
  references: [
    { field: 'opportunityId', entity: 'opportunities', onDelete: 'cascade' },
    { field: 'fromStageId', entity: 'stages', onDelete: 'keep' },
    { field: 'toStageId', entity: 'stages', onDelete: 'keep' },
    { field: 'parentOwnerId', entity: 'members', onDelete: 'keep' },
    { field: 'byMemberId', entity: 'members', onDelete: 'restrict' },
  ],
  permissions: { read: 'opportunities.read', readAll: 'opportunities.readAll' },
  ownerField: 'parentOwnerId',
};

export const leadConversionEntity = {
  name: 'lead-conversions',
  schemaName: 'LeadConversion',
  result: { entityName: 'opportunities', idField: 'opportunityId' },
  newIdFields: ['contactId', 'opportunityId'],
  payloadReferences: [
    { field: 'leadId', entity: 'leads' },
    { field: 'contactId', entity: 'contacts' },
    { field: 'opportunityId', entity: 'opportunities' },
    { field: 'stageId', entity: 'stages' },
  ],
  permissions: { create: 'opportunities.edit' },
  operations: { create: convertLead },
};
