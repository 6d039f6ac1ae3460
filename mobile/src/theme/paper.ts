import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { colors, fonts, tones } from './tokens';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  // Each weight is its own font file, so asking for a weight as well would embolden it twice.
  fonts: configureFonts({
    config: { ...fonts.regular, fontWeight: '400', letterSpacing: 0 },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.action,
    onPrimary: colors.onDark,
    background: colors.page,
    surface: colors.page,
    onSurface: colors.heading,
    surfaceVariant: colors.softFill,
    onSurfaceVariant: colors.secondary,
    secondaryContainer: colors.strongFill,
    onSecondaryContainer: colors.actionText,
    surfaceDisabled: tones.inactive.fill,
    onSurfaceDisabled: tones.inactive.ink,
    outline: colors.controlEdge,
    outlineVariant: colors.hairline,
    error: tones.bad.ink,
    backdrop: colors.scrim,
    elevation: { ...MD3LightTheme.colors.elevation, level3: colors.page },
  },
};
