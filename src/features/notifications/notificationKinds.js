import { t } from 'i18next';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import AtSign from 'lucide-react-native/icons/at-sign';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleX from 'lucide-react-native/icons/circle-x';
import FileUp from 'lucide-react-native/icons/file-up';
import Handshake from 'lucide-react-native/icons/handshake';
import Layers from 'lucide-react-native/icons/layers';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SquareCheck from 'lucide-react-native/icons/square-check';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trophy from 'lucide-react-native/icons/trophy';
import Unplug from 'lucide-react-native/icons/unplug';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Workflow from 'lucide-react-native/icons/workflow';
import UserX from 'lucide-react-native/icons/user-x';
import * as ROUTES from '../../core/routes';

/**
 * One switch mutes all kinds of a `topic`. "task_due", "meeting_soon" and "meeting_ended" are
 * reminders; the server sends the rest.
 */
const KINDS = {
  lead_assigned: { topic: 'newLeads', icon: UserPlus, tone: 'primary' },
  email_replied: { topic: 'leadActivity', icon: Mail, tone: 'info' },
  email_not_logged: { topic: 'leadActivity', icon: Mail, tone: 'warning' },
  mail_held: { topic: 'leadActivity', icon: Mail, tone: 'neutral' },
  lead_recaptured: { topic: 'leadActivity', icon: Repeat, tone: 'info' },
  opportunity_assigned: { topic: 'opportunities', icon: Handshake, tone: 'primary' },
  opportunity_won: { topic: 'opportunities', icon: Trophy, tone: 'success' },
  quote_accepted: { topic: 'opportunities', icon: Handshake, tone: 'success' },
  quote_declined: { topic: 'opportunities', icon: CircleX, tone: 'warning' },
  opportunity_lost: { topic: 'opportunities', icon: CircleX, tone: 'danger' },
  opportunity_reopened: { topic: 'opportunities', icon: RotateCcw, tone: 'info' },
  ticket_assigned: { topic: 'newTickets', icon: LifeBuoy, tone: 'primary' },
  ticket_unassigned: { topic: 'newTickets', icon: LifeBuoy, tone: 'warning' },
  spam_held: { topic: 'newTickets', icon: Mail, tone: 'neutral' },
  ticket_replied: { topic: 'ticketReplies', icon: MessageSquare, tone: 'info' },
  ticket_rated_low: { topic: 'ticketReplies', icon: CircleAlert, tone: 'danger' },
  ticket_noted: { topic: 'ticketNotes', icon: StickyNote, tone: 'warning' },
  ticket_due_soon: { topic: 'dueTickets', icon: AlarmClock, tone: 'warning' },
  ticket_reply_due_soon: { topic: 'dueTickets', icon: AlarmClock, tone: 'warning' },
  task_assigned: { topic: 'newTasks', icon: SquareCheck, tone: 'primary' },
  task_due: { topic: 'dueTasks', icon: AlarmClock, tone: 'warning' },
  mentioned: { topic: 'mentions', icon: AtSign, tone: 'primary' },
  meeting_soon: { topic: 'meetings', icon: CalendarClock, tone: 'primary' },
  meeting_ended: { topic: 'meetings', icon: CalendarClock, tone: 'primary' },
  meeting_accepted: { topic: 'meetings', icon: CalendarClock, tone: 'success' },
  meeting_tentative: { topic: 'meetings', icon: CalendarClock, tone: 'warning' },
  meeting_declined: { topic: 'meetings', icon: CalendarClock, tone: 'danger' },
  email_failed: { topic: 'sendingFailures', icon: MailX, tone: 'danger' },
  campaign_failed: { topic: 'sendingFailures', icon: CircleAlert, tone: 'danger' },
  campaign_paused: { topic: 'sendingFailures', icon: CirclePause, tone: 'warning' },
  campaigns_paused: { topic: 'sendingFailures', icon: CirclePause, tone: 'warning' },
  post_changed: { topic: 'sendingFailures', icon: CirclePause, tone: 'warning' },
  sequence_stopped: { topic: 'sendingFailures', icon: CirclePause, tone: 'warning' },
  workflow_failed: { topic: 'sendingFailures', icon: Workflow, tone: 'danger' },
  workflow_alert: { topic: 'workflowAlerts', icon: Workflow, tone: 'primary' },
  workflow_disabled: { topic: 'sendingFailures', icon: CirclePause, tone: 'warning' },
  form_mail_limited: { topic: 'sendingFailures', icon: MailX, tone: 'warning' },
  post_failed: { topic: 'sendingFailures', icon: CircleAlert, tone: 'danger' },
  domain_verified: { topic: 'emailDomain', icon: AtSign, tone: 'success' },
  domain_refused: { topic: 'emailDomain', icon: AtSign, tone: 'danger' },
  domain_unverified: { topic: 'emailDomain', icon: AtSign, tone: 'danger' },
  records_reassigned: { topic: 'handovers', icon: ArrowRightLeft, tone: 'neutral' },
  leads_assigned: { topic: 'handovers', icon: ArrowRightLeft, tone: 'primary' },
  contacts_assigned: { topic: 'handovers', icon: ArrowRightLeft, tone: 'primary' },
  companies_assigned: { topic: 'handovers', icon: ArrowRightLeft, tone: 'primary' },
  opportunities_assigned: { topic: 'handovers', icon: ArrowRightLeft, tone: 'primary' },
  tickets_assigned: { topic: 'handovers', icon: ArrowRightLeft, tone: 'primary' },
  bulk_job_completed: { icon: Layers, tone: 'success' },
  bulk_job_incomplete: { icon: Layers, tone: 'warning' },
  batch_task_failing: { icon: CircleAlert, tone: 'warning' },
  deletion_failed: { icon: CircleAlert, tone: 'warning' },
  erasure_completed: { icon: SquareCheck, tone: 'success' },
  restore_failed: { icon: RotateCcw, tone: 'warning' },
  leads_imported: { topic: 'handovers', icon: FileUp, tone: 'neutral' },
  opportunities_imported: { topic: 'handovers', icon: FileUp, tone: 'neutral' },
  invitation_declined: { topic: 'team', icon: MailX, tone: 'neutral' },
  member_account_deleted: { topic: 'team', icon: UserX, tone: 'warning' },
  member_left: { topic: 'team', icon: UserX, tone: 'warning' },
  webhook_failing: { topic: 'connections', icon: Unplug, tone: 'warning' },
  webhook_disabled: { topic: 'connections', icon: Unplug, tone: 'danger' },
  plan_ended: { icon: CircleAlert, tone: 'warning' },
  forwarding_requested: { topic: 'connections', icon: Mail, tone: 'warning' },
  integration_reconnect_required: { topic: 'connections', icon: Unplug, tone: 'danger' },
  social_reconnect_required: { topic: 'connections', icon: Unplug, tone: 'danger' },
};

