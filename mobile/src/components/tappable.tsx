import type { ComponentProps, ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors, corners, heights } from '@/theme/tokens';

type Props = Omit<ComponentProps<typeof TouchableRipple>, 'children' | 'style'> & {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** In a browser, Space presses only plain buttons. People expect it of radios and tabs too. */
function spaceToPress({ role, onPress }: Pick<Props, 'role' | 'onPress'>) {
  if (Platform.OS !== 'web' || (role !== 'radio' && role !== 'tab')) return null;
  return {
    onKeyDown: (event: GestureResponderEvent & { key: string }) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}

/** Anything that can be tapped and isn't a plain button: thumb-sized, and it shows the press. */
export function Tappable({ children, style, ...rest }: Props) {
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={colors.pressed}
      style={[styles.base, style]}
      {...rest}
      {...spaceToPress(rest)}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  base: { minHeight: heights.control, minWidth: heights.control, borderRadius: corners.control },
});
