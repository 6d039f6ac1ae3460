import { Text as PlainText, StyleSheet, type TextProps } from 'react-native';

import { perColor } from '@/theme/per-color';
import { colors, letterings, type Color, type Lettering } from '@/theme/tokens';

interface Props extends TextProps {
  kind?: Lettering;
  color?: Color;
  centered?: boolean;
  struck?: boolean;
}

export function Text({
  kind = 'body',
  color = colors.heading,
  centered,
  struck,
  style,
  ...rest
}: Props) {
  return (
    <PlainText
      style={[
        kinds[kind],
        inks[color],
        centered && styles.centered,
        struck && styles.struck,
        style,
      ]}
      {...rest}
    />
  );
}

const kinds = StyleSheet.create(letterings);

const inks = perColor((color) => ({ color }));

const styles = StyleSheet.create({
  centered: { textAlign: 'center', maxWidth: '100%' },
  struck: { textDecorationLine: 'line-through' },
});
