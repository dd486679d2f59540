import { activitiesFeature } from '../features/activities';
import { appLockFeature } from '../features/appLock';
import { auditFeature } from '../features/audit';
import { authFeature } from '../features/auth';
import { brandFeature } from '../features/brand';
import { campaignsFeature } from '../features/campaigns';
import { captureFeature } from '../features/capture';
import { companiesFeature } from '../features/companies';
import { contactsFeature } from '../features/contacts';
import { customFieldsFeature } from '../features/customFields';
import { dashboardFeature } from '../features/dashboard';
import { dataTransferFeature } from '../features/dataTransfer';
import { developersFeature } from '../features/developers';
import { emailDomainFeature } from '../features/emailDomain';
import { filesFeature } from '../features/files';
import { forecastFeature } from '../features/forecast';
import { imagesFeature } from '../features/images';
import { inboxesFeature } from '../features/inboxes';
import { integrationsFeature } from '../features/integrations';
import { landingPagesFeature } from '../features/landingPages';
import { leadRulesFeature } from '../features/leadRules';
import { leadsFeature } from '../features/leads';
import { listsFeature } from '../features/lists';
import { meetingsFeature } from '../features/meetings';
import { membersFeature } from '../features/members';
import { mergeFeature } from '../features/merge';
import { messagesFeature } from '../features/messages';
import { moreFeature } from '../features/more';
import { notificationsFeature } from '../features/notifications';
import { opportunitiesFeature } from '../features/opportunities';
import { pendingChangesFeature } from '../features/pendingChanges';
import { planFeature } from '../features/plan';
import { privacyFeature } from '../features/privacy';
import { productsFeature } from '../features/products';
import { profileFeature } from '../features/profile';
import { quotesFeature } from '../features/quotes';
import { reportsFeature } from '../features/reports';
import { reviewFeature } from '../features/review';
import { searchFeature } from '../features/search';
import { securityFeature } from '../features/security';
import { sequencesFeature } from '../features/sequences';
import { settingsFeature } from '../features/settings';
import { socialFeature } from '../features/social';
import { stagesFeature } from '../features/stages';
import { targetsFeature } from '../features/targets';
import { tasksFeature } from '../features/tasks';
import { templatesFeature } from '../features/templates';
import { ticketsFeature } from '../features/tickets';
import { todayFeature } from '../features/today';
import { trashFeature } from '../features/trash';
import { workflowsFeature } from '../features/workflows';
import { workspacesFeature } from '../features/workspaces';

/** Menu items and dashboard tabs appear in this order. */
export const FEATURES = [
  authFeature,
  workspacesFeature,
  brandFeature,
  dashboardFeature,
  todayFeature,
  leadsFeature,
  opportunitiesFeature,
  contactsFeature,
  companiesFeature,
  tasksFeature,
  filesFeature,
  forecastFeature,
  reviewFeature,
  targetsFeature,
  productsFeature,
  quotesFeature,
  sequencesFeature,
  activitiesFeature,
  searchFeature,
  ticketsFeature,
  messagesFeature,
  campaignsFeature,
  landingPagesFeature,
  socialFeature,
  imagesFeature,
  reportsFeature,
  captureFeature,
  dataTransferFeature,
  membersFeature,
  securityFeature,
  appLockFeature,
  inboxesFeature,
  stagesFeature,
  leadRulesFeature,
  workflowsFeature,
  templatesFeature,
  integrationsFeature,
  customFieldsFeature,
  mergeFeature,
  listsFeature,
  trashFeature,
  auditFeature,
  privacyFeature,
  settingsFeature,
  emailDomainFeature,
  profileFeature,
  planFeature,
  developersFeature,
  notificationsFeature,
  meetingsFeature,
  pendingChangesFeature,
  moreFeature,
];
