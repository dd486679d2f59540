import AtSign from 'lucide-react-native/icons/at-sign';
import Gauge from 'lucide-react-native/icons/gauge';
import Inbox from 'lucide-react-native/icons/inbox';
import Magnet from 'lucide-react-native/icons/magnet';
import Palette from 'lucide-react-native/icons/palette';
import Route from 'lucide-react-native/icons/route';
import Upload from 'lucide-react-native/icons/upload';
import UserPlus from 'lucide-react-native/icons/user-plus';
import * as ROUTES from '../../core/routes';

/** Every workspace starts with an email source, so that one counts only after its first lead. */
function isSourceInUse(source) {
  return source.kind !== 'email' || Boolean(source.lastLeadAt);
}

function isImported({ importId, source }) {
  return Boolean(importId) || source === 'import';
}

/** `isDone` takes the result of useSetupState. */
export const SETUP_STEPS = [
  {
    name: 'importRecords',
    icon: Upload,
    screen: ROUTES.IMPORT,
    isDone: ({ leads, contacts, companies, integrations }) =>
      [leads, contacts, companies].some((records) => records.some(isImported)) ||
      integrations.some(({ lastSyncAt }) => lastSyncAt),
  },
  {
    name: 'inviteTeam',
    icon: UserPlus,
    screen: ROUTES.INVITE_MEMBER,
    isDone: ({ members, invitations }) => members.length > 1 || invitations.length > 0,
  },
  {
    name: 'setUpCapture',
    icon: Magnet,
    screen: ROUTES.CAPTURE_SOURCES,
    isDone: ({ captureSources }) => captureSources.some(isSourceInUse),
  },
  {
    name: 'addRoutingRule',
    icon: Route,
    screen: ROUTES.ROUTING_RULES,
    isDone: ({ routingRules }) => routingRules.length > 0,
  },
  {
    name: 'addScoringRule',
    icon: Gauge,
    screen: ROUTES.SCORING_RULES,
    isDone: ({ scoringRules }) => scoringRules.length > 0,
  },
  {
    name: 'addBrand',
    icon: Palette,
    screen: ROUTES.BRAND,
    isDone: ({ workspace }) => Boolean(workspace.logoId || workspace.brandColor),
  },
  {
    name: 'verifyEmailDomain',
    icon: AtSign,
    screen: ROUTES.EMAIL_DOMAIN,
    isDone: ({ sendingDomains }) => sendingDomains.some(({ status }) => status === 'verified'),
  },
  {
    name: 'forwardSupportMail',
    icon: Inbox,
    screen: ROUTES.FORWARDING,
    isDone: ({ tickets, forwardingRoutes }) =>
      tickets.some(({ source }) => source === 'email') ||
      forwardingRoutes.some(
        ({ mailbox, status }) => mailbox === 'support' && status === 'verified',
      ),
  },
];
