import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFeatureEntries } from '../core/featureRegistry';
import { layoutStyles, ScreenOffsetContext } from '../design-system';

/** Takes the top inset for all screens, so that a banner fits between it and them. */
export function WorkspaceFrame({ children }) {
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  const workspaceComponents = useFeatureEntries('workspaceComponents');
  const [screenOffset, setScreenOffset] = useState(insets.top);

  return (
    <View style={[layoutStyles.fill, { paddingTop: insets.top }]}>
      {workspaceComponents.map(({ key, component: WorkspaceComponent }) => (
        <WorkspaceComponent key={key} />
      ))}
      <View
        onLayout={({ nativeEvent }) => setScreenOffset(nativeEvent.layout.y)}
        style={layoutStyles.fill}
      >
        <SafeAreaInsetsContext value={screenInsets}>
          <ScreenOffsetContext value={screenOffset}>{children}</ScreenOffsetContext>
        </SafeAreaInsetsContext>
      </View>
    </View>
  );
}
