import Funnel from 'lucide-react-native/icons/funnel';
import Magnet from 'lucide-react-native/icons/magnet';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';

/** A change to one of a report's `entities` reloads it. */
export const REPORT_DEFINITIONS = [
  {
    name: 'win-rate',
    group: 'sales',
    icon: Trophy,
    permission: 'reports.winRate',
    entities: ['opportunities'],
    hasPipelineFilter: true,
  },
  {
    name: 'stage-conversion',
    group: 'sales',
    icon: Funnel,
    permission: 'reports.winRate',
    entities: ['opportunities', 'stages'],
    hasPipelineFilter: true,
  },
  {
    name: 'rep-performance',
    group: 'sales',
    icon: Users,
    permission: 'reports.repPerformance',
    entities: ['leads', 'opportunities', 'activities', 'members', 'targets'],
  },
  {
    name: 'lead-sources',
    group: 'sales',
    icon: Magnet,
    permission: 'reports.leadSources',
    entities: ['leads'],
  },
  {
    name: 'ticket-resolution',
    group: 'support',
    icon: Timer,
    permission: 'reports.ticketResolution',
    entities: ['tickets', 'surveys'],
  },
  {
    name: 'campaign-performance',
    group: 'marketing',
    icon: Megaphone,
    permission: 'reports.campaignPerformance',
    entities: ['campaigns'],
  },
];
