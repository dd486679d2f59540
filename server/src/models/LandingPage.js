import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const LandingPage = defineSyncedModel('LandingPage', 'landing_pages', {
  title: DataTypes.TEXT,
  slug: DataTypes.TEXT,
  content: DataTypes.TEXT,
  shareDescription: DataTypes.TEXT,
  shareImageUrl: DataTypes.TEXT,
  fields: DataTypes.ARRAY(DataTypes.TEXT),
  thankYouText: DataTypes.TEXT,
  published: DataTypes.BOOLEAN,
  isFormEnabled: DataTypes.BOOLEAN,
  formerSlugs: DataTypes.ARRAY(DataTypes.TEXT),
  consentText: DataTypes.TEXT,
  privacyUrl: DataTypes.TEXT,
  confirmsConsent: DataTypes.BOOLEAN,
  views: DataTypes.INTEGER,
  submissions: DataTypes.INTEGER,
});
