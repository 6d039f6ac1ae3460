import type { ViewProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { Color } from '@/theme/tokens';

export interface TouchableProps extends Omit<ViewProps, 'hitSlop'> {
  onPress: () => void;
  disabled?: boolean;
  pressColor: Color;
}

export function Touchable({ children, pressColor, ...rest }: TouchableProps) {
  return (
    <TouchableRipple borderless rippleColor={pressColor} {...rest}>
      <>{children}</>
    </TouchableRipple>
  );
}
