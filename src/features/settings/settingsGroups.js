import * as ROUTES from '../../core/routes';

const SETTINGS_GROUPS = [
  {
    name: 'workspace',
    tone: 'neutral',
    screens: [ROUTES.WORKSPACE_DETAILS, ROUTES.BRAND, ROUTES.MEMBERS, ROUTES.PLAN],
  },
  {
    name: 'sales',
    tone: 'primary',
    screens: [ROUTES.STAGES, ROUTES.SCORING_RULES, ROUTES.ROUTING_RULES],
  },
  { name: 'support', tone: 'success', screens: [ROUTES.SUPPORT_SETTINGS, ROUTES.BUSINESS_HOURS] },
  {
    name: 'email',
    tone: 'info',
    screens: [ROUTES.EMAIL_DOMAIN, ROUTES.FORWARDING, ROUTES.TEMPLATES],
  },
  { name: 'customization', tone: 'warning', screens: [ROUTES.WORKFLOWS, ROUTES.CUSTOM_FIELDS] },
  {
    name: 'tools',
    tone: 'primary',
    screens: [ROUTES.INTEGRATIONS, ROUTES.SOCIAL_CONNECTIONS, ROUTES.API_KEYS, ROUTES.WEBHOOKS],
  },
];

const GROUPED_SCREENS = SETTINGS_GROUPS.flatMap(({ screens }) => screens);

/**
 * The last group, "data", has the items that SETTINGS_GROUPS does not list.
 * @param {import('../../core/featureRegistry').MenuItem[]} menuItems The items of every section.
 */
export function listSettingsGroups(menuItems) {
  const settingsItems = menuItems.filter(({ section }) => section === 'settings');
  const groups = SETTINGS_GROUPS.map(({ name, tone, screens }) => ({
    name,
    tone,
    menuItems: screens.flatMap((screen) => settingsItems.filter((item) => item.screen === screen)),
  }));
  const otherItems = settingsItems.filter(({ screen }) => !GROUPED_SCREENS.includes(screen));

  return [...groups, { name: 'data', tone: 'neutral', menuItems: otherItems }];
}
