import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors, corners, heights } from '@/theme/tokens';

type Props = Omit<ComponentProps<typeof TouchableRipple>, 'children' | 'style'> & {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** Anything that can be tapped and isn't a plain button: thumb-sized, and it shows the press. */
export function Tappable({ children, style, ...rest }: Props) {
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={colors.pressed}
      style={[styles.base, style]}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  base: { minHeight: heights.control, minWidth: heights.control, borderRadius: corners.control },
});
