import { integrationEntity } from '../services/integrations/entities.js';
import { socialConnectionEntity, socialPostEntity } from '../services/social/entities.js';

export const integrationsFeature = {
  entities: [integrationEntity, socialConnectionEntity, socialPostEntity],
};
