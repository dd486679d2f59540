import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { configureFonts, DefaultTheme as PaperDefaultTheme } from 'react-native-paper';
import { darkColors, lightColors, vendorColors } from './tokens/colors';
import { fontFamilies } from './tokens/typography';

// Paper's Babel plugin cannot resolve MD3LightTheme or MD3DarkTheme, and would bundle all of Paper.
// One base serves both schemes, since the Paper components in use read only these colours.
function buildPaperTheme(colors) {
  const { primary, primaryContainer, onPrimary, background, surface, textPrimary, danger } = colors;
  return {
    ...PaperDefaultTheme,
    colors: {
      ...PaperDefaultTheme.colors,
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

function buildTextColorStyles(colors) {
  return StyleSheet.create(
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
  );
}

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  textColorStyles: buildTextColorStyles(lightColors),
  paperTheme: buildPaperTheme(lightColors),
  navigationTheme: buildNavigationTheme(DefaultTheme, lightColors),
};

export const darkTheme = {
  isDark: true,
  colors: darkColors,
  textColorStyles: buildTextColorStyles(darkColors),
  paperTheme: { ...buildPaperTheme(darkColors), dark: true },
  navigationTheme: buildNavigationTheme(DarkTheme, darkColors),
};

export const ThemeContext = createContext(lightTheme);

export function useTheme() {
  return useContext(ThemeContext);
}

export function useToneColors(tone) {
  const { colors } = useTheme();
  if (vendorColors[tone]) {
    return { color: colors.onGradient, containerColor: vendorColors[tone] };
  }
  return { color: colors[tone], containerColor: colors[`${tone}Container`] };
}
