import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { darkColors, lightColors } from './tokens/colors';
import { fontFamilies } from './tokens/typography';

function buildPaperTheme(
  baseTheme,
  { primary, primaryContainer, onPrimary, background, surface, textPrimary, danger },
) {
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary,
      primaryContainer,
      onPrimary,
      background,
      surface,
      onSurface: textPrimary,
      error: danger,
    },
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: undefined } }),
  };
}

function buildNavigationTheme(
  baseTheme,
  { primary, background, surface, textPrimary, border, danger },
) {
  const { regular, medium, semiBold } = fontFamilies;
  return {
    ...baseTheme,
    colors: { primary, background, card: surface, text: textPrimary, border, notification: danger },
    fonts: {
      regular: { fontFamily: regular },
      medium: { fontFamily: medium },
      bold: { fontFamily: semiBold },
      heavy: { fontFamily: semiBold },
    },
  };
}

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  paperTheme: buildPaperTheme(MD3LightTheme, lightColors),
  navigationTheme: buildNavigationTheme(DefaultTheme, lightColors),
};

export const darkTheme = {
  isDark: true,
  colors: darkColors,
  paperTheme: buildPaperTheme(MD3DarkTheme, darkColors),
  navigationTheme: buildNavigationTheme(DarkTheme, darkColors),
};

export const ThemeContext = createContext(lightTheme);

export function useTheme() {
  return useContext(ThemeContext);
}

export function useToneColors(tone) {
  const { colors } = useTheme();
  return { color: colors[tone], containerColor: colors[`${tone}Container`] };
}
