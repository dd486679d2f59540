import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useProfile } from '../api/sessionHooks';
import { useFeatureEntries } from '../core/featureRegistry';
import { renderWithMoneyFormat } from '../core/money/MoneyFormat';
import * as ROUTES from '../core/routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

const TAB_NAMES_BY_ROLE = {
  admin: [ROUTES.DASHBOARD, ROUTES.LEADS, ROUTES.PIPELINE, ROUTES.TICKETS, ROUTES.MORE],
  manager: [ROUTES.DASHBOARD, ROUTES.LEADS, ROUTES.PIPELINE, ROUTES.TICKETS, ROUTES.MORE],
  rep: [ROUTES.DASHBOARD, ROUTES.LEADS, ROUTES.PIPELINE, ROUTES.TODAY, ROUTES.MORE],
  agent: [ROUTES.DASHBOARD, ROUTES.TICKETS, ROUTES.CONTACTS, ROUTES.TODAY, ROUTES.MORE],
  marketer: [ROUTES.DASHBOARD, ROUTES.LEADS, ROUTES.CAMPAIGNS, ROUTES.LANDING_PAGES, ROUTES.MORE],
};

export function RoleTabs() {
  const { member } = useProfile();
  const screens = useFeatureEntries('screens');
  const tabScreens = TAB_NAMES_BY_ROLE[member.role].flatMap((name) =>
    screens.filter((screen) => screen.name === name),
  );

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      screenLayout={renderWithMoneyFormat}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabScreens.map(({ name, component, tab }) => (
        <Tabs.Screen key={name} name={name} component={component} options={{ tab }} />
      ))}
    </Tabs.Navigator>
  );
}