// A newer server can send a kind that this release does not know.
const UNKNOWN_KIND = { icon: Bell, tone: 'neutral' };

/** A notification without a record opens the first of these that the member may open. */
export const LIST_SCREENS_BY_KIND = {
  records_reassigned: [ROUTES.LEADS, ROUTES.TICKETS],
  leads_assigned: [ROUTES.LEADS],
  contacts_assigned: [ROUTES.CONTACTS],
  companies_assigned: [ROUTES.COMPANIES],
  opportunities_assigned: [ROUTES.PIPELINE],
  tickets_assigned: [ROUTES.TICKETS],
  bulk_job_completed: [ROUTES.BULK_JOBS],
  bulk_job_incomplete: [ROUTES.BULK_JOBS],
  erasure_completed: [ROUTES.PRIVACY_REQUESTS],
  restore_failed: [ROUTES.TRASH],
  invitation_declined: [ROUTES.MEMBERS],
  member_account_deleted: [ROUTES.MEMBERS],
  member_left: [ROUTES.MEMBERS],
  mail_held: [ROUTES.HELD_MAILS],
  plan_ended: [ROUTES.PLAN],
  spam_held: [ROUTES.SPAM],
  email_not_logged: [ROUTES.MAIL_SETTINGS],
  forwarding_requested: [ROUTES.FORWARDING],
  form_mail_limited: [ROUTES.LEADS],
  leads_imported: [ROUTES.LEADS],
  opportunities_imported: [ROUTES.PIPELINE],
  social_reconnect_required: [ROUTES.SOCIAL_CONNECTIONS],
};

export const LIST_PARAMS_BY_KIND = {
  member_account_deleted: { tabKey: 'deactivated' },
  member_left: { tabKey: 'deactivated' },
};

export const TOPIC_SECTIONS = [
  {
    key: 'sales',
    permission: 'opportunities.read',
    topics: ['newLeads', 'leadActivity', 'opportunities'],
  },
  {
    key: 'support',
    permission: 'tickets.edit',
    topics: ['newTickets', 'ticketReplies', 'ticketNotes', 'dueTickets'],
  },
  {
    key: 'work',
    topics: [
      'newTasks',
      'dueTasks',
      'meetings',
      'mentions',
      'workflowAlerts',
      'sendingFailures',
      'handovers',
    ],
  },
  {
    key: 'workspace',
    permission: 'settings.manage',
    topics: ['team', 'connections', 'emailDomain'],
  },
];

/** The values of the contract's EmailedNotificationKind, by their switch. */
export const KINDS_BY_EMAIL_TOPIC = {
  newLeads: ['lead_assigned'],
  newOpportunities: ['opportunity_assigned'],
  newTickets: ['ticket_assigned', 'ticket_unassigned'],
  newTasks: ['task_assigned'],
  handovers: [
    'leads_assigned',
    'contacts_assigned',
    'companies_assigned',
    'opportunities_assigned',
    'tickets_assigned',
    'records_reassigned',
  ],
  replies: [
    'email_replied',
    'quote_accepted',
    'quote_declined',
    'ticket_replied',
    'ticket_rated_low',
  ],
  mentions: ['mentioned'],
  workflowAlerts: ['workflow_alert'],
  failures: [
    'email_failed',
    'campaign_failed',
    'campaign_paused',
    'campaigns_paused',
    'workflow_disabled',
    'domain_refused',
    'domain_unverified',
    'post_changed',
    'webhook_failing',
    'webhook_disabled',
    'plan_ended',
    'post_failed',
    'sequence_stopped',
    'workflow_failed',
    'integration_reconnect_required',
    'social_reconnect_required',
  ],
};

export const PERMISSION_BY_EMAIL_TOPIC = {
  newLeads: 'leads.edit',
  newOpportunities: 'opportunities.edit',
  newTickets: 'tickets.edit',
};

export function getKindAppearance(kind) {
  const { icon, tone } = KINDS[kind] ?? UNKNOWN_KIND;
  return { icon, tone };
}

export function getKindLabel(kind) {
  return t([`notifications:kinds.${kind}`, 'notifications:kinds.unknown']);
}

export function listTopicKinds(topic) {
  return Object.keys(KINDS).filter((kind) => KINDS[kind].topic === topic);
}
