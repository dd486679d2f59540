import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useProfile } from '../api/sessionHooks';
import { useFeatureEntries } from '../features/featureRegistry';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

const TAB_NAMES_BY_ROLE = {
  admin: ['Dashboard', 'Leads', 'Pipeline', 'Tickets', 'More'],
  manager: ['Dashboard', 'Leads', 'Pipeline', 'Tickets', 'More'],
  rep: ['Dashboard', 'Leads', 'Pipeline', 'Tasks', 'More'],
  agent: ['Dashboard', 'Tickets', 'Contacts', 'Tasks', 'More'],
  marketer: ['Dashboard', 'Leads', 'Campaigns', 'LandingPages', 'More'],
};

export function RoleTabs() {
  const { member } = useProfile();
  const screens = useFeatureEntries('screens');
  const tabScreens = TAB_NAMES_BY_ROLE[member.role].flatMap((name) =>
    screens.filter((screen) => screen.name === name),
  );

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabScreens.map(({ name, component, tab }) => (
        <Tabs.Screen key={name} name={name} component={component} options={{ tab }} />
      ))}
    </Tabs.Navigator>
  );
}
