import type { ViewProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

export interface TouchableProps extends Omit<ViewProps, 'hitSlop'> {
  onPress: () => void;
  disabled?: boolean;
  pressColor: string;
}

export function Touchable({ children, pressColor, ...rest }: TouchableProps) {
  return (
    <TouchableRipple borderless rippleColor={pressColor} {...rest}>
      <>{children}</>
    </TouchableRipple>
  );
}
