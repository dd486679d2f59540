import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useSideInset } from '../hooks/useSideInset';

test.each([
  ['a phone', 390, { left: 0, right: 0 }, 0],
  ['a tablet in landscape', 1180, { left: 0, right: 0 }, 250],
  ['a window with a cutout on one side', 700, { left: 0, right: 48 }, 48],
])('returns the inset for %s', (_name, width, insets, expectedInset) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), width } });
  const InsetsProvider = ({ children }) => (
    <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
  );

  const { result } = renderHook(useSideInset, { wrapper: InsetsProvider });

  expect(result.current).toBe(expectedInset);
});
