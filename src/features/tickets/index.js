import { t } from 'i18next';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import Split from 'lucide-react-native/icons/split';
import * as ROUTES from '../../core/routes';
import { getActivitySummary } from '../../core/timeline/activityPresentation';
import { useCompanyTicketCount, useComplaintItems } from './companyHooks';
import { CompanyTickets } from './components/CompanyTickets';
import { ContactTickets } from './components/ContactTickets';
import { SupportTab } from './components/SupportTab';
import { BusinessHoursScreen } from './screens/BusinessHoursScreen';
import { SpamScreen } from './screens/SpamScreen';
import { SupportSettingsScreen } from './screens/SupportSettingsScreen';
import { SurveyAnswersScreen } from './screens/SurveyAnswersScreen';
import { TicketDetailScreen } from './screens/TicketDetailScreen';
import { TicketFormScreen } from './screens/TicketFormScreen';
import { TicketInfoScreen } from './screens/TicketInfoScreen';
import { TicketsScreen } from './screens/TicketsScreen';
import strings from './strings.json';

export const ticketsFeature = {
  name: 'tickets',
  strings,
  screens: [
    {
      name: ROUTES.TICKETS,
      component: TicketsScreen,
      permission: 'tickets.read',
      tab: { labelKey: 'tickets:title', icon: LifeBuoy },
    },
    { name: ROUTES.TICKET_DETAIL, component: TicketDetailScreen, permission: 'tickets.read' },
    { name: ROUTES.TICKET_INFO, component: TicketInfoScreen, permission: 'tickets.read' },
    {
      name: ROUTES.TICKET_FORM,
      component: TicketFormScreen,
      permission: 'tickets.edit',
      isForm: true,
    },
    { name: ROUTES.SURVEY_ANSWERS, component: SurveyAnswersScreen, permission: 'tickets.read' },
    { name: ROUTES.SPAM, component: SpamScreen, permission: 'tickets.read' },
    {
      name: ROUTES.SUPPORT_SETTINGS,
      component: SupportSettingsScreen,
      permission: 'settings.manage',
      isForm: true,
    },
    {
      name: ROUTES.BUSINESS_HOURS,
      component: BusinessHoursScreen,
      permission: 'settings.manage',
      isForm: true,
    },
  ],
  menuItems: [
    {
      section: 'support',
      screen: ROUTES.SPAM,
      labelKey: 'tickets:spam.title',
      icon: Ban,
      permission: 'tickets.read',
    },
    {
      section: 'settings',
      screen: ROUTES.SUPPORT_SETTINGS,
      labelKey: 'tickets:settings.title',
      descriptionKey: 'tickets:settings.description',
      icon: LifeBuoy,
      permission: 'settings.manage',
    },
    {
      section: 'settings',
      screen: ROUTES.BUSINESS_HOURS,
      labelKey: 'tickets:hours.title',
      descriptionKey: 'tickets:hours.description',
      icon: CalendarClock,
      permission: 'settings.manage',
    },
  ],
  timelineEvents: ['ticket_split_from', 'ticket_split_to'].map((type) => ({
    type,
    icon: Split,
    tone: 'neutral',
    getTitle: ({ number }) => t(`tickets:thread.events.${type}`, { number }),
  })),
  dashboardTabs: [{ key: 'support', labelKey: 'tickets:dashboard.title', component: SupportTab }],
  recordTypes: [
    {
      entity: 'tickets',
      parentType: 'ticket',
      labelKey: 'tickets:ticket',
      fieldsKey: 'tickets:fields',
      icon: LifeBuoy,
      getTitle: (ticket) => ticket.subject,
      detailScreen: ROUTES.TICKET_DETAIL,
      formScreen: ROUTES.TICKET_FORM,
      search: {
        permission: 'tickets.read',
        order: 50,
        tone: 'info',
        listDetails: (ticket, { contactName }) => [
          t(`tickets:statuses.${ticket.status}`),
          ticket.number && `#${ticket.number}`,
          contactName,
        ],
      },
    },
    {
      entity: 'ticket-messages',
      labelKey: 'tickets:thread.internalNote',
      fieldsKey: 'tickets:noteFields',
      icon: Lock,
      getTitle: ({ body }) => getActivitySummary({ kind: 'note', body }),
    },
    {
      entity: 'blocked-senders',
      labelKey: 'tickets:blocked.sender',
      icon: Ban,
      getTitle: (sender) => sender.address,
    },
  ],
  detailSections: [{ key: 'tickets', parentTypes: ['contact'], component: ContactTickets }],
  detailTabs: [
    {
      key: 'tickets',
      parentTypes: ['company'],
      permission: 'contacts.readSummary',
      order: 30,
      labelKey: 'tickets:title',
      component: CompanyTickets,
      useCount: useCompanyTicketCount,
    },
  ],
  briefingSources: [
    { key: 'complaints', parentTypes: ['company'], order: 10, useItems: useComplaintItems },
  ],
  detailActions: [
    {
      parentTypes: ['contact'],
      icon: LifeBuoy,
      labelKey: 'tickets:contactSection.add',
      screen: ROUTES.TICKET_FORM,
      buildParams: ({ id }) => ({ contactId: id }),
      isPrimary: true,
    },
  ],
};
