// Import as `import * as ROUTES`, so that ESLint's import/namespace rejects an undefined name.

export const TABS = 'Tabs';

// activities
export const ACTIVITY_FORM = 'ActivityForm';

// audit
export const AUDIT_LOG = 'AuditLog';

// auth
export const FORGOT_PASSWORD = 'ForgotPassword';
export const REGISTER = 'Register';
export const RESET_PASSWORD = 'ResetPassword';
export const SECOND_STEP = 'SecondStep';
export const SIGN_IN = 'SignIn';
export const VERIFY_EMAIL = 'VerifyEmail';

// brand
export const BRAND = 'Brand';
export const IMAGES = 'Images';

// campaigns
export const CAMPAIGN_DETAIL = 'CampaignDetail';
export const CAMPAIGN_FORM = 'CampaignForm';
export const CAMPAIGN_PREVIEW = 'CampaignPreview';
export const CAMPAIGN_RECIPIENTS = 'CampaignRecipients';
export const CAMPAIGNS = 'Campaigns';
export const SUPPRESSIONS = 'Suppressions';

// capture
export const CAPTURE_SOURCE_DETAIL = 'CaptureSourceDetail';
export const CONSENT_FORM = 'ConsentForm';
export const CAPTURE_SOURCES = 'CaptureSources';

// companies
export const COMPANIES = 'Companies';
export const COMPANY_DETAIL = 'CompanyDetail';
export const COMPANY_FORM = 'CompanyForm';

// contacts
export const CONTACT_DETAIL = 'ContactDetail';
export const CONTACT_FORM = 'ContactForm';
export const CONTACTS = 'Contacts';

// customFields
export const CUSTOM_FIELD_FORM = 'CustomFieldForm';
export const CUSTOM_FIELDS = 'CustomFields';

// dashboard
export const DASHBOARD = 'Dashboard';

// dataTransfer
export const IMPORT = 'Import';
export const IMPORT_DETAIL = 'ImportDetail';
export const IMPORT_MAPPING = 'ImportMapping';

// emailDomain
export const EMAIL_DOMAIN = 'EmailDomain';
export const EMAIL_DOMAIN_FORM = 'EmailDomainForm';

// files
export const PHOTO_VIEWER = 'PhotoViewer';

// forecast
export const FORECAST = 'Forecast';

// integrations
export const CONNECT_INTEGRATION = 'ConnectIntegration';
export const INTEGRATION_DETAIL = 'IntegrationDetail';
export const INTEGRATIONS = 'Integrations';
export const SKIPPED_RECORDS = 'SkippedRecords';
export const WRITE_BACK_PREVIEW = 'WriteBackPreview';
export const STAGE_MAPPING = 'StageMapping';

// landingPages
export const LANDING_PAGE_DETAIL = 'LandingPageDetail';
export const LANDING_PAGE_FORM = 'LandingPageForm';
export const LANDING_PAGE_PREVIEW = 'LandingPagePreview';
export const LANDING_PAGES = 'LandingPages';

// leadRules
export const ROUTING_RULE_FORM = 'RoutingRuleForm';
export const ROUTING_RULES = 'RoutingRules';
export const SCORING_RULE_FORM = 'ScoringRuleForm';
export const SCORING_RULES = 'ScoringRules';

// leads
export const CONVERT_LEAD = 'ConvertLead';
export const LEAD_DETAIL = 'LeadDetail';
export const LEAD_FORM = 'LeadForm';
export const LEADS = 'Leads';

// lists
export const BULK_JOBS = 'BulkJobs';

// meetings
export const CALENDAR_FEED = 'CalendarFeed';
export const MEETING_DETAIL = 'MeetingDetail';
export const MEETING_FORM = 'MeetingForm';

// members
export const INVITE_MEMBER = 'InviteMember';
export const MEMBERS = 'Members';
export const REASSIGN_RECORDS = 'ReassignRecords';

// merge
export const DUPLICATES = 'Duplicates';
export const MERGE_RECORDS = 'MergeRecords';
export const MERGE_VALUES = 'MergeValues';

// messages
export const COMPOSE_EMAIL = 'ComposeEmail';
export const MAIL_SETTINGS = 'MailSettings';
export const SIGNATURE_FORM = 'SignatureForm';
export const FORWARDING = 'Forwarding';
export const HELD_MAILS = 'HeldMails';

// more
export const MORE = 'More';

// notifications
export const NOTIFICATION_SETTINGS = 'NotificationSettings';
export const NOTIFICATIONS = 'Notifications';

