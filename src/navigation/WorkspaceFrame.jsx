import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFeatureEntries } from '../core/featureRegistry';

/** Takes the top inset for all screens, so that a banner fits between it and them. */
export function WorkspaceFrame({ children }) {
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  const workspaceComponents = useFeatureEntries('workspaceComponents');

  return (
    <View style={[styles.frame, { paddingTop: insets.top }]}>
      {workspaceComponents.map(({ key, component: WorkspaceComponent }) => (
        <WorkspaceComponent key={key} />
      ))}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
