import { AudienceBatch } from '../../../models/AudienceBatch.js';
import { Campaign } from '../../../models/Campaign.js';
import { CampaignPause } from '../../../models/CampaignPause.js';
import { CampaignRecipient } from '../../../models/CampaignRecipient.js';
import { MARKETING_PERMISSIONS } from '../../core/access/permissions.js';
import { createCampaign, deleteCampaign, updateCampaign } from './campaignDrafts.js';
import { unscheduleOutdatedCampaign } from './campaignLifecycle.js';
import { addCampaignResults } from './campaignStats.js';
import { CAMPAIGN_EXPORT_COLUMNS } from './exportColumns.js';

export const campaignEntity = {
  name: 'campaigns',
  schemaName: 'Campaign',
  model: Campaign,
  untrackedFields: [
    'recipientCount',
    'skippedCount',
    'failedCount',
    'waitingCount',
    'resumesAt',
    'throttledRate',
    'nextAttemptAt',
  ],
  parentType: 'campaign',
  getTitle: (campaign) => campaign.name,
  references: [
    { field: 'sentByMemberId', entity: 'members', onDelete: 'restrict' },
    { field: 'segment', key: 'ownerId', entity: 'members', onDelete: 'keep' },
    { field: 'segment', key: 'companyId', entity: 'companies', onDelete: 'keep' },
    { field: 'segment', key: 'sourceRef', entity: 'capture-sources', onDelete: 'keep' },
    { field: 'segment', key: 'clickedCampaignId', entity: 'campaigns', onDelete: 'keep' },
    { field: 'segment', key: 'unclickedCampaignId', entity: 'campaigns', onDelete: 'keep' },
  ],
  dependent: {
    condition: { state: ['draft', 'scheduled'] },
    customFieldClauses: [{ path: 'segment.conditions' }],
    linkFields: ['body'],
    handleOptionLoss: unscheduleOutdatedCampaign,
    lossHandlers: {
      campaigns: unscheduleOutdatedCampaign,
      'custom-fields': unscheduleOutdatedCampaign,
    },
  },
  internalTables: [
    {
      model: AudienceBatch,
      references: [{ field: 'campaignId', entity: 'campaigns', onDelete: 'cascade' }],
    },
    {
      model: CampaignRecipient,
      references: [
        // RECIPIENT_DELETION_TASK deletes them after the campaign.
        { field: 'campaignId', entity: 'campaigns', onDelete: 'keep' },
        { field: 'leadId', entity: 'leads', onDelete: 'setNull' },
        { field: 'contactId', entity: 'contacts', onDelete: 'setNull' },
      ],
    },
  ],
  permissions: MARKETING_PERMISSIONS,
  addDerivedFields: addCampaignResults,
  exportColumns: CAMPAIGN_EXPORT_COLUMNS,
  operations: { create: createCampaign, update: updateCampaign, delete: deleteCampaign },
};

export const campaignPauseEntity = {
  name: 'campaign-pauses',
  schemaName: 'CampaignPause',
  model: CampaignPause,
  parentType: 'campaign_pause',
  permissions: { read: 'marketing.read' },
};
