import { campaignEntity } from '../services/campaigns/entities.js';
import { landingPageEntity } from '../services/landingPages/entities.js';
import { suppressionEntity } from '../services/suppressions/entities.js';

export const marketingFeature = {
  entities: [campaignEntity, landingPageEntity, suppressionEntity],
};
