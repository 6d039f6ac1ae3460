import { Text as PlainText, StyleSheet, type TextProps } from 'react-native';

import { colors, letterings, type Lettering } from '@/theme/tokens';

interface Props extends TextProps {
  kind?: Lettering;
  color?: string;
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
      style={[kinds[kind], { color }, centered && styles.centered, struck && styles.struck, style]}
      {...rest}
    />
  );
}

const kinds = StyleSheet.create(letterings);

const styles = StyleSheet.create({
  centered: { textAlign: 'center', maxWidth: '100%' },
  struck: { textDecorationLine: 'line-through' },
});
