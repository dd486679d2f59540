import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useProfile } from '../api/sessionHooks';
import { ForbiddenState, Screen, useTheme } from '../design-system';
import { DialogProvider } from '../design-system/dialogs/DialogProvider';
import { FeaturesContext, isPermitted } from '../features/featureRegistry';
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

function StageStack({ stage }) {
  const profile = useProfile();
  const formOptions = useReducedMotion() ? REDUCED_MOTION_FORM_OPTIONS : FORM_OPTIONS;
  const screens = useContext(FeaturesContext)
    .flatMap((feature) => feature.screens ?? [])
    .filter(({ stages = ['workspace'] }) => stages.includes(stage));

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {stage === 'workspace' && <Stack.Screen name="Tabs" component={RoleTabs} />}
      {screens.map((screen) => (
        <Stack.Screen
          key={screen.name}
          name={screen.name}
          component={isPermitted(profile, screen) ? screen.component : ForbiddenScreen}
          options={screen.isForm ? formOptions : undefined}
        />
      ))}
    </Stack.Navigator>
  );
}

/** @param {{ stage: 'signedOut' | 'onboarding' | 'workspace' }} props */
export function RootNavigator({ stage }) {
  const { navigationTheme } = useTheme();
  const stack = <StageStack stage={stage} />;

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <BottomSheetModalProvider>
        <DialogProvider>
          <KeyboardAvoidingView behavior="padding" style={styles.container}>
            {stage === 'workspace' ? <WorkspaceFrame>{stack}</WorkspaceFrame> : stack}
          </KeyboardAvoidingView>
        </DialogProvider>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
