import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { colors, tones, type Color } from './tokens';

const valuesIn = (group: object): Color[] =>
  Object.values(group).flatMap((value: Color | object) =>
    typeof value === 'string' ? value : valuesIn(value),
  );

/** One ready style for each of the theme's colours. The web compiles an inline one at every draw. */
export function perColor<Style extends TextStyle | ViewStyle>(style: (color: Color) => Style) {
  return StyleSheet.create(
    Object.fromEntries(valuesIn({ colors, tones }).map((color) => [color, style(color)])),
  );
}
