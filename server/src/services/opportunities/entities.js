import { Opportunity } from '../../models/Opportunity.js';
import { Stage } from '../../models/Stage.js';
import { StageChange } from '../../models/StageChange.js';
import { convertLead } from './leadConversion.js';
import {
  addProbabilities,
  createOpportunity,
  deleteOpportunity,
  updateOpportunity,
} from './opportunities.js';

export const stageEntity = {
  name: 'stages',
  schemaName: 'Stage',
  model: Stage,
  permissions: { read: 'workspace.read' },
  buildListQuery: () => ({ where: {}, sort: { field: 'order', direction: 'ASC' } }),
};

export const opportunityEntity = {
  name: 'opportunities',
  schemaName: 'Opportunity',
  model: Opportunity,
  parentType: 'opportunity',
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
  addDerivedFields: addProbabilities,
  operations: { create: createOpportunity, update: updateOpportunity, delete: deleteOpportunity },
};

export const stageChangeEntity = {
  name: 'stage-changes',
  schemaName: 'StageChange',
  model: StageChange,
  permissions: { read: 'opportunities.read', readAll: 'opportunities.readAll' },
  ownerField: 'parentOwnerId',
};

export const leadConversionEntity = {
  name: 'lead-conversions',
  schemaName: 'LeadConversion',
  result: { entityName: 'opportunities', idField: 'opportunityId' },
  permissions: { create: 'opportunities.edit' },
  operations: { create: convertLead },
};