// opportunities
export const OPPORTUNITIES = 'Opportunities';
export const OPPORTUNITY_DETAIL = 'OpportunityDetail';
export const OPPORTUNITY_FORM = 'OpportunityForm';
export const PIPELINE = 'Pipeline';

// pendingChanges
export const PENDING_CHANGES = 'PendingChanges';

// developers
export const API_KEYS = 'ApiKeys';
export const API_KEY_FORM = 'ApiKeyForm';
export const WEBHOOKS = 'Webhooks';
export const WEBHOOK_DETAIL = 'WebhookDetail';
export const WEBHOOK_FORM = 'WebhookForm';

// plan
export const PLAN = 'Plan';

// privacy
export const PERSONAL_DATA = 'PersonalData';
export const PRIVACY_REQUESTS = 'PrivacyRequests';

// products
export const PRODUCT_FORM = 'ProductForm';
export const PRODUCTS = 'Products';

// profile
export const CHANGE_EMAIL = 'ChangeEmail';
export const CHANGE_NAME = 'ChangeName';
export const CHANGE_PASSWORD = 'ChangePassword';
export const CONFIRM_EMAIL_CHANGE = 'ConfirmEmailChange';
export const DELETE_ACCOUNT = 'DeleteAccount';
export const PROFILE = 'Profile';

// quotes
export const QUOTE_DETAIL = 'QuoteDetail';
export const QUOTE_FORM = 'QuoteForm';
export const QUOTE_LINE_FORM = 'QuoteLineForm';
export const QUOTE_PREVIEW = 'QuotePreview';

// reports
export const REPORT = 'Report';
export const REPORTS = 'Reports';

// review
export const REVIEW = 'Review';
export const REVIEW_ENTRIES = 'ReviewEntries';

// search
export const SEARCH = 'Search';

// security
export const DEVICES = 'Devices';
export const DISABLE_TWO_STEP = 'DisableTwoStep';
export const RECOVERY_CODES = 'RecoveryCodes';
export const SIGN_IN_SECURITY = 'SignInSecurity';
export const TWO_STEP = 'TwoStep';
export const TWO_STEP_SETUP = 'TwoStepSetup';

// sequences
export const SEQUENCE_ADD_PEOPLE = 'SequenceAddPeople';
export const SEQUENCE_CHOICE = 'SequenceChoice';
export const SEQUENCE_DETAIL = 'SequenceDetail';
export const SEQUENCE_FORM = 'SequenceForm';
export const SEQUENCE_PEOPLE = 'SequencePeople';
export const SEQUENCES = 'Sequences';

// settings
export const SETTINGS = 'Settings';

// social
export const SOCIAL_CONNECTIONS = 'SocialConnections';
export const SOCIAL_POST_DETAIL = 'SocialPostDetail';
export const SOCIAL_POST_FORM = 'SocialPostForm';
export const SOCIAL_POST_LEADS = 'SocialPostLeads';
export const SOCIAL_POSTS = 'SocialPosts';

// stages
export const STAGE_FORM = 'StageForm';
export const STAGES = 'Stages';

// targets
export const TARGETS = 'Targets';

// tasks
export const TASK_FORM = 'TaskForm';
export const TASKS = 'Tasks';

// templates
export const SAVED_REPLIES = 'SavedReplies';
export const TEMPLATE_FORM = 'TemplateForm';
export const TEMPLATE_PREVIEW = 'TemplatePreview';
export const TEMPLATES = 'Templates';

// tickets
export const BUSINESS_HOURS = 'BusinessHours';
export const SPAM = 'Spam';
export const SUPPORT_SETTINGS = 'SupportSettings';
export const SURVEY_ANSWERS = 'SurveyAnswers';
export const TICKET_DETAIL = 'TicketDetail';
export const TICKET_FORM = 'TicketForm';
export const TICKET_INFO = 'TicketInfo';
export const TICKETS = 'Tickets';

// today
export const TODAY = 'Today';
export const WORK_QUEUE = 'WorkQueue';

// trash
export const TRASH = 'Trash';

// workflows
export const WORKFLOW_FORM = 'WorkflowForm';
export const WORKFLOW_RUNS = 'WorkflowRuns';
export const WORKFLOWS = 'Workflows';

// workspaces
export const CREATE_WORKSPACE = 'CreateWorkspace';
export const DELETE_WORKSPACE = 'DeleteWorkspace';
export const WELCOME = 'Welcome';
export const WORKSPACE_DETAILS = 'WorkspaceDetails';
