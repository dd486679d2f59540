import * as ROUTES from '../../core/routes';

const SCREENS_BY_GROUP = {
  workspace: [
    ROUTES.WORKSPACE_DETAILS,
    ROUTES.BRAND,
    ROUTES.MEMBERS,
    ROUTES.SIGN_IN_SECURITY,
    ROUTES.FORWARDING,
    ROUTES.EMAIL_DOMAIN,
    ROUTES.PLAN,
  ],
  sales: [ROUTES.STAGES, ROUTES.SCORING_RULES, ROUTES.ROUTING_RULES],
  automation: [ROUTES.WORKFLOWS, ROUTES.TEMPLATES],
  tools: [ROUTES.INTEGRATIONS, ROUTES.API_KEYS, ROUTES.WEBHOOKS],
};

const DEFAULT_GROUP = 'data';

function getGroupName({ screen }) {
  return (
    Object.keys(SCREENS_BY_GROUP).find((name) => SCREENS_BY_GROUP[name].includes(screen)) ??
    DEFAULT_GROUP
  );
}

/** @param {import('../../core/featureRegistry').MenuItem[]} menuItems The items of every section. */
export function listSettingsGroups(menuItems) {
  const settingsItems = menuItems.filter(({ section }) => section === 'settings');
  return [...Object.keys(SCREENS_BY_GROUP), DEFAULT_GROUP].map((name) => ({
    name,
    menuItems: settingsItems.filter((menuItem) => getGroupName(menuItem) === name),
  }));
}
