import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useProfile } from '../api/sessionHooks';
import { FeaturesContext, isPermitted } from '../core/featureRegistry';
import { renderWithMoneyFormat } from '../core/money/MoneyFormat';
import * as ROUTES from '../core/routes';
import { ForbiddenState, Screen, useTheme } from '../design-system';
import { DialogProvider } from '../design-system/dialogs/DialogProvider';
import { RoleTabs } from './RoleTabs';
import { WorkspaceFrame } from './WorkspaceFrame';

export const navigationRef = createNavigationContainerRef();

const Stack = createNativeStackNavigator();

// Forms slide up as cards. A native modal would cover the bottom sheets and toasts on iOS.
const FORM_OPTIONS = { animation: 'slide_from_bottom' };
const REDUCED_MOTION_FORM_OPTIONS = { animation: 'fade' };

function ForbiddenScreen() {
  return (
    <Screen>
      <ForbiddenState />
    </Screen>
  );
}

function ScreenStack({ sessionState }) {
  const profile = useProfile();
  const statusBarStyle = useTheme().isDark ? 'light' : 'dark';
  const formOptions = useReducedMotion() ? REDUCED_MOTION_FORM_OPTIONS : FORM_OPTIONS;
  const screens = useContext(FeaturesContext)
    .flatMap((feature) => feature.screens ?? [])
    .filter(({ sessionStates = ['workspace'] }) => sessionStates.includes(sessionState));

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, freezeOnBlur: true, statusBarStyle }}
      screenLayout={renderWithMoneyFormat}
    >
      {sessionState === 'workspace' && <Stack.Screen name={ROUTES.TABS} component={RoleTabs} />}
      {screens.map((screen) => (
        <Stack.Screen
          key={screen.name}
          name={screen.name}
          component={isPermitted(profile, screen) ? screen.component : ForbiddenScreen}
          options={{
            ...(screen.isForm && formOptions),
            ...(screen.hasDarkHeader && { statusBarStyle: 'light' }),
          }}
        />
      ))}
    </Stack.Navigator>
  );
}

/** @param {{ sessionState: 'signedOut' | 'onboarding' | 'workspace' }} props */
export function RootNavigator({ sessionState }) {
  const { navigationTheme } = useTheme();
  const stack = <ScreenStack sessionState={sessionState} />;

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <BottomSheetModalProvider>
        <DialogProvider>
          {sessionState === 'workspace' ? <WorkspaceFrame>{stack}</WorkspaceFrame> : stack}
        </DialogProvider>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
