import { DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { darkColors, lightColors } from './colors';

/** Replaces every colour role of Paper's that has a purple default. */
function createPaperTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      ...colors,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      onBackground: colors.onSurface,
      surfaceVariant: colors.outlineVariant,
      inversePrimary: colors.primaryContainer,
    },
  };
}

export const lightTheme = createPaperTheme(MD3LightTheme, lightColors);
export const darkTheme = createPaperTheme(MD3DarkTheme, darkColors);

export function createNavigationTheme({ dark, colors }) {
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}
