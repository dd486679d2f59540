import { useEffect } from 'react';
import { Appearance, StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useDevicePreference } from '../preferences/usePreference';
import { darkTheme, lightTheme, ThemeContext } from './themes';

/** Returns "system", "light" or "dark", and its setter. */
export function useThemePreference() {
  return useDevicePreference('theme', 'system');
}

export function ThemeProvider({ children }) {
  const [preference] = useThemePreference();
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  // Native dialogs, pickers and menus take their colours from this setting.
  useEffect(() => {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={theme.paperTheme}>
        <View style={[styles.background, { backgroundColor: theme.colors.background }]}>
          {children}
        </View>
      </PaperProvider>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
