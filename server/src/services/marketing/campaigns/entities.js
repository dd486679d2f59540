import { Campaign } from '../../../models/Campaign.js';
import { MARKETING_PERMISSIONS } from '../../core/access/permissions.js';
import { createCampaign, deleteCampaign, updateCampaign } from './campaignDrafts.js';
import { addCampaignResults } from './campaignStats.js';

export const campaignEntity = {
  name: 'campaigns',
  schemaName: 'Campaign',
  model: Campaign,
  parentType: 'campaign',
  permissions: MARKETING_PERMISSIONS,
  addDerivedFields: addCampaignResults,
  operations: { create: createCampaign, update: updateCampaign, delete: deleteCampaign },
};
