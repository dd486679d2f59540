const SCREENS_BY_GROUP = {
  workspace: ['WorkspaceDetails', 'Members', 'Plan'],
  sales: ['Stages', 'ScoringRules', 'RoutingRules'],
  automation: ['Workflows', 'Templates'],
};

const DEFAULT_GROUP = 'data';

function getGroupName({ screen }) {
  return (
    Object.keys(SCREENS_BY_GROUP).find((name) => SCREENS_BY_GROUP[name].includes(screen)) ??
    DEFAULT_GROUP
  );
}

/** @param {import('../featureRegistry').MenuItem[]} menuItems The items of every section. */
export function listSettingsGroups(menuItems) {
  const settingsItems = menuItems.filter(({ section }) => section === 'settings');
  return [...Object.keys(SCREENS_BY_GROUP), DEFAULT_GROUP].map((name) => ({
    name,
    menuItems: settingsItems.filter((menuItem) => getGroupName(menuItem) === name),
  }));
}
