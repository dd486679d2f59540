import { RefreshControl } from 'react-native';
import { useTheme } from '../themes';
import { useAction } from './useAction';

/** Returns the `refreshControl` of a scroll view, or undefined without `onRefresh`. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const [refreshContent, isRefreshing] = useAction(onRefresh);

  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
